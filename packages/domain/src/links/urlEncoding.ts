import { attempt } from "es-toolkit";

const SURROGATE_PATTERN = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;
const ENCODED_NON_ASCII_PATTERN = /(?:%[89A-F][\dA-F])+/g;
const WORD_PATTERN = /^[\p{L}\p{M}\p{N}]+$/u;

/** Percent-encodes `text` without its unpaired surrogates, for which encodeURIComponent throws. */
export function encodeUrlText(text: string): string {
	return encodeURIComponent(text.replace(SURROGATE_PATTERN, "$1"));
}

/** Decodes the percent-encoded non-Latin words in `url`. Spaces, symbols and direction marks stay encoded. */
export function decodeUrlWords(url: string): string {
	return url.replace(ENCODED_NON_ASCII_PATTERN, (encodedText) => {
		const [, text] = attempt(() => decodeURIComponent(encodedText));
		return text !== null && WORD_PATTERN.test(text) ? text : encodedText;
	});
}
