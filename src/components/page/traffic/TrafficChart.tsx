import { clamp } from "es-toolkit";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, View } from "react-native";
import {
	GestureDetector,
	useCompetingGestures,
	usePanGesture,
	useTapGesture,
} from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { formatNumber } from "@/lib/formatNumber";
import { playHaptic } from "@/lib/haptics";
import { createThemedStyles, STATE_TIMING, useLayoutDirection } from "@/theme";
import { ChartBar } from "./ChartBar";
import { type ChartPeriod, DAYS_PER_WEEK } from "./chartPeriods";

/** A finger that first moves this far horizontally selects bars; vertically, it scrolls the screen. */
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface TrafficChartProps {
	periods: readonly ChartPeriod[];
	maxCount: number;
	selectedPeriod: ChartPeriod | undefined;
	onSelect(period: ChartPeriod): void;
}

/** A bar chart whose periods are selected by a tap, a horizontal drag or a screen reader's adjust gesture. */
export function TrafficChart({
	periods,
	maxCount,
	selectedPeriod,
	onSelect,
}: TrafficChartProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const isRtl = useLayoutDirection() === "rtl";
	const [width, setWidth] = useState(1);
	const selectedIndex = periods.findIndex(({ date }) => date === selectedPeriod?.date);

	const scaleY = useSharedValue(0);
	const growStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scaleY.get() }] }));
	useEffect(() => scaleY.set(withTiming(1, STATE_TIMING)), [scaleY]);

	function selectIndex(index: number): void {
		const period = periods[clamp(index, 0, periods.length - 1)];
		if (!period || period === selectedPeriod) return;
		playHaptic("selection");
		onSelect(period);
	}

	function handleTouch({ x }: { x: number }): void {
		const startOffset = isRtl ? width - x : x;
		selectIndex(Math.floor((startOffset / width) * periods.length));
	}

	function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
		selectIndex(selectedIndex + (nativeEvent.actionName === "increment" ? 1 : -1));
	}

	// handleTouch sets React state, so disableReanimated keeps it on the JavaScript thread.
	const tapGesture = useTapGesture({
		disableReanimated: true,
		maxDistance: DRAG_THRESHOLD,
		onActivate: handleTouch,
	});
	const panGesture = usePanGesture({
		disableReanimated: true,
		activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
		failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
		onUpdate: handleTouch,
	});
	const gesture = useCompetingGestures(panGesture, tapGesture);

	return (
		<GestureDetector gesture={gesture} touchAction="pan-y">
			<View
				accessible
				// React Native maps role="slider" to no iOS trait, so VoiceOver could not adjust it.
				accessibilityRole="adjustable"
				aria-label={t("analytics.chart.label", {
					start: periods[0]?.name,
					end: periods.at(-1)?.name,
				})}
				aria-valuemin={0}
				aria-valuemax={periods.length}
				aria-valuenow={selectedIndex + 1}
				aria-valuetext={
					selectedPeriod
						? t("analytics.chart.value", {
								period: selectedPeriod.name,
								views: formatNumber(selectedPeriod.views),
								clicks: formatNumber(selectedPeriod.clicks),
							})
						: t("analytics.total")
				}
				accessibilityActions={ACCESSIBILITY_ACTIONS}
				onAccessibilityAction={handleAccessibilityAction}
				onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
				style={styles.plot}
			>
				<Animated.View
					style={[styles.bars, { gap: periods.length > DAYS_PER_WEEK ? 3 : 6 }, growStyle]}
				>
					{periods.map((period) => (
						<ChartBar
							key={period.date}
							counts={period}
							maxCount={maxCount}
							isSelected={period === selectedPeriod}
							isDimmed={selectedPeriod !== undefined && period !== selectedPeriod}
						/>
					))}
				</Animated.View>
			</View>
		</GestureDetector>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	plot: { height: 112, borderTopWidth: 1, borderTopColor: colors.border },
	bars: { flex: 1, flexDirection: "row", transformOrigin: "bottom" },
}));
