import {
	type ImageStyle,
	StyleSheet,
	type TextStyle,
	useColorScheme,
	type ViewStyle,
} from "react-native";
import { useSettingsStore } from "@/stores/settingsStore";
import { DARK_THEME, LIGHT_THEME, type Theme } from "./tokens";

export function useTheme(): Theme {
	const systemScheme = useColorScheme();
	const appearance = useSettingsStore((settings) => settings.appearance);
	const scheme = appearance === "system" ? systemScheme : appearance;
	return scheme === "dark" ? DARK_THEME : LIGHT_THEME;
}

/** Builds the styles of both themes once, at module level, and returns a hook that selects between them. */
export function createThemedStyles<
	const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
	const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
	const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
	// biome-ignore lint/correctness/noComponentHookFactories: the factory runs once per module, so the hook is stable.
	return function useStyles(): Styles {
		return useTheme().isDark ? darkStyles : lightStyles;
	};
}
