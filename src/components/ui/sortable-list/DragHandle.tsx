import GripVertical from "lucide-react-native/icons/grip-vertical";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, AccessibilityInfo, StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { SIZES } from "@/theme";
import { Icon } from "../Icon";
import { CellIndexContext, useDragContext } from "./dragContext";

/** Makes its row of a SortableList draggable, and movable with a screen reader. */
export function DragHandle({ rowName }: { rowName: string }): ReactNode {
	const { t } = useTranslation();
	const { phase, pointerOffsetY, minIndex, maxIndex, startDrag, moveRow } = useDragContext();
	const index = use(CellIndexContext);
	// Null unless this handle began the current drag, so a second finger on another handle has no effect.
	const startPointerY = useSharedValue<number | null>(null);

	// Window coordinates stay valid while auto-scroll moves or recycles this view.
	const panGesture = usePanGesture({
		minDistance: 1,
		onBegin: (event) => {
			"worklet";
			if (phase.get() !== "idle") return;
			phase.set("dragging");
			startPointerY.set(event.absoluteY);
			pointerOffsetY.set(0);
			scheduleOnRN(startDrag, index);
		},
		onUpdate: (event) => {
			"worklet";
			const startY = startPointerY.get();
			if (startY !== null) pointerOffsetY.set(event.absoluteY - startY);
		},
		onFinalize: () => {
			"worklet";
			if (startPointerY.get() !== null && phase.get() === "dragging") phase.set("released");
			startPointerY.set(null);
		},
	});

	const actions = [
		{ name: "moveUp", label: t("editor.reorder.moveUp"), toIndex: index - 1 },
		{ name: "moveDown", label: t("editor.reorder.moveDown"), toIndex: index + 1 },
	].filter(({ toIndex }) => toIndex >= minIndex && toIndex <= maxIndex);

	function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
		const action = actions.find(({ name }) => name === nativeEvent.actionName);
		if (!action) return;
		moveRow(index, action.toIndex);
		AccessibilityInfo.announceForAccessibility(
			t("editor.reorder.moved", { position: action.toIndex + 1, total: maxIndex + 1 }),
		);
	}

	return (
		<GestureDetector gesture={panGesture}>
			<View
				accessible
				role="button"
				aria-label={t("editor.reorder.handle", { name: rowName })}
				accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
				onAccessibilityAction={handleAccessibilityAction}
				style={styles.handle}
			>
				<Icon icon={GripVertical} size={18} color="textSecondary" />
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	handle: {
		width: SIZES.touchTarget,
		height: "100%",
		alignItems: "center",
		justifyContent: "center",
	},
});
