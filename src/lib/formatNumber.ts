const NUMBER_FORMAT = new Intl.NumberFormat("en");

/** Formats `value` with group separators. Both app languages use Western digits. */
export function formatNumber(value: number): string {
	return NUMBER_FORMAT.format(value);
}
