import { cleanInput, normalizeDigits } from "@wijha/domain";

/** Reads 3 or 6 hexadecimal digits, with or without "#", as the stored form #RRGGBB. */
export function parseHexColor(input: string): string | undefined {
	// Pasting "#7A3E1D" after the field's own "#" gives two.
	const digits = normalizeDigits(cleanInput(input))
		.replace(/^[#\s]+/, "")
		.toUpperCase();
	if (/^[\dA-F]{6}$/.test(digits)) return `#${digits}`;
	if (/^[\dA-F]{3}$/.test(digits)) return `#${digits.replace(/./g, "$&$&")}`;
	return undefined;
}
