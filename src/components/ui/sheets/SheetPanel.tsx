import BottomSheet from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react";
import {
	BackHandler,
	Keyboard,
	Platform,
	Pressable,
	StyleSheet,
	View,
	type ViewProps,
} from "react-native";
import Animated, { FadeIn, FadeOut, SlideOutDown } from "react-native-reanimated";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, EXIT_DURATION_MS, RADII, STATE_TIMING } from "@/theme";
import { DeferredFocusContext, type TextInputRef } from "../TextInput";
import { useIsSheetCovered } from "./SheetProvider";

const TOP_GAP = 16;
const FULL_HEIGHT_SNAP_POINTS = ["100%"];

export interface SheetPanelProps {
	height: "content" | "full";
	/** Called for the backdrop, Android's back button and a drag down. The caller closes the sheet by unmounting it. */
	onClose(): void;
	canDragToClose?: boolean;
	children: ReactNode;
}

/** The backdrop and the sliding panel. */
export function SheetPanel({
	height,
	onClose,
	canDragToClose = true,
	children,
}: SheetPanelProps): ReactNode {
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	const isCovered = useIsSheetCovered();
	const deferredFocusRef = useRef<TextInputRef>(null);
	const [isFocusDeferred, setIsFocusDeferred] = useState(height === "full");

	const handleBackPress = useEffectEvent((): boolean => {
		onClose();
		return true;
	});
	useEffect(() => {
		if (Platform.OS !== "android") return;
		const subscription = BackHandler.addEventListener("hardwareBackPress", handleBackPress);
		return () => subscription.remove();
	}, []);
	// An open keyboard would cover the sheet and type into a field behind it.
	useEffect(() => Keyboard.dismiss(), []);

	function handleSnapPointChange(snapPointIndex: number): void {
		if (snapPointIndex === 0) deferredFocusRef.current?.focus();
		setIsFocusDeferred(false);
	}

	return (
		<View
			role="dialog"
			aria-modal={!isCovered}
			aria-hidden={isCovered}
			// Android would otherwise flatten this view, and re-attach its children whenever isCovered changes.
			collapsable={false}
			onAccessibilityEscape={onClose}
			onFocus={() => setIsFocusDeferred(false)}
			style={StyleSheet.absoluteFill}
		>
			<Animated.View
				entering={FadeIn}
				exiting={FadeOut.duration(EXIT_DURATION_MS)}
				style={StyleSheet.absoluteFill}
			>
				<Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
			</Animated.View>
			<Animated.View
				exiting={SlideOutDown.duration(EXIT_DURATION_MS)}
				pointerEvents="box-none"
				style={StyleSheet.absoluteFill}
			>
				<BottomSheet
					accessible={false}
					accessibilityRole={null}
					accessibilityLabel={null}
					topInset={insets.top + TOP_GAP}
					snapPoints={height === "full" ? FULL_HEIGHT_SNAP_POINTS : undefined}
					enableDynamicSizing={height === "content"}
					enableContentPanningGesture={height === "content"}
					enablePanDownToClose={canDragToClose}
					enableOverDrag={false}
					overDragResistanceFactor={0}
					animationConfigs={STATE_TIMING}
					onChange={handleSnapPointChange}
					onClose={onClose}
					backgroundComponent={SheetBackground}
					handleComponent={SheetHandle}
				>
					<DeferredFocusContext value={isFocusDeferred ? deferredFocusRef : null}>
						{height === "full" ? <FullHeightContent>{children}</FullHeightContent> : children}
					</DeferredFocusContext>
				</BottomSheet>
			</Animated.View>
		</View>
	);
}

/** The library sets the content's height only after the first layout, in which an unbounded list would mount every row. */
function FullHeightContent({ children }: { children: ReactNode }): ReactNode {
	const windowHeight = useSafeAreaFrame().height;
	return <View style={{ flex: 1, maxHeight: windowHeight }}>{children}</View>;
}

// The library's own background and handle carry English accessibility labels.
function SheetBackground({ style }: Pick<ViewProps, "style">): ReactNode {
	const styles = useStyles();
	return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactNode {
	const styles = useStyles();
	return <View style={styles.handle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
	backdrop: { flex: 1, backgroundColor: colors.backdrop },
	background: {
		pointerEvents: "none",
		borderTopStartRadius: RADII.sheet,
		borderTopEndRadius: RADII.sheet,
		backgroundColor: colors.background,
	},
	handle: {
		alignSelf: "center",
		width: 38,
		height: 5,
		marginVertical: 10,
		borderRadius: RADII.full,
		backgroundColor: colors.control,
	},
}));
