/** Keeps a phone number, URL or handle left-to-right inside right-to-left text. */
export function isolateLtr(text: string): string {
	return `\u2066${text}\u2069`;
}

/** Keeps an owner's text in its own direction when it is interpolated into a sentence. */
export function isolateText(text: string): string {
	return `\u2068${text}\u2069`;
}
