import { MAX_LENGTHS, type MenuCategory, type PageEdit } from "@wijha/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RejectedEditSheet } from "@/components/page/RejectedEditSheet";
import { useSubmitEdits } from "@/components/page/useSubmitEdits";
import { ConfirmSheet } from "@/components/ui/sheets/ConfirmSheet";
import { isolateText } from "@/lib/bidi";
import { useServices } from "@/services/services";
import { usePageStore } from "@/stores/pageStore";
import { useEditingText } from "../../hooks/useEditingText";
import { useMenuName } from "../../hooks/useMenuName";
import type { MenuSheet, SheetActions } from "../../hooks/useMenuSheet";
import {
	createDeleteCategoryEdits,
	createDeleteMenuEdits,
	createRenameMenuEdits,
	createSaveCategoryEdits,
	listCategoryItems,
	resolveMenuBlock,
} from "../../menuEdits";
import { CATEGORY_NAME_SUGGESTIONS, MENU_NAME_SUGGESTIONS } from "../../nameSuggestions";
import { ItemSheet } from "../item/ItemSheet";
import { CategoryOptionsSheet } from "./CategoryOptionsSheet";
import { MenuOptionsSheet } from "./MenuOptionsSheet";
import { NameSheet } from "./NameSheet";
import { ReorderCategoriesSheet } from "./ReorderCategoriesSheet";

export function ActiveSheet({
	sheet,
	actions,
}: {
	sheet: MenuSheet;
	actions: SheetActions;
}): ReactNode {
	const { t } = useTranslation();
	const { closeSheet, openNewItem } = actions;
	const { submitEdits } = useSubmitEdits();
	const { showToast } = useServices();
	const content = usePageStore((state) => state.content);
	const getText = useEditingText();
	const menuName = useMenuName();

	function submitAndClose(edits: readonly PageEdit[]): void {
		if (submitEdits(edits)) closeSheet();
	}

	function handleSaveCategory(category: MenuCategory): void {
		if (!submitEdits(createSaveCategoryEdits(content, category))) return;
		closeSheet();
		// A new category is the last one, which can be off screen.
		if (sheet.type === "addCategory")
			showToast(t("menu.added", { name: isolateText(getText(category.name)) }));
	}

	switch (sheet.type) {
		case "addItem":
		case "editItem":
			return (
				<ItemSheet
					key={sheet.item.id}
					initialItem={sheet.item}
					isNew={sheet.type === "addItem"}
					onAddAnother={openNewItem}
					onClose={closeSheet}
				/>
			);
		case "addCategory":
		case "renameCategory":
			return (
				<NameSheet
					title={t(sheet.type === "addCategory" ? "menu.category.add" : "menu.category.rename")}
					initialName={sheet.category.name}
					maxLength={MAX_LENGTHS.menuName}
					suggestions={CATEGORY_NAME_SUGGESTIONS}
					onSave={(name) => handleSaveCategory({ ...sheet.category, name })}
					onClose={closeSheet}
				/>
			);
		case "renameMenu":
			return (
				<NameSheet
					title={t("menu.options.rename")}
					initialName={resolveMenuBlock(content).label}
					maxLength={MAX_LENGTHS.label}
					suggestions={MENU_NAME_SUGGESTIONS}
					onSave={(label) => submitAndClose(createRenameMenuEdits(content, label))}
					onClose={closeSheet}
				/>
			);
		case "deleteCategory":
			return (
				<ConfirmSheet
					title={t("menu.deleteTitle", { name: isolateText(getText(sheet.category.name)) })}
					message={t("menu.deleteMessage", {
						count: listCategoryItems(content, sheet.category.id).length,
					})}
					confirmLabel={t("common.delete")}
					onConfirm={() => submitAndClose(createDeleteCategoryEdits(content, sheet.category.id))}
					onClose={closeSheet}
				/>
			);
		case "deleteMenu":
			return (
				<ConfirmSheet
					title={t("menu.deleteTitle", { name: isolateText(menuName) })}
					message={t("menu.deleteMessage", { count: content.menuItems.length })}
					confirmLabel={t("common.delete")}
					onConfirm={() => submitAndClose(createDeleteMenuEdits(content))}
					onClose={closeSheet}
				/>
			);
		case "categoryOptions":
			return <CategoryOptionsSheet category={sheet.category} actions={actions} />;
		case "menuOptions":
			return <MenuOptionsSheet actions={actions} />;
		case "reorderCategories":
			return <ReorderCategoriesSheet onClose={closeSheet} />;
		case "rejectedEdit":
			return <RejectedEditSheet documentId={sheet.documentId} onClose={closeSheet} />;
	}
}
