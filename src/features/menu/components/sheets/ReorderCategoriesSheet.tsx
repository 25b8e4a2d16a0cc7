import { createMenuCategoryEdit, type MenuCategory, moveDocument } from "@wijha/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { SheetFrame } from "@/components/ui/sheets/SheetFrame";
import { SheetHeader } from "@/components/ui/sheets/SheetHeader";
import { DragHandle } from "@/components/ui/sortable-list/DragHandle";
import { SortableList } from "@/components/ui/sortable-list/SortableList";
import { useRowHeight } from "@/components/ui/sortable-list/useRowHeight";
import { Text } from "@/components/ui/Text";
import { useBottomInset } from "@/components/ui/useBottomInset";
import { dispatchEdits, usePageStore } from "@/stores/pageStore";
import { SIZES } from "@/theme";
import { useEditingText } from "../../hooks/useEditingText";
import { listCategoryItems } from "../../menuEdits";

export function ReorderCategoriesSheet({ onClose }: { onClose(): void }): ReactNode {
	const { t } = useTranslation();
	const categories = usePageStore(({ content }) => content.menuCategories);
	const rowHeight = useRowHeight(58, 26);
	const bottomInset = useBottomInset();

	// There is no limit check: the order is how an owner beyond the plan chooses what visitors see.
	function handleMove(fromIndex: number, toIndex: number): void {
		const category = categories[fromIndex];
		if (category)
			dispatchEdits(moveDocument(categories, category, toIndex).map(createMenuCategoryEdit));
	}

	return (
		<SheetFrame height="full" onClose={onClose}>
			<SheetHeader title={t("menu.category.reorder")} onClose={onClose} />
			<SortableList
				items={categories}
				renderRow={(category) => <SortableCategory category={category} />}
				getRowHeight={() => rowHeight}
				rowGap={10}
				onMove={handleMove}
				bottomPadding={bottomInset + SIZES.screenMargin}
			/>
		</SheetFrame>
	);
}

function SortableCategory({ category }: { category: MenuCategory }): ReactNode {
	const { t } = useTranslation();
	const getText = useEditingText();
	const itemCount = usePageStore(({ content }) => listCategoryItems(content, category.id).length);
	return (
		<Card style={styles.row}>
			<DragHandle rowName={getText(category.name)} />
			<View style={styles.texts}>
				<Text variant="row" numberOfLines={1} style={styles.name}>
					{getText(category.name)}
				</Text>
				<Text variant="caption" color="textSecondary">
					{t("editor.row.itemCount", { count: itemCount })}
				</Text>
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	row: { flex: 1, flexDirection: "row", padding: 0 },
	texts: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		gap: 10,
		paddingEnd: 16,
	},
	name: { flexShrink: 1 },
});
