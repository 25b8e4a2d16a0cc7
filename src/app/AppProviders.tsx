import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { getTextDirection } from "@wijha/domain";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ComponentProps, type ReactNode, useEffect, useLayoutEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { SheetProvider } from "@/components/ui/sheets/SheetProvider";
import { i18n } from "@/i18n";
import { type Services, ServicesContext } from "@/services/services";
import { useSettingsStore } from "@/stores/settingsStore";
import { DirectionScope, useTheme } from "@/theme";
import { CrashScreen } from "./CrashScreen";
import { QueryProvider } from "./QueryProvider";

useSettingsStore.subscribe(({ appLanguage }) => applyAppLanguage(appLanguage));
applyAppLanguage(useSettingsStore.getState().appLanguage);

function applyAppLanguage(appLanguage: string): void {
	if (i18n.language !== appLanguage) void i18n.changeLanguage(appLanguage);
}

interface AppProvidersProps {
	services: Services;
	navigationProps?: Pick<ComponentProps<typeof NavigationContainer>, "ref" | "initialState">;
	children: ReactNode;
}

export function AppProviders({
	services,
	navigationProps,
	children,
}: AppProvidersProps): ReactNode {
	const { colors, isDark } = useTheme();
	const appearance = useSettingsStore((settings) => settings.appearance);
	const direction = useSettingsStore((settings) => getTextDirection(settings.appLanguage));
	const baseTheme = isDark ? DarkTheme : DefaultTheme;
	const navigationTheme = {
		...baseTheme,
		colors: { ...baseTheme.colors, background: colors.background },
	};

	useLayoutEffect(() => services.setNativeAppearance(appearance), [services, appearance]);
	useEffect(() => {
		void setBackgroundColorAsync(colors.background);
	}, [colors.background]);

	return (
		<ServicesContext value={services}>
			<QueryProvider>
				<GestureHandlerRootView>
					<SafeAreaProvider initialMetrics={initialWindowMetrics}>
						<KeyboardProvider>
							<DirectionScope direction={direction} style={{ flex: 1 }}>
								<StatusBar style={isDark ? "light" : "dark"} />
								<ErrorBoundary
									FallbackComponent={CrashScreen}
									onError={(error) => services.crashReporter.reportError(error)}
								>
									<NavigationContainer
										{...navigationProps}
										theme={navigationTheme}
										direction={direction}
									>
										<SheetProvider>{children}</SheetProvider>
									</NavigationContainer>
								</ErrorBoundary>
							</DirectionScope>
						</KeyboardProvider>
					</SafeAreaProvider>
				</GestureHandlerRootView>
			</QueryProvider>
		</ServicesContext>
	);
}
