import { createPageFieldsEdit, type OpeningHours, WEEKDAYS, type Weekday } from "@wijha/domain";
import { isEqual } from "es-toolkit";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSubmitEdits } from "@/components/page/useSubmitEdits";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { RowGroup } from "@/components/ui/RowGroup";
import { ConfirmSheet } from "@/components/ui/sheets/ConfirmSheet";
import { FormSheet } from "@/components/ui/sheets/FormSheet";
import { usePageStore } from "@/stores/pageStore";
import { DateTimeSheet } from "../components/DateTimeSheet";
import { TimeZoneNote } from "../components/TimeZoneNote";
import { CopyToAllDaysButton } from "./CopyToAllDaysButton";
import { DayHours } from "./DayHours";
import {
	DEFAULT_OPENING_HOURS,
	getShiftTime,
	PICKER_TIME_ZONE,
	type ShiftTimePath,
	setShiftTime,
	suggestDayShifts,
} from "./shifts";

/** Existing hours are saved as they change. New hours stay a draft until added, so the defaults never reach visitors by accident. */
export function HoursSheet({ onClose }: { onClose(): void }): ReactNode {
	const { t } = useTranslation();
	const { submitEdits } = useSubmitEdits();
	const savedHours = usePageStore(({ content }) => content.page.openingHours);
	const [draftHours, setDraftHours] = useState(DEFAULT_OPENING_HOURS);
	const [lastEditedWeekday, setLastEditedWeekday] = useState<Weekday>("sunday");
	const [timePath, setTimePath] = useState<ShiftTimePath | null>(null);
	const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
	const isNew = savedHours === null;
	const hours = savedHours ?? draftHours;

	function changeHours(weekday: Weekday, openingHours: OpeningHours): void {
		setLastEditedWeekday(weekday);
		if (isNew) setDraftHours(openingHours);
		else submitEdits([createPageFieldsEdit({ openingHours })]);
	}

	function saveAndClose(openingHours: OpeningHours | null): void {
		submitEdits([createPageFieldsEdit({ openingHours })]);
		onClose();
	}

	return (
		<>
			<FormSheet
				title={t("profile.hours.title")}
				onClose={onClose}
				hasUnsavedChanges={isNew && !isEqual(draftHours, DEFAULT_OPENING_HOURS)}
				headerAction={
					!isNew && (
						<IconButton
							icon={Trash}
							label={t("profile.hours.remove")}
							onPress={() => setIsConfirmingRemoval(true)}
						/>
					)
				}
				footer={
					<Button
						label={t(isNew ? "profile.hours.add" : "common.done")}
						onPress={isNew ? () => saveAndClose(draftHours) : onClose}
					/>
				}
			>
				<TimeZoneNote />
				<RowGroup>
					{WEEKDAYS.map((weekday) => (
						<DayHours
							key={weekday}
							weekday={weekday}
							shifts={hours[weekday]}
							suggestedShifts={suggestDayShifts(hours)}
							onChange={(shifts) => changeHours(weekday, { ...hours, [weekday]: shifts })}
							onPickTime={setTimePath}
						>
							{weekday === lastEditedWeekday && hours[weekday].length > 0 && (
								<CopyToAllDaysButton
									hours={hours}
									weekday={weekday}
									onChange={(newHours) => changeHours(weekday, newHours)}
								/>
							)}
						</DayHours>
					))}
				</RowGroup>
			</FormSheet>
			{timePath && (
				<DateTimeSheet
					mode="time"
					title={t(`profile.hours.${timePath.bound}.title`)}
					timeZone={PICKER_TIME_ZONE}
					initialValue={getShiftTime(hours, timePath)}
					onConfirm={(time) => changeHours(timePath.weekday, setShiftTime(hours, timePath, time))}
					onClose={() => setTimePath(null)}
				/>
			)}
			{isConfirmingRemoval && (
				<ConfirmSheet
					title={t("profile.hours.removeTitle")}
					message={t("profile.hours.removeMessage")}
					confirmLabel={t("profile.hours.remove")}
					onConfirm={() => saveAndClose(null)}
					onClose={() => setIsConfirmingRemoval(false)}
				/>
			)}
		</>
	);
}
