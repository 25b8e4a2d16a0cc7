import { MAX_CALORIES } from "../page/menuSchema";
import type { Result } from "../result";
import { cleanInput, normalizeDigits } from "../text";

export const CALORIE_UNIT_PATTERN = /k?cal(?:ories|s)?|سعر(?:ة|ه|ات)(?: حراري[ةه])?|كالوري/i;
const CALORIES_PATTERN = /^(?:\d+(?:[.,]00?)?|\d{1,2}[.,٬\s]\d{3})$/;

/** Parses a whole number of kilocalories, with or without its unit. Empty input is null. */
export function parseCalories(input: string): Result<number | null, "invalidCalories"> {
	const text = normalizeDigits(cleanInput(input));
	if (text === "") return { ok: true, value: null };
	const amountText = text.replace(CALORIE_UNIT_PATTERN, "").trim();
	const calories = Number.parseInt(amountText.replace(/[.,٬\s](?=\d{3})/, ""), 10);
	return CALORIES_PATTERN.test(amountText) && calories <= MAX_CALORIES
		? { ok: true, value: calories }
		: { ok: false, error: "invalidCalories" };
}
