import { useNavigation } from "@react-navigation/native";
import {
	type Block,
	createBlockEdit,
	createLinkBlock,
	createSectionBlock,
	EMPTY_LOCALIZED_TEXT,
	getNextPosition,
	type LinkBlock,
	PLAN_LIMITS,
	type SectionBlock,
} from "@wijha/domain";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Heading from "lucide-react-native/icons/heading";
import Link from "lucide-react-native/icons/link";
import Utensils from "lucide-react-native/icons/utensils";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSubmitEdits } from "@/components/page/useSubmitEdits";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/sheets/Sheet";
import { createId } from "@/lib/createId";
import { usePlan } from "@/stores/accountStore";
import { usePageStore } from "@/stores/pageStore";

interface AddSheetProps {
	/** Receives an empty block that is not on the page yet. */
	onAddBlock(block: LinkBlock | SectionBlock): void;
	onClose(): void;
}

export function AddSheet({ onAddBlock, onClose }: AddSheetProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { checkLimits } = useSubmitEdits();
	const limits = PLAN_LIMITS[usePlan()];
	const blocks = usePageStore(({ content }) => content.blocks);

	function formatUsage(type: Block["type"], limit: number): string | undefined {
		const visibleCount = blocks.filter((block) => block.type === type && !block.hidden).length;
		return visibleCount > 0 && limit < Infinity
			? t("editor.addSheet.usage", { used: Math.min(visibleCount, limit), limit })
			: undefined;
	}

	// The limit is checked before the form opens, so that nobody fills in a block that cannot be added.
	function openBlockSheet(block: LinkBlock | SectionBlock): void {
		if (checkLimits([createBlockEdit(block)])) onAddBlock(block);
		else onClose();
	}

	function handleAddLink(): void {
		const link = createLinkBlock({
			id: createId(),
			position: getNextPosition(blocks),
			linkKind: "website",
			target: null,
		});
		openBlockSheet(link);
	}

	function handleAddSection(): void {
		const section = createSectionBlock({
			id: createId(),
			position: getNextPosition(blocks),
			label: EMPTY_LOCALIZED_TEXT,
		});
		openBlockSheet(section);
	}

	function handleOpenMenu(): void {
		onClose();
		navigation.navigate("Menu");
	}

	function handlePasteLinks(): void {
		onClose();
		navigation.navigate("Import", { kind: "links" });
	}

	return (
		<Sheet title={t("editor.addSheet.title")} onClose={onClose}>
			<RowGroup>
				<Row
					icon={Link}
					title={t("editor.addSheet.link")}
					subtitle={t("editor.addSheet.linkHint")}
					value={formatUsage("link", limits.links)}
					onPress={handleAddLink}
				/>
				<Row
					icon={Heading}
					title={t("editor.addSheet.section")}
					subtitle={t("editor.addSheet.sectionHint")}
					value={formatUsage("section", limits.sections)}
					onPress={handleAddSection}
				/>
				<Row
					icon={Utensils}
					title={t("editor.addSheet.menu")}
					subtitle={t("editor.addSheet.menuHint")}
					onPress={handleOpenMenu}
				/>
				<Row
					icon={ClipboardPaste}
					title={t("editor.addSheet.pasteLinks")}
					subtitle={t("editor.addSheet.pasteLinksHint")}
					onPress={handlePasteLinks}
				/>
			</RowGroup>
		</Sheet>
	);
}
