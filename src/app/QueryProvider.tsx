import {
	focusManager,
	onlineManager,
	QueryClient,
	QueryClientProvider,
} from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { AppState } from "react-native";
import { useAccountStore } from "@/stores/accountStore";
import { useConnectionStore } from "@/stores/connectionStore";

export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
	const [queryClient] = useState(createQueryClient);

	useEffect(() => {
		onlineManager.setOnline(useConnectionStore.getState().isOnline);
		return useConnectionStore.subscribe(({ isOnline }) => onlineManager.setOnline(isOnline));
	}, []);

	useEffect(() => {
		const subscription = AppState.addEventListener("change", (state) =>
			focusManager.setFocused(state === "active"),
		);
		return () => subscription.remove();
	}, []);

	// One account's cached responses must not reach the next account.
	useEffect(
		() =>
			useAccountStore.subscribe(({ session }, previous) => {
				if (previous.session.status === "signedIn" && session.status !== "signedIn")
					queryClient.clear();
			}),
		[queryClient],
	);

	return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

function createQueryClient(): QueryClient {
	// A request fails at once while offline instead of pausing, so that its screen can say so.
	return new QueryClient({
		defaultOptions: {
			queries: { networkMode: "always", refetchOnReconnect: true, retry: false },
			mutations: { networkMode: "always" },
		},
	});
}
