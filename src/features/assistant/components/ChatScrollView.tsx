import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, use } from "react";
import type { ScrollViewProps } from "react-native";
import { KeyboardChatScrollView } from "react-native-keyboard-controller";

/** Lifts its content by the same distance as the Composer: the keyboard's height less the tab bar's. */
export function ChatScrollView(props: ScrollViewProps): ReactNode {
	const tabBarHeight = use(BottomTabBarHeightContext);
	return (
		<KeyboardChatScrollView
			{...props}
			offset={tabBarHeight}
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
		/>
	);
}
