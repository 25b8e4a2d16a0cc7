import BottomSheet from "@gorhom/bottom-sheet";
import { NavigationContext } from "@react-navigation/native";
import { type ReactNode, use, useEffect, useEffectEvent, useSyncExternalStore } from "react";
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
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, EXIT_DURATION_MS, RADII, STATE_TIMING } from "@/theme";
import { useIsSheetCovered } from "./SheetProvider";
import { SynchronousPortal } from "./SynchronousPortal";

const TOP_GAP = 16;
const FULL_HEIGHT_SNAP_POINTS = ["100%"];

interface SheetFrameProps {
	height: "content" | "full";
	/** Called for the backdrop, Android's back button and a drag down. The caller closes the sheet by unmounting it. */
	onClose(): void;
	canDragToClose?: boolean;
	children: ReactNode;
}

/** The backdrop and panel of every sheet. It is hidden while another screen covers the one that opened it. */
export function SheetFrame(props: SheetFrameProps): ReactNode {
	const navigation = use(NavigationContext);
	const isScreenFocused = useSyncExternalStore(
		(handleChange) => {
			const removeListeners = [
				navigation?.addListener("focus", handleChange),
				navigation?.addListener("blur", handleChange),
			];
			return () => {
				for (const removeListener of removeListeners) removeListener?.();
			};
		},
		() => navigation?.isFocused() ?? true,
	);
	return (
		isScreenFocused && (
			<SynchronousPortal>
				<SheetPanel {...props} />
			</SynchronousPortal>
		)
	);
}

function SheetPanel({
	height,
	onClose,
	canDragToClose = true,
	children,
}: SheetFrameProps): ReactNode {
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	const isCovered = useIsSheetCovered();

	const handleBackPress = useEffectEvent((): boolean => {
		onClose();
		return true;
	});
	useEffect(() => {
		if (Platform.OS !== "android") return;
		const subscription = BackHandler.addEventListener("hardwareBackPress", handleBackPress);
		return () => subscription.remove();
	}, []);
	useEffect(() => {
		// A content-height sheet has no field, and an open keyboard would cover it.
		if (height === "content") Keyboard.dismiss();
	}, [height]);

	return (
		<View
			role="dialog"
			aria-modal={!isCovered}
			aria-hidden={isCovered}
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
					onClose={onClose}
					backgroundComponent={SheetBackground}
					handleComponent={SheetHandle}
				>
					{children}
				</BottomSheet>
			</Animated.View>
		</View>
	);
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
