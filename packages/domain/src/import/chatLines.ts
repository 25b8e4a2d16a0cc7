import { cleanInput } from "../text";

// WhatsApp puts "[08/01/2027, 10:15] Sara: " before each copied message.
const SENDER_PREFIX_PATTERN = /^\[[^\]]{0,30}\p{Nd}:\p{Nd}{2}[^\]]{0,30}\] [^:]{1,40}: /u;
const BULLET_PATTERN =
	/^(?:[-–—•·●○◦▪■►‣>]\s*|\* (?=[^*]*$)|(?![0٠])\p{Nd}{1,3}(?:[.)]|\s?-(?=\s))(?!\p{Nd})\s*)/u;
const DECORATION_PATTERN = /[\s*_~#=:;|/,،؛.…·•<>←→⇒[\]–—\-\p{So}\p{Sk}]|\ufe0f|\u200d/u;

interface ChatLine {
	/** The line without its sender and its bullet or number. */
	text: string;
	hasBullet: boolean;
}

export function parseChatLine(line: string): ChatLine {
	const message = cleanInput(line).replace(SENDER_PREFIX_PATTERN, "");
	return { text: message.replace(BULLET_PATTERN, ""), hasBullet: BULLET_PATTERN.test(message) };
}

/** Removes emoji, chat formatting, dot leaders and separators from both ends of `text`. */
export function trimDecoration(text: string): string {
	const isContent = (character: string): boolean => !DECORATION_PATTERN.test(character);
	const characters = [...text];
	return characters
		.slice(characters.findIndex(isContent), characters.findLastIndex(isContent) + 1)
		.join("");
}

export function hasContent(line: string): boolean {
	return /[\p{L}\p{Nd}]/u.test(line);
}
