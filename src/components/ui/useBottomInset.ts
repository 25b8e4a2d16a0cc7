import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The height that the home indicator covers. It is 0 in a tab, where the tab bar is below the screen. */
export function useBottomInset(): number {
	const insets = useSafeAreaInsets();
	return use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
}
