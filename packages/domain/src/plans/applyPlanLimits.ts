import {
	type Block,
	CONTENT_COLLECTIONS,
	type ContentCollection,
	groupMenuItems,
	MAX_DOCUMENT_COUNTS,
	type PageContent,
	type PageFields,
	type PositionedDocument,
} from "../page";
import { PLAN_LIMITS, type Plan, type PlanLimitName } from "./planLimits";

export const COUNTED_LIMITS = ["links", "sections", "menuCategories", "menuItems"] as const;
const CUSTOM_THEME_FIELDS = ["bgColor", "accentColor", "fontAr", "fontEn"] as const;

/** The page fields that make every colour and font follow the preset. */
export const PRESET_THEME_FIELDS = {
	bgColor: null,
	accentColor: null,
	fontAr: null,
	fontEn: null,
} satisfies Partial<PageFields>;

/** Per limit, the ids of the documents that the owner shows and the plan does not. */
export type PlanOverflow = Record<(typeof COUNTED_LIMITS)[number], Set<string>>;

/** Finds the documents beyond the limits of `plan`: the last ones in display order. Hidden documents do not count. */
export function findPlanOverflow(content: PageContent, plan: Plan): PlanOverflow {
	const limits = PLAN_LIMITS[plan];
	const listVisibleBlocks = (type: Block["type"]): Block[] =>
		content.blocks.filter((block) => block.type === type && !block.hidden);
	const visibleItemsByCategory = groupMenuItems(content).map(({ items }) =>
		items.filter((item) => !item.hidden),
	);
	const itemsInAllowedCategories = visibleItemsByCategory.slice(0, limits.menuCategories).flat();
	const itemsInExcessCategories = visibleItemsByCategory.slice(limits.menuCategories).flat();
	return {
		links: collectIds(listVisibleBlocks("link").slice(limits.links)),
		sections: collectIds(listVisibleBlocks("section").slice(limits.sections)),
		menuCategories: collectIds(content.menuCategories.slice(limits.menuCategories)),
		menuItems: collectIds([
			...itemsInAllowedCategories.slice(limits.menuItems),
			...itemsInExcessCategories,
		]),
	};
}

/** Returns the part of `content` that `plan` may publish. Stored content is unchanged, so an upgrade restores the rest. */
export function applyPlanLimits(content: PageContent, plan: Plan): PageContent {
	const overflow = findPlanOverflow(content, plan);
	return {
		page: applyPageFieldLimits(content.page, plan),
		blocks: content.blocks.filter(
			({ id }) => !overflow.links.has(id) && !overflow.sections.has(id),
		),
		menuCategories: content.menuCategories.filter(({ id }) => !overflow.menuCategories.has(id)),
		menuItems: content.menuItems.filter(({ id }) => !overflow.menuItems.has(id)),
	};
}

/** Returns `page` without the custom theme and the badge removal that `plan` does not include. */
export function applyPageFieldLimits(page: PageFields, plan: Plan): PageFields {
	const limits = PLAN_LIMITS[plan];
	return {
		...page,
		...(limits.customTheme ? {} : PRESET_THEME_FIELDS),
		hideBadge: limits.badgeRemoval && page.hideBadge,
	};
}

/**
 * Finds the limit of `plan` that the change from `before` to `after` exceeds.
 * Content that is already beyond a limit can still be edited, reordered and deleted.
 */
export function findExceededLimit(
	before: PageContent,
	after: PageContent,
	plan: Plan,
): PlanLimitName | undefined {
	const limits = PLAN_LIMITS[plan];
	const setsCustomTheme = CUSTOM_THEME_FIELDS.some(
		(field) => after.page[field] !== null && after.page[field] !== before.page[field],
	);
	if (setsCustomTheme && !limits.customTheme) return "customTheme";
	if (after.page.hideBadge && !before.page.hideBadge && !limits.badgeRemoval) return "badgeRemoval";

	const overflowBefore = findPlanOverflow(before, plan);
	const overflowAfter = findPlanOverflow(after, plan);
	const exceededLimit = COUNTED_LIMITS.find(
		(limit) => overflowAfter[limit].size > overflowBefore[limit].size,
	);
	// Reordering categories changes how many items are in the excess ones, without adding any.
	const addsVisibleItems = countVisibleItems(after) > countVisibleItems(before);
	return exceededLimit === "menuItems" && !addsVisibleItems ? undefined : exceededLimit;
}

/** Finds the collection that the change from `before` to `after` grows beyond MAX_DOCUMENT_COUNTS. */
export function findExceededMaximum(
	before: PageContent,
	after: PageContent,
): ContentCollection | undefined {
	return CONTENT_COLLECTIONS.find(
		(collection) =>
			after[collection].length >
			Math.max(before[collection].length, MAX_DOCUMENT_COUNTS[collection]),
	);
}

function countVisibleItems({ menuItems }: PageContent): number {
	return menuItems.filter((item) => !item.hidden).length;
}

function collectIds(documents: readonly PositionedDocument[]): Set<string> {
	return new Set(documents.map(({ id }) => id));
}
