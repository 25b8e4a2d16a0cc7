import {
	type AssistantAction,
	getOtherLanguage,
	hasCustomThemeFields,
	isPhoneLinkKind,
	type Language,
	type LinkKind,
	type LocalizedText,
	resolveLinkLabel,
	resolveLocalizedText,
	THEME_PRESETS,
} from "@wijha/domain";
import type { TFunction } from "i18next";
import { formatNumber } from "@/lib/formatNumber";

interface Summary {
	title: string;
	subtitle?: string;
}

/** Returns the heading lines of an action's card. */
export function summarizeAction(
	{ type, payload }: AssistantAction,
	language: Language,
	t: TFunction,
): Summary {
	switch (type) {
		case "addLink":
			return {
				...summarizeText(payload.label, language),
				title: resolveLinkLabel(payload, language).text,
			};
		case "addSection":
			return summarizeText(payload.label, language);
		case "addMenuItems":
			return summarizeText(payload.categoryName, language);
		case "reorder":
			return { title: t("assistant.card.newOrder") };
		case "writeBio":
			return { title: t("assistant.card.newBio") };
		case "translateBio":
			return {
				title: t(`assistant.card.bioIn.${payload.targetLanguage}`),
				subtitle: t(`assistant.card.fromBio.${getOtherLanguage(payload.targetLanguage)}`),
			};
		case "applyPreset": {
			const { themeId } = payload.previousTheme;
			const isCustom = hasCustomThemeFields(payload.previousTheme);
			return {
				title: THEME_PRESETS[payload.themeId].name[language],
				subtitle: t(
					isCustom ? "assistant.card.replacesCustomTheme" : "assistant.card.replacesPreset",
					{ preset: THEME_PRESETS[themeId].name[language] },
				),
			};
		}
		case "translateMissingText": {
			const count = payload.translations.length;
			return {
				title: t("assistant.card.translationCount", { count, formattedCount: formatNumber(count) }),
			};
		}
	}
}

/** Selects the wording for a link's missing target. */
export function getTargetNoun(linkKind: LinkKind): "number" | "address" {
	return isPhoneLinkKind(linkKind) ? "number" : "address";
}

/** Returns the slot of `language` as the title, and the other slot as the subtitle. */
export function summarizeText(text: LocalizedText, language: Language): Summary {
	const title = resolveLocalizedText(text, language);
	return { title: title.text, subtitle: text[getOtherLanguage(title.language)] };
}
