import type { MenuCategory } from "@wijha/domain";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/sheets/Sheet";
import { usePageStore } from "@/stores/pageStore";
import { useEditingText } from "../../hooks/useEditingText";
import type { SheetActions } from "../../hooks/useMenuSheet";

export function CategoryOptionsSheet({
	category,
	actions,
}: {
	category: MenuCategory;
	actions: SheetActions;
}): ReactNode {
	const { t } = useTranslation();
	const { openSheet, closeSheet, openNewItem } = actions;
	const getText = useEditingText();
	const canReorder = usePageStore(({ content }) => content.menuCategories.length > 1);
	return (
		<Sheet title={getText(category.name)} onClose={closeSheet}>
			<RowGroup>
				<Row
					icon={Pencil}
					title={t("menu.category.rename")}
					onPress={() => openSheet({ type: "renameCategory", category })}
				/>
				<Row icon={Plus} title={t("menu.item.add")} onPress={() => openNewItem(category.id)} />
				{canReorder && (
					<Row
						icon={ArrowUpDown}
						title={t("menu.category.reorder")}
						onPress={() => openSheet({ type: "reorderCategories" })}
					/>
				)}
				<Row
					icon={Trash}
					title={t("menu.category.delete")}
					isDestructive
					onPress={() => openSheet({ type: "deleteCategory", category })}
				/>
			</RowGroup>
		</Sheet>
	);
}
