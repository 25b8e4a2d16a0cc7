import { sortBy } from "es-toolkit";
import { type CountryCode, findPhoneNumbersInText } from "libphonenumber-js";
import { find as findUrlsAndEmails } from "linkifyjs";

interface TextRange {
	start: number;
	end: number;
}

export interface LinkMatch extends TextRange {
	text: string;
}

const USERNAME_PATTERN = /(?<![\w./=+-])@[\w.]*\w/g;
// Invalid numbers and addresses are matched too, so that they are reported instead of skipped.
const INVALID_CONTACT_PATTERN = /\+?(?:\p{Nd} ?){6,}\p{Nd}|(?<![\w.+-])[\w.+-]+@[\w.-]+/gu;
/** libphonenumber-js tries every run of digits, which takes seconds for a table of figures. */
const MAX_SEARCHED_DIGIT_COUNT = 60;

/** Finds the URLs, email addresses, usernames and phone numbers of `line`, in order. */
export function findLinkMatches(line: string, countryCode: CountryCode): LinkMatch[] {
	const finders: ((text: string) => TextRange[])[] = [
		(text) => findPatternRanges(text, USERNAME_PATTERN),
		(text) => findUrlsAndEmails(text),
		(text) => findPhoneRanges(text, countryCode),
		(text) => findPatternRanges(text, INVALID_CONTACT_PATTERN),
	];
	const matches: LinkMatch[] = [];
	// linkifyjs reads Arabic punctuation, chat formatting and a second URL as part of a URL's path.
	let unmatchedText = line.replace(/[،؛؟]|\*(?!\S)|[,;|](?=https?:)/g, "\n");
	for (const findRanges of finders) {
		for (const { start, end } of findRanges(unmatchedText)) {
			matches.push({ text: line.slice(start, end), start, end });
			// Masking keeps the indexes, and keeps the digits of a URL from also matching as a phone number.
			unmatchedText =
				unmatchedText.slice(0, start) + "\n".repeat(end - start) + unmatchedText.slice(end);
		}
	}
	return sortBy(matches, ["start"]);
}

function findPhoneRanges(text: string, countryCode: CountryCode): TextRange[] {
	const digitCount = text.match(/\p{Nd}/gu)?.length ?? 0;
	if (digitCount === 0 || digitCount > MAX_SEARCHED_DIGIT_COUNT) return [];
	return findPhoneNumbersInText(text, countryCode).map(({ startsAt, endsAt }) => ({
		start: startsAt,
		end: endsAt,
	}));
}

function findPatternRanges(text: string, pattern: RegExp): TextRange[] {
	return [...text.matchAll(pattern)].map((match) => ({
		start: match.index,
		end: match.index + match[0].length,
	}));
}
