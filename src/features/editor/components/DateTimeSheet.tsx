import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/sheets/Sheet";
import type { DateTimePickerProps } from "@/services/device/dateTimePicker";
import { useServices } from "@/services/services";
import { useSettingsStore } from "@/stores/settingsStore";

interface DateTimeSheetProps extends Pick<DateTimePickerProps, "mode" | "timeZone"> {
	title: string;
	initialValue: Date;
	onConfirm(value: Date): void;
	/** Also called after onConfirm. */
	onClose(): void;
}

/** The system's date and time picker: its own dialog on Android, and otherwise inside a sheet. */
export function DateTimeSheet({
	title,
	mode,
	timeZone,
	initialValue,
	onConfirm,
	onClose,
}: DateTimeSheetProps): ReactNode {
	const { t } = useTranslation();
	const { DateTimePicker } = useServices();
	const language = useSettingsStore((settings) => settings.appLanguage);
	const [value, setValue] = useState(initialValue);
	const pickerProps = {
		mode,
		value,
		timeZone,
		language,
		accessibilityLabel: title,
		onDismiss: onClose,
	};

	function confirmValue(confirmedValue: Date): void {
		onConfirm(confirmedValue);
		onClose();
	}

	if (Platform.OS === "android") return <DateTimePicker {...pickerProps} onChange={confirmValue} />;
	return (
		<Sheet title={title} onClose={onClose}>
			<DateTimePicker {...pickerProps} onChange={setValue} />
			<Button label={t("common.done")} onPress={() => confirmValue(value)} />
		</Sheet>
	);
}
