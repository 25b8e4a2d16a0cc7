import SystemDateTimePicker, {
	DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { type ComponentType, type ReactNode, useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";
import type { DateTimePickerProps } from "./dateTimePicker";

export const NativeDateTimePicker: ComponentType<DateTimePickerProps> =
	Platform.OS === "android" ? DialogPicker : WheelPicker;

function WheelPicker({
	mode,
	value,
	timeZone,
	language,
	accessibilityLabel,
	onChange,
}: DateTimePickerProps): ReactNode {
	return (
		<SystemDateTimePicker
			display="spinner"
			mode={mode}
			value={value}
			timeZoneName={timeZone}
			locale={`${language}@calendar=gregorian;numbers=latn`}
			minuteInterval={5}
			accessibilityLabel={accessibilityLabel}
			onValueChange={(_event, date) => onChange(date)}
			style={{ alignSelf: "center" }}
		/>
	);
}

/** Android has no combined picker, so "datetime" opens the date dialog and then the time dialog. */
function DialogPicker({
	mode,
	value,
	timeZone,
	onChange,
	onDismiss,
}: DateTimePickerProps): ReactNode {
	function openDialog(dialogMode: "date" | "time", initialValue: Date): void {
		DateTimePickerAndroid.open({
			mode: dialogMode,
			value: initialValue,
			timeZoneName: timeZone,
			onValueChange: (_event, date) =>
				dialogMode === "date" ? openDialog("time", date) : onChange(date),
			onDismiss,
			onError: onDismiss,
		});
	}

	const openFirstDialog = useEffectEvent(() =>
		openDialog(mode === "datetime" ? "date" : "time", value),
	);
	useEffect(() => openFirstDialog(), []);
	return null;
}
