import { LANGUAGES, type Language } from "@wijha/domain";
import type { Request } from "express";

/** Returns the `lang` parameter, then the browser's first language when it is Arabic or English, then defaultLanguage. */
export function getRequestLanguage(request: Request, defaultLanguage: Language = "en"): Language {
	return (
		parseFirstLanguage(request.query.lang) ??
		parseFirstLanguage(request.headers["accept-language"]) ??
		defaultLanguage
	);
}

function parseFirstLanguage(tags: unknown): Language | undefined {
	if (typeof tags !== "string") return undefined;
	const [primarySubtag] = tags.toLowerCase().split(/[^a-z]/, 1);
	return LANGUAGES.find((language) => language === primarySubtag);
}
