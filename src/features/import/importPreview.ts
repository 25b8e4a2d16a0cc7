import {
	applyPageEdits,
	type ContentCollection,
	createBlockEdit,
	findExceededLimit,
	findExceededMaximum,
	findPlanOverflow,
	type ImportError,
	type ItemChange,
	type LinkBlock,
	type LinkImport,
	type MenuCategory,
	type MenuImport,
	mergeLinkImport,
	mergeMenuImport,
	type PageContent,
	type PageEdit,
	type Plan,
	type PlanLimitName,
	parseLinkImport,
	parseMenuImport,
	type Result,
} from "@wijha/domain";
import { groupBy } from "es-toolkit";
import type { StackRoutes } from "@/lib/routes";

export type ImportKind = StackRoutes["Import"]["kind"];
export type ImportRowError = (MenuImport | LinkImport)["rowErrors"][number];

export interface ImportSource {
	kind: ImportKind;
	text: string;
	/** The currency of prices that name none. */
	currency: string;
	/** New documents are numbered after this random id, so building a preview is a pure function. */
	idPrefix: string;
}

export type PreviewRow =
	| { type: "category"; category: MenuCategory }
	| { type: "item"; change: ItemChange; isHiddenByPlan: boolean }
	| { type: "link"; link: LinkBlock; isHiddenByPlan: boolean };

export interface ImportPreview {
	edits: PageEdit[];
	rows: PreviewRow[];
	rowErrors: ImportRowError[];
	ignoredColumns: string[];
	addedCount: number;
	updatedCount: number;
	/** Unchanged items, or duplicate links. */
	skippedCount: number;
	/** The items or links that the owner shows after the import, including earlier ones. */
	totalCount: number;
	hiddenByPlanCount: number;
	exceededLimit: PlanLimitName | undefined;
	exceededMaximum: ContentCollection | undefined;
}

/** Describes what importing `source` would do to `content`, without changing it. */
export function buildImportPreview(
	source: ImportSource,
	content: PageContent,
	plan: Plan,
): Result<ImportPreview, ImportError> {
	let documentCount = 0;
	function createId(): string {
		documentCount += 1;
		return `${source.idPrefix}-${documentCount}`;
	}

	if (source.kind === "links") {
		const linkImport = parseLinkImport(source.text, content.page.countryCode);
		return linkImport.ok
			? { ok: true, value: buildLinkPreview(linkImport.value, content, plan, createId) }
			: linkImport;
	}
	const menuImport = parseMenuImport(source.text, source.currency);
	return menuImport.ok
		? { ok: true, value: buildMenuPreview(menuImport.value, content, plan, createId) }
		: menuImport;
}

function buildMenuPreview(
	{ items, rowErrors, ignoredColumns }: MenuImport,
	content: PageContent,
	plan: Plan,
	createId: () => string,
): ImportPreview {
	const { edits, changes, unchangedCount } = mergeMenuImport(content, items, createId);
	const editedContent = applyPageEdits(content, edits);
	const hiddenIds = findPlanOverflow(editedContent, plan).menuItems;
	const changesByCategoryId = groupBy(changes, ({ item }) => item.categoryId);
	const rows = editedContent.menuCategories.flatMap((category): PreviewRow[] => {
		const itemRows = changesByCategoryId[category.id]?.map(
			(change): PreviewRow => ({
				type: "item",
				change,
				isHiddenByPlan: hiddenIds.has(change.item.id),
			}),
		);
		return itemRows ? [{ type: "category", category }, ...itemRows] : [];
	});
	const updatedCount = changes.filter(({ previousItem }) => previousItem).length;
	return {
		edits,
		rows,
		rowErrors,
		ignoredColumns,
		addedCount: changes.length - updatedCount,
		updatedCount,
		skippedCount: unchangedCount,
		totalCount: editedContent.menuItems.filter(({ hidden }) => !hidden).length,
		hiddenByPlanCount: hiddenIds.size,
		exceededLimit: findExceededLimit(content, editedContent, plan),
		exceededMaximum: findExceededMaximum(content, editedContent),
	};
}

function buildLinkPreview(
	{ links, rowErrors }: LinkImport,
	content: PageContent,
	plan: Plan,
	createId: () => string,
): ImportPreview {
	const newLinks = mergeLinkImport(content, links, createId);
	const edits = newLinks.map(createBlockEdit);
	const editedContent = applyPageEdits(content, edits);
	const hiddenIds = findPlanOverflow(editedContent, plan).links;
	return {
		edits,
		rows: newLinks.map((link) => ({ type: "link", link, isHiddenByPlan: hiddenIds.has(link.id) })),
		rowErrors,
		ignoredColumns: [],
		addedCount: newLinks.length,
		updatedCount: 0,
		skippedCount: links.length - newLinks.length,
		totalCount: editedContent.blocks.filter(({ type, hidden }) => type === "link" && !hidden)
			.length,
		hiddenByPlanCount: hiddenIds.size,
		exceededLimit: findExceededLimit(content, editedContent, plan),
		exceededMaximum: findExceededMaximum(content, editedContent),
	};
}
