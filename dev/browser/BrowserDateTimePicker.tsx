import { tz } from "@date-fns/tz";
import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import type { ChangeEvent, ReactNode } from "react";
import type { DateTimePickerProps } from "@/services/device/dateTimePicker";
import { getTextStyle, RADII, useTheme } from "@/theme";

const INPUT_FORMATS = {
	time: { type: "time", pattern: "HH:mm" },
	datetime: { type: "datetime-local", pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function BrowserDateTimePicker({
	mode,
	value,
	timeZone,
	accessibilityLabel,
	onChange,
}: DateTimePickerProps): ReactNode {
	const { colors } = useTheme();
	const { type, pattern } = INPUT_FORMATS[mode];

	function handleChange(event: ChangeEvent<HTMLInputElement>): void {
		const date = parse(event.target.value, pattern, value, { in: tz(timeZone) });
		if (isValid(date)) onChange(new Date(date.getTime()));
	}

	return (
		<input
			type={type}
			aria-label={accessibilityLabel}
			defaultValue={format(value, pattern, { in: tz(timeZone) })}
			onChange={handleChange}
			style={{
				padding: 16,
				border: `1px solid ${colors.border}`,
				borderRadius: RADII.control,
				background: colors.surface,
				color: colors.textPrimary,
				font: `18px ${getTextStyle("row", "en").fontFamily}`,
			}}
		/>
	);
}
