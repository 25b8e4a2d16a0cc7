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

function DialogPicker(props: DateTimePickerProps): ReactNode {
	const handleMount = useEffectEvent(() => openDialog(props));
	useEffect(() => handleMount(), []);
	return null;
}

/** Android has no combined picker, so "datetime" opens the date dialog and then the time dialog. */
function openDialog(props: DateTimePickerProps): void {
	const { mode, value, timeZone, onChange, onDismiss } = props;
	DateTimePickerAndroid.open({
		mode: mode === "datetime" ? "date" : "time",
		value,
		timeZoneName: timeZone,
		onValueChange: (_event, date) =>
			mode === "datetime" ? openDialog({ ...props, mode: "time", value: date }) : onChange(date),
		onDismiss,
		onError: onDismiss,
	});
}
