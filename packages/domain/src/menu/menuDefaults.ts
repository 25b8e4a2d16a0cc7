import { countBy, maxBy } from "es-toolkit";
import {
	createBlockEdit,
	createMenuBlock,
	getNextPosition,
	type MenuBlock,
	type PageContent,
	type PageEdit,
} from "../page";
import type { LocalizedText } from "../text";
import { getDefaultCurrency } from "./currencies";

/** Names the category that is created for items that have none. It suits a cafe and a salon. */
export const DEFAULT_CATEGORY_NAME: LocalizedText = { en: "Our selection", ar: "مختاراتنا" };

export function findMenuBlock({ blocks }: Pick<PageContent, "blocks">): MenuBlock | undefined {
	return blocks.find((block) => block.type === "menu");
}

/** Returns the edit that appends the menu block, or no edit when the page has one. */
export function createMissingMenuBlockEdits(content: PageContent): PageEdit[] {
	if (findMenuBlock(content)) return [];
	return [createBlockEdit(createMenuBlock({ position: getNextPosition(content.blocks) }))];
}

/** Returns the currency of a new item: the one that most items use, or that of the page's country. */
export function getMenuCurrency({ page, menuItems }: PageContent): string {
	const itemCounts = Object.entries(countBy(menuItems, (item) => item.currency));
	return (
		maxBy(itemCounts, ([, itemCount]) => itemCount)?.[0] ?? getDefaultCurrency(page.countryCode)
	);
}
