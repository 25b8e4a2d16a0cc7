const WRAPPED_TEXT_PATTERN = /^[(<["'“«](\S+)[)>\]"'”»]$/;
// A URL with a space after it may have a space in its path, so it must follow a word or end a line.
const EMBEDDED_URL_PATTERN = /\s(https?:\/\/\S+)|^(https?:\/\/\S+) *[\r\n]/i;
const SENTENCE_PUNCTUATION = "[.,;!،؛]";
const TRAILING_PUNCTUATION_PATTERN = new RegExp(`${SENTENCE_PUNCTUATION}$`);
const HOST_WITH_PUNCTUATION_PATTERN = new RegExp(
	`^((?:https?://)?[^/?#\\s]+\\.\\w{2,})${SENTENCE_PUNCTUATION}$`,
	"i",
);
// Pasting a URL after a typed "https://" repeats the scheme.
const REPEATED_SCHEME_PATTERN = /^https?:\/\/(?=https?:\/\/)/i;

/** Returns the URL or email address in `text` without the sentence, brackets or quotes that were copied with it. */
export function extractAddress(text: string): string {
	const [, urlAfterWord, urlOnFirstLine] = EMBEDDED_URL_PATTERN.exec(text) ?? [];
	const embeddedUrl = urlAfterWord ?? urlOnFirstLine;
	const urlCount = text.match(/(?:^|\s)https?:\/\//gi)?.length;
	if (embeddedUrl && urlCount === 1) return embeddedUrl.replace(TRAILING_PUNCTUATION_PATTERN, "");
	return text
		.replace(WRAPPED_TEXT_PATTERN, "$1")
		.replace(REPEATED_SCHEME_PATTERN, "")
		.replace(HOST_WITH_PUNCTUATION_PATTERN, "$1");
}
