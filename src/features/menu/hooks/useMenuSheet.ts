import {
	createMenuItem,
	EMPTY_LOCALIZED_TEXT,
	getMenuCurrency,
	getNextPosition,
	type MenuCategory,
	type MenuItem,
} from "@wijha/domain";
import { useState } from "react";
import { useSubmitEdits } from "@/components/page/useSubmitEdits";
import { createId } from "@/lib/createId";
import { usePageStore } from "@/stores/pageStore";
import { createSaveCategoryEdits, createSaveItemEdits } from "../menuEdits";

export type MenuSheet =
	| { type: "addItem" | "editItem"; item: MenuItem }
	| {
			type: "addCategory" | "categoryOptions" | "renameCategory" | "deleteCategory";
			category: MenuCategory;
	  }
	| { type: "menuOptions" | "renameMenu" | "reorderCategories" | "deleteMenu" }
	| { type: "rejectedEdit"; documentId: string };

export interface SheetActions {
	openSheet(sheet: MenuSheet): void;
	closeSheet(): void;
	/** Without categoryId, saving the item creates its category. */
	openNewItem(categoryId?: string): void;
	openNewCategory(): void;
}

/** The open sheet of the Menu screen. At a plan limit, Plans opens before the owner has typed anything. */
export function useMenuSheet(): [MenuSheet | null, SheetActions] {
	const [sheet, setSheet] = useState<MenuSheet | null>(null);
	const { checkLimits } = useSubmitEdits();

	function openNewItem(categoryId?: string): void {
		const { content } = usePageStore.getState();
		const item = createMenuItem({
			id: createId(),
			categoryId: categoryId ?? createId(),
			position: 0,
			name: EMPTY_LOCALIZED_TEXT,
			currency: getMenuCurrency(content),
		});
		setSheet(checkLimits(createSaveItemEdits(content, item)) ? { type: "addItem", item } : null);
	}

	function openNewCategory(): void {
		const { content } = usePageStore.getState();
		const category = {
			id: createId(),
			position: getNextPosition(content.menuCategories),
			name: EMPTY_LOCALIZED_TEXT,
		};
		setSheet(
			checkLimits(createSaveCategoryEdits(content, category))
				? { type: "addCategory", category }
				: null,
		);
	}

	return [
		sheet,
		{ openSheet: setSheet, closeSheet: () => setSheet(null), openNewItem, openNewCategory },
	];
}
