import { type Block, MAX_LENGTHS, type MenuItem, type PageContent } from "../page";
import { getOtherLanguage, LANGUAGES, type Language, type LocalizedText } from "../text";

interface PageText {
	/** Identifies the field within the page, such as "menuItems/item-1/name". */
	path: string;
	text: LocalizedText;
	maxLength: number;
}

export interface MissingText extends Omit<PageText, "text"> {
	sourceText: string;
	/** The empty slot. */
	targetLanguage: Language;
}

type TextMapper = (pageText: PageText) => LocalizedText;

/** Returns the texts that have one language slot filled and the other empty. */
export function findMissingTexts(content: PageContent): MissingText[] {
	return listPageTexts(content).flatMap(({ path, text, maxLength }) => {
		const targetLanguage = LANGUAGES.find((language) => text[language] === "");
		if (!targetLanguage) return [];
		const sourceText = text[getOtherLanguage(targetLanguage)];
		return sourceText === "" ? [] : [{ path, sourceText, targetLanguage, maxLength }];
	});
}

export function listPageTexts(content: PageContent): PageText[] {
	const pageTexts: PageText[] = [];
	mapPageTexts(content, (pageText) => {
		pageTexts.push(pageText);
		return pageText.text;
	});
	return pageTexts;
}

/** Returns a copy of `content` in which every bilingual field is the result of mapText. */
export function mapPageTexts(content: PageContent, mapText: TextMapper): PageContent {
	const { page } = content;
	return {
		page: {
			...page,
			displayName: mapText({
				path: "page/displayName",
				text: page.displayName,
				maxLength: MAX_LENGTHS.displayName,
			}),
			bio: mapText({ path: "page/bio", text: page.bio, maxLength: MAX_LENGTHS.bio }),
		},
		blocks: content.blocks.map((block) => mapBlockTexts(block, mapText)),
		menuCategories: content.menuCategories.map((category) => ({
			...category,
			name: mapText({
				path: `menuCategories/${category.id}/name`,
				text: category.name,
				maxLength: MAX_LENGTHS.menuName,
			}),
		})),
		menuItems: content.menuItems.map((item) => mapMenuItemTexts(item, mapText)),
	};
}

function mapBlockTexts(block: Block, mapText: TextMapper): Block {
	const label = mapText({
		path: `blocks/${block.id}/label`,
		text: block.label,
		maxLength: MAX_LENGTHS.label,
	});
	if (block.type !== "link" || block.linkKind !== "whatsapp") return { ...block, label };
	const whatsappMessage = mapText({
		path: `blocks/${block.id}/whatsappMessage`,
		text: block.whatsappMessage,
		maxLength: MAX_LENGTHS.whatsappMessage,
	});
	return { ...block, label, whatsappMessage };
}

function mapMenuItemTexts(item: MenuItem, mapText: TextMapper): MenuItem {
	const itemPath = `menuItems/${item.id}`;
	return {
		...item,
		name: mapText({ path: `${itemPath}/name`, text: item.name, maxLength: MAX_LENGTHS.menuName }),
		description: mapText({
			path: `${itemPath}/description`,
			text: item.description,
			maxLength: MAX_LENGTHS.menuDescription,
		}),
		priceOptions: item.priceOptions.map((option, index) => ({
			...option,
			name: mapText({
				path: `${itemPath}/priceOptions/${index}`,
				text: option.name,
				maxLength: MAX_LENGTHS.priceOptionName,
			}),
		})),
	};
}
