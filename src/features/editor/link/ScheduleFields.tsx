import { getScheduleStatus } from "@wijha/domain";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarX from "lucide-react-native/icons/calendar-x";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatScheduleTime } from "@/components/page/scheduleTime";
import { useCurrentMinute } from "@/components/page/useCurrentMinute";
import { Banner } from "@/components/ui/Banner";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { usePageStore } from "@/stores/pageStore";
import { useSettingsStore } from "@/stores/settingsStore";
import { TimeZoneNote } from "../components/TimeZoneNote";
import { isValidSchedule, type LinkSchedule } from "./linkForm";

const BOUNDS = [
	{ bound: "startsAtMs", icon: CalendarCheck },
	{ bound: "endsAtMs", icon: CalendarX },
] as const;

interface ScheduleFieldsProps {
	schedule: LinkSchedule;
	onChange(schedule: LinkSchedule): void;
	onPickTime(bound: keyof LinkSchedule): void;
}

export function ScheduleFields({ schedule, onChange, onPickTime }: ScheduleFieldsProps): ReactNode {
	const { t } = useTranslation();
	const now = useCurrentMinute();
	const appLanguage = useSettingsStore((settings) => settings.appLanguage);
	const timeZone = usePageStore(({ content }) => content.page.timeZone);
	const isValid = isValidSchedule(schedule);
	return (
		<Section label={t("editor.schedule.title")}>
			{!isValid && <Banner tone="error" message={t("editor.schedule.endBeforeStart")} />}
			{isValid && getScheduleStatus(schedule, now) === "ended" && (
				<Banner tone="warning" message={t("editor.schedule.alreadyEnded")} />
			)}
			<RowGroup>
				{BOUNDS.map(({ bound, icon }) => {
					const timeMs = schedule[bound];
					return (
						<View key={bound} style={[styles.bound, timeMs !== null && styles.clearableBound]}>
							<View style={styles.row}>
								<Row
									icon={icon}
									title={t(`editor.schedule.${bound}.title`)}
									subtitle={
										timeMs === null
											? t(`editor.schedule.${bound}.empty`)
											: formatScheduleTime(timeMs, timeZone, appLanguage, now)
									}
									trailing={timeMs === null ? undefined : false}
									onPress={() => onPickTime(bound)}
								/>
							</View>
							{timeMs !== null && (
								<IconButton
									variant="plain"
									icon={X}
									label={t(`editor.schedule.${bound}.clear`)}
									onPress={() => onChange({ ...schedule, [bound]: null })}
								/>
							)}
						</View>
					);
				})}
			</RowGroup>
			<TimeZoneNote />
		</Section>
	);
}

const styles = StyleSheet.create({
	bound: { flexDirection: "row", alignItems: "center" },
	// Aligns the icon of the clear button with the chevron of the other row.
	clearableBound: { marginEnd: -12 },
	row: { flex: 1 },
});
