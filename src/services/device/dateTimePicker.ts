import type { Language } from "@wijha/domain";

export interface DateTimePickerProps {
	mode: "time" | "datetime";
	value: Date;
	/** The IANA time zone in which `value` is shown and chosen. */
	timeZone: string;
	language: Language;
	accessibilityLabel: string;
	/** Android's dialog calls it once, on confirmation. An inline picker calls it for every change. */
	onChange(value: Date): void;
	/** Called when Android's dialog is cancelled. */
	onDismiss(): void;
}
