import { LANGUAGES, type Language } from "@wijha/domain";
import type { Request } from "express";

/** Returns the `lang` parameter, then the browser's first language when it is Arabic or English, then defaultLanguage. */
export function getRequestLanguage(request: Request, defaultLanguage: Language = "en"): Language {
	return (
		parseLanguageTag(request.query.lang) ??
		parseLanguageTag(request.acceptsLanguages()[0]) ??
		defaultLanguage
	);
}

function parseLanguageTag(tag: unknown): Language | undefined {
	if (typeof tag !== "string") return undefined;
	const [primarySubtag] = tag.toLowerCase().split("-");
	return LANGUAGES.find((language) => language === primarySubtag);
}
