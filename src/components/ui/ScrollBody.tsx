import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, use, useState } from "react";
import { type ScrollViewProps, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { createThemedStyles, SIZES } from "@/theme";
import { useBottomInset } from "./useBottomInset";

/** The space kept under the cursor, for the rest of the field and its error. */
const FOCUSED_FIELD_CLEARANCE = 56;
const FOOTER_PADDING = 12;

interface ScrollBodyProps
	extends Pick<ScrollViewProps, "refreshControl" | "contentContainerStyle"> {
	/** Stays at the bottom, and above the keyboard while it is open. */
	footer?: ReactNode;
	children: ReactNode;
}

/** The scrolling content of a screen or a form sheet. It keeps the focused field visible. */
export function ScrollBody({
	footer,
	refreshControl,
	contentContainerStyle,
	children,
}: ScrollBodyProps): ReactNode {
	const styles = useStyles();
	const bottomInset = useBottomInset();
	const tabBarHeight = use(BottomTabBarHeightContext);
	const [footerHeight, setFooterHeight] = useState(0);
	const [viewportHeight, setViewportHeight] = useState(Infinity);
	const [contentHeight, setContentHeight] = useState(0);
	const isContentUnderFooter = contentHeight - SIZES.screenMargin > viewportHeight;
	return (
		<>
			<KeyboardAwareScrollView
				bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
				keyboardShouldPersistTaps="handled"
				refreshControl={refreshControl}
				onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
				onContentSizeChange={(_width, height) => setContentHeight(height)}
				style={styles.scrollView}
				contentContainerStyle={[
					styles.content,
					{ paddingBottom: SIZES.screenMargin + (footer ? 0 : bottomInset) },
					contentContainerStyle,
				]}
			>
				{children}
			</KeyboardAwareScrollView>
			{footer && (
				<KeyboardStickyView
					offset={{ opened: tabBarHeight ?? bottomInset }}
					style={{ paddingBottom: bottomInset }}
				>
					<View
						onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
						style={[styles.footer, isContentUnderFooter && styles.dividedFooter]}
					>
						{footer}
					</View>
				</KeyboardStickyView>
			)}
		</>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	scrollView: { flex: 1 },
	content: { flexGrow: 1, gap: 16, paddingTop: 2, paddingHorizontal: SIZES.screenMargin },
	footer: {
		gap: 10,
		paddingVertical: FOOTER_PADDING,
		paddingHorizontal: SIZES.screenMargin,
		borderTopWidth: 1,
		borderTopColor: colors.background,
		backgroundColor: colors.background,
	},
	dividedFooter: { borderTopColor: colors.border },
}));
