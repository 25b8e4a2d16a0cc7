import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "@/theme";

/** The root of every screen: the background, below the status bar. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
	const { colors } = useTheme();
	const insets = useSafeAreaInsets();
	return (
		<View style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors.background }}>
			{children}
		</View>
	);
}
