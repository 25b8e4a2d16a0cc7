import { resolveTimeZone } from "@wijha/domain";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCurrentMinute } from "@/components/page/useCurrentMinute";
import { usePageStore } from "@/stores/pageStore";
import { DateTimeSheet } from "../components/DateTimeSheet";
import type { LinkSchedule } from "./linkForm";

interface ScheduleTimeSheetProps {
	schedule: LinkSchedule;
	bound: keyof LinkSchedule;
	onChange(schedule: LinkSchedule): void;
	onClose(): void;
}

/** Picks the start or the end of `schedule` in the page's time zone. */
export function ScheduleTimeSheet({
	schedule,
	bound,
	onChange,
	onClose,
}: ScheduleTimeSheetProps): ReactNode {
	const { t } = useTranslation();
	const now = useCurrentMinute();
	const timeZone = usePageStore(({ content }) => content.page.timeZone);
	return (
		<DateTimeSheet
			mode="datetime"
			title={t(`editor.schedule.${bound}.title`)}
			timeZone={resolveTimeZone(timeZone)}
			initialValue={
				new Date(schedule[bound] ?? suggestScheduleTimeMs(schedule.startsAtMs ?? now.getTime()))
			}
			// blockSchema refuses a time before 1970, which the system pickers can reach.
			onConfirm={(date) => onChange({ ...schedule, [bound]: Math.max(date.getTime(), 0) })}
			onClose={onClose}
		/>
	);
}

/** The value at which the picker opens for an empty start or end: the next full hour, one day after baseTimeMs. */
function suggestScheduleTimeMs(baseTimeMs: number): number {
	return Math.ceil(baseTimeMs / millisecondsInHour) * millisecondsInHour + millisecondsInDay;
}
