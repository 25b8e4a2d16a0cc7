import type { OpeningHours, Weekday } from "@wijha/domain";
import { isEqual, mapValues } from "es-toolkit";
import Copy from "lucide-react-native/icons/copy";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";

interface CopyToAllDaysButtonProps {
	hours: OpeningHours;
	weekday: Weekday;
	onChange(hours: OpeningHours): void;
}

/** Becomes Undo after a copy, because one tap overwrites six days. */
export function CopyToAllDaysButton({
	hours,
	weekday,
	onChange,
}: CopyToAllDaysButtonProps): ReactNode {
	const { t } = useTranslation();
	const [hoursBeforeCopy, setHoursBeforeCopy] = useState<OpeningHours | null>(null);
	const copiedHours = mapValues(hours, () => hours[weekday]);
	const buttonProps = {
		variant: "link",
		size: "small",
		style: { alignSelf: "flex-start" },
	} as const;

	function handleCopy(): void {
		setHoursBeforeCopy(hours);
		onChange(copiedHours);
	}

	if (!isEqual(hours, copiedHours))
		return (
			<Button
				{...buttonProps}
				icon={Copy}
				label={t("profile.hours.copyToAll")}
				onPress={handleCopy}
			/>
		);
	return (
		hoursBeforeCopy && (
			<Button
				{...buttonProps}
				icon={RotateCcw}
				label={t("common.undo")}
				onPress={() => onChange(hoursBeforeCopy)}
			/>
		)
	);
}
