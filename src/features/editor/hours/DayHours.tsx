import {
	formatTimeOfDay,
	MAX_SHIFTS_PER_DAY,
	parseShift,
	WEEKDAY_NAMES,
	type Weekday,
} from "@wijha/domain";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { Switch } from "@/components/ui/Switch";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useSettingsStore } from "@/stores/settingsStore";
import { createThemedStyles, RADII, SIZES } from "@/theme";
import { appendShift, findDayRemark, type ShiftBound, type ShiftTimePath } from "./shifts";

interface DayHoursProps {
	weekday: Weekday;
	shifts: string[];
	/** The shifts that the day gets when it is switched on without earlier ones. */
	suggestedShifts: string[];
	onChange(shifts: string[]): void;
	onPickTime(path: ShiftTimePath): void;
	/** Shown under the shifts. */
	children?: ReactNode;
}

export function DayHours({
	weekday,
	shifts,
	suggestedShifts,
	onChange,
	onPickTime,
	children,
}: DayHoursProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const appLanguage = useSettingsStore((settings) => settings.appLanguage);
	const [shiftsBeforeClosing, setShiftsBeforeClosing] = useState<string[] | null>(null);
	const day = WEEKDAY_NAMES[weekday][appLanguage];
	const remark = findDayRemark(shifts);

	function handleToggle(isOpen: boolean): void {
		if (!isOpen) setShiftsBeforeClosing(shifts);
		onChange(isOpen ? (shiftsBeforeClosing ?? suggestedShifts) : []);
	}

	function renderTime(shift: string, shiftIndex: number, bound: ShiftBound): ReactNode {
		const time = formatTimeOfDay(parseShift(shift)[bound], appLanguage);
		return (
			<Touchable
				aria-label={t(`profile.hours.${bound}.button`, { day, time })}
				onPress={() => onPickTime({ weekday, shiftIndex, bound })}
				style={styles.time}
			>
				<Text variant="bodyMedium" align="center">
					{time}
				</Text>
			</Touchable>
		);
	}

	function renderShift(shift: string, shiftIndex: number): ReactNode {
		const isAddRow = shiftIndex === 0 && shifts.length < MAX_SHIFTS_PER_DAY;
		return (
			<View key={shiftIndex} style={styles.shift}>
				{renderTime(shift, shiftIndex, "startMinute")}
				<Text aria-hidden color="textSecondary">
					–
				</Text>
				{renderTime(shift, shiftIndex, "endMinute")}
				<IconButton
					variant="plain"
					icon={isAddRow ? Plus : X}
					label={t(isAddRow ? "profile.hours.addShift" : "profile.hours.removeShift", { day })}
					onPress={() =>
						onChange(
							isAddRow
								? appendShift(shifts)
								: shifts.filter((_shift, index) => index !== shiftIndex),
						)
					}
				/>
			</View>
		);
	}

	return (
		<View style={[styles.day, shifts.length > 0 && styles.openDay]}>
			<View style={styles.heading}>
				<View style={styles.name}>
					<Text variant="row">{day}</Text>
					{remark && (
						<Text variant="caption" color={remark === "overlap" ? "warning" : "textSecondary"}>
							{t(`profile.hours.${remark}`)}
						</Text>
					)}
				</View>
				<Switch
					label={t("profile.hours.openOn", { day })}
					isChecked={shifts.length > 0}
					onChange={handleToggle}
				/>
			</View>
			{shifts.map(renderShift)}
			{children}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	day: { paddingVertical: 4 },
	openDay: { paddingBottom: 10 },
	heading: { flexDirection: "row", alignItems: "center", gap: 12 },
	name: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 10 },
	shift: { flexDirection: "row", alignItems: "center", gap: 8, paddingVertical: 3 },
	time: {
		flex: 1,
		minHeight: SIZES.touchTarget,
		justifyContent: "center",
		borderRadius: RADII.tile,
		backgroundColor: colors.surfaceSecondary,
	},
}));
