import {
	type Block,
	getScheduleStatus,
	groupMenuItems,
	hasLocalizedText,
	type Language,
	type LinkBlock,
	type MenuBlock,
	type MenuGroup,
	type PageContent,
	type PageFields,
	type ResolvedText,
	resolveLocalizedText,
	type SectionBlock,
} from "@wijha/domain";
import { PAGE_STRINGS } from "./pageStrings";

export type VisibleLink = LinkBlock & { target: string };
export type VisibleMenu = MenuBlock & { groups: MenuGroup[] };
export type VisibleBlock = VisibleLink | SectionBlock | VisibleMenu;

/** Lists the blocks that a visitor sees at `now`, in order. */
export function listVisibleBlocks(content: PageContent, now: Date): VisibleBlock[] {
	return content.blocks.flatMap((block: Block): VisibleBlock[] => {
		if (block.hidden) return [];
		if (block.type === "section") return hasLocalizedText(block.label) ? [block] : [];
		if (block.type === "link") return isLinkVisible(block, now) ? [block] : [];
		const groups = listVisibleMenuGroups(content);
		const label = hasLocalizedText(block.label) ? block.label : PAGE_STRINGS.menu;
		return groups.length > 0 ? [{ ...block, label, groups }] : [];
	});
}

interface BlockLayout {
	iconLinks: VisibleLink[];
	blocksBeforeMenu: VisibleBlock[];
	menu: VisibleMenu | undefined;
}

/** Splits `blocks` into the icon row, the buttons and headings, and the menu. A menu block that is not last also stays among the buttons. */
export function arrangeBlocks(blocks: readonly VisibleBlock[]): BlockLayout {
	const iconLinks = blocks.filter((block) => block.type === "link").filter(isIconLink);
	const listedBlocks = blocks.filter((block) => !isIconLink(block));
	const menu = blocks.find((block) => block.type === "menu");
	const blocksBeforeMenu = listedBlocks.at(-1) === menu ? listedBlocks.slice(0, -1) : listedBlocks;
	return { iconLinks, blocksBeforeMenu, menu };
}

/** Returns the display name. With both slots empty it is the handle, or a generic title in a preview. */
export function resolvePageName(
	{ displayName }: PageFields,
	language: Language,
	handle: string | undefined,
): ResolvedText {
	if (hasLocalizedText(displayName)) return resolveLocalizedText(displayName, language);
	return handle
		? { text: `@${handle}`, language: "en" }
		: { text: PAGE_STRINGS.untitledPage[language], language };
}

/** Returns the character that stands in for a missing avatar. The Arabic definite article is skipped. */
export function getNameInitial(name: string): string {
	const [firstCharacter = ""] = /[\p{L}\p{N}]/u.exec(name.replace(/^ال(?=\p{L})/u, "")) ?? name;
	return firstCharacter.toUpperCase();
}

function isIconLink(block: VisibleBlock): boolean {
	return block.type === "link" && block.displayStyle === "icon";
}

function isLinkVisible(link: LinkBlock, now: Date): link is VisibleLink {
	return link.target !== null && getScheduleStatus(link, now) === "active";
}

function listVisibleMenuGroups({ menuCategories, menuItems }: PageContent): MenuGroup[] {
	return groupMenuItems({
		menuCategories: menuCategories.filter(({ name }) => hasLocalizedText(name)),
		menuItems: menuItems.filter(({ hidden, name }) => !hidden && hasLocalizedText(name)),
	}).filter(({ items }) => items.length > 0);
}
