import { findMenuBlock, formatMenuCsv } from "@wijha/domain";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import FileDown from "lucide-react-native/icons/file-down";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/sheets/Sheet";
import { useServices } from "@/services/services";
import { usePageStore } from "@/stores/pageStore";
import { useMenuName } from "../../hooks/useMenuName";
import type { SheetActions } from "../../hooks/useMenuSheet";

export function MenuOptionsSheet({ actions }: { actions: SheetActions }): ReactNode {
	const { t } = useTranslation();
	const { openSheet, closeSheet, openNewCategory } = actions;
	const { shareFile, showToast } = useServices();
	const content = usePageStore((state) => state.content);
	const handle = usePageStore(({ publication }) => publication.handle);
	const menuName = useMenuName();

	function handleExport(): void {
		closeSheet();
		shareFile({
			fileName: `${handle ?? "wijha"}-menu.csv`,
			mimeType: "text/csv",
			content: formatMenuCsv(content),
			encoding: "utf8",
		}).catch(() => showToast(t("menu.options.exportFailed")));
	}

	return (
		<Sheet title={menuName} onClose={closeSheet}>
			<RowGroup>
				<Row
					icon={Pencil}
					title={t("menu.options.rename")}
					subtitle={t("menu.options.renameHint")}
					onPress={() => openSheet({ type: "renameMenu" })}
				/>
				<Row icon={Plus} title={t("menu.category.add")} onPress={openNewCategory} />
				{content.menuCategories.length > 1 && (
					<Row
						icon={ArrowUpDown}
						title={t("menu.category.reorder")}
						onPress={() => openSheet({ type: "reorderCategories" })}
					/>
				)}
				{content.menuItems.length > 0 && (
					<Row
						icon={FileDown}
						title={t("menu.options.export")}
						subtitle={t("menu.options.exportHint")}
						onPress={handleExport}
					/>
				)}
				{findMenuBlock(content) && (
					<Row
						icon={Trash}
						title={t("menu.options.delete")}
						isDestructive
						onPress={() => openSheet({ type: "deleteMenu" })}
					/>
				)}
			</RowGroup>
		</Sheet>
	);
}
