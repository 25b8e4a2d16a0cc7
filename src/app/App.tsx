import { useFonts } from "expo-font";
import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import type { Services } from "@/services/services";
import { useAccountStore } from "@/stores/accountStore";
import { startSession } from "@/stores/session";
import { INTERFACE_FONTS } from "@/theme";
import { AppProviders } from "./AppProviders";
import { RootNavigator } from "./RootNavigator";

void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
	const [areFontsLoaded, fontError] = useFonts(INTERFACE_FONTS);
	const isSessionKnown = useAccountStore(({ session }) => session.status !== "loading");
	const isReady = isSessionKnown && (areFontsLoaded || fontError !== null);

	useEffect(() => startSession(services), [services]);
	useEffect(() => {
		if (isReady) hideSplashScreen();
	}, [isReady]);

	return (
		isReady && (
			<AppProviders services={services}>
				<RootNavigator />
			</AppProviders>
		)
	);
}
