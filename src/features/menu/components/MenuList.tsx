import { getTextDirection } from "@wijha/domain";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EditingLanguageToggle } from "@/components/page/EditingLanguageToggle";
import { useSubmitEdits } from "@/components/page/useSubmitEdits";
import { Button } from "@/components/ui/Button";
import { SortableList } from "@/components/ui/sortable-list/SortableList";
import { useRowHeight } from "@/components/ui/sortable-list/useRowHeight";
import { useBottomInset } from "@/components/ui/useBottomInset";
import { usePageStore } from "@/stores/pageStore";
import { useSettingsStore } from "@/stores/settingsStore";
import { DirectionScope, SIZES } from "@/theme";
import { useMenuRows } from "../hooks/useMenuRows";
import type { SheetActions } from "../hooks/useMenuSheet";
import { createMoveItemEdits } from "../menuEdits";
import { findDropTarget, type MenuRow } from "../menuRows";
import { AddItemRow } from "./AddItemRow";
import { CategoryRow } from "./CategoryRow";
import { ItemRow } from "./ItemRow";
import { MenuNotices } from "./MenuNotices";
import { MenuTitle } from "./MenuTitle";

export function MenuList({ actions }: { actions: SheetActions }): ReactNode {
	const { t } = useTranslation();
	const { openSheet, openNewItem, openNewCategory } = actions;
	const { submitEdits } = useSubmitEdits();
	const rows = useMenuRows();
	const direction = useSettingsStore((settings) => getTextDirection(settings.editingLanguage));
	const bottomInset = useBottomInset();
	const rowHeights = {
		category: useRowHeight(66, 48),
		item: useRowHeight(62, 47),
		addItem: useRowHeight(52, 24),
	};

	function handleMove(fromIndex: number, toIndex: number): void {
		const row = rows[fromIndex];
		const target = findDropTarget(rows, fromIndex, toIndex);
		if (row?.type !== "item" || !target) return;
		const { content } = usePageStore.getState();
		submitEdits(createMoveItemEdits(content, row.item, target.categoryId, target.itemIndex));
	}

	function renderRow(row: MenuRow, isLifted: boolean): ReactNode {
		return (
			<DirectionScope direction={direction} style={styles.row}>
				{row.type === "category" && <CategoryRow row={row} onOpenSheet={openSheet} />}
				{row.type === "item" && <ItemRow row={row} isLifted={isLifted} onOpenSheet={openSheet} />}
				{row.type === "addItem" && <AddItemRow row={row} onAddItem={openNewItem} />}
			</DirectionScope>
		);
	}

	return (
		<SortableList
			items={rows}
			renderRow={renderRow}
			getRowHeight={(row) => rowHeights[row.type]}
			getRowType={(row) => row.type}
			minIndex={1}
			onMove={handleMove}
			bottomPadding={bottomInset + SIZES.screenMargin}
			header={
				<View style={styles.header}>
					<MenuTitle onOpenOptions={() => openSheet({ type: "menuOptions" })} />
					<EditingLanguageToggle />
					<MenuNotices rows={rows} />
				</View>
			}
			footer={
				<Button
					variant="secondary"
					icon={Plus}
					label={t("menu.category.add")}
					onPress={openNewCategory}
					style={styles.footer}
				/>
			}
		/>
	);
}

const styles = StyleSheet.create({
	header: { gap: 12 },
	row: { flex: 1 },
	footer: { marginTop: 24 },
});
