import { useNavigation } from "@react-navigation/native";
import { type Block, createBlockEdit, moveDocument } from "@wijha/domain";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCurrentMinute } from "@/components/page/useCurrentMinute";
import { useSubmitEdits } from "@/components/page/useSubmitEdits";
import { Button } from "@/components/ui/Button";
import { SortableList, type SortableListRef } from "@/components/ui/sortable-list/SortableList";
import { useRowHeight } from "@/components/ui/sortable-list/useRowHeight";
import { usePageStore } from "@/stores/pageStore";
import { createThemedStyles, RADII, SIZES } from "@/theme";
import { EditorNotices } from "../components/EditorNotices";
import { PageExtras } from "../components/PageExtras";
import type { EditorSheet } from "../editorSheet";
import { ProfileCard } from "../profile/ProfileCard";
import { BlockRow } from "./BlockRow";
import { EmptyBlocks } from "./EmptyBlocks";
import { usePlanHiddenIds } from "./usePlanHiddenIds";

export const BLOCK_ROW_HEIGHT = 66;
const SECTION_ROW_HEIGHT = 50;
/** A label and a caption in Arabic, the taller script. */
const ROW_TEXT_HEIGHT = 47;
const ADD_BUTTON_MARGIN = 16;

interface BlockListProps {
	onOpenSheet(sheet: EditorSheet): void;
	/** The list scrolls to this block once it is on the page. */
	newBlockId: string | null;
}

/** The page from top to bottom: its profile, blocks and extras. */
export function BlockList({ onOpenSheet, newBlockId }: BlockListProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const navigation = useNavigation();
	const { submitEdits } = useSubmitEdits();
	const now = useCurrentMinute();
	const blocks = usePageStore(({ content }) => content.blocks);
	const hiddenLinkIds = usePlanHiddenIds("links");
	const hiddenSectionIds = usePlanHiddenIds("sections");
	const blockRowHeight = useRowHeight(BLOCK_ROW_HEIGHT, ROW_TEXT_HEIGHT);
	const sectionRowHeight = useRowHeight(SECTION_ROW_HEIGHT, ROW_TEXT_HEIGHT);

	const listRef = useRef<SortableListRef>(null);
	const newBlockIndex = blocks.findIndex(({ id }) => id === newBlockId);
	const isNewBlockOnPage = newBlockIndex !== -1;
	const scrollToNewBlock = useEffectEvent(() => listRef.current?.scrollToRow(newBlockIndex));
	useEffect(() => {
		if (isNewBlockOnPage) scrollToNewBlock();
	}, [isNewBlockOnPage]);

	// Both handlers read the store when called: depending on its state would re-render every row after each edit.
	function handlePress(block: Block): void {
		if (usePageStore.getState().rejectedDocumentIds.has(block.id))
			onOpenSheet({ type: "rejectedEdit", documentId: block.id });
		else if (block.type === "menu") navigation.navigate("Menu");
		else onOpenSheet({ type: "block", block, isNew: false });
	}

	function handleMove(fromIndex: number, toIndex: number): void {
		const currentBlocks = usePageStore.getState().content.blocks;
		const block = currentBlocks[fromIndex];
		if (block) submitEdits(moveDocument(currentBlocks, block, toIndex).map(createBlockEdit));
	}

	function renderRow(block: Block): ReactNode {
		const isHiddenByPlan = hiddenLinkIds.includes(block.id) || hiddenSectionIds.includes(block.id);
		return (
			<BlockRow block={block} isHiddenByPlan={isHiddenByPlan} now={now} onPress={handlePress} />
		);
	}

	const addButtonProps = {
		icon: Plus,
		label: t("editor.add"),
		onPress: () => onOpenSheet({ type: "add" }),
	};
	return (
		<>
			<SortableList
				ref={listRef}
				items={blocks}
				renderRow={renderRow}
				getRowHeight={(block) => (block.type === "section" ? sectionRowHeight : blockRowHeight)}
				getRowType={(block) => block.type}
				rowGap={9}
				onMove={handleMove}
				header={
					<View style={styles.header}>
						<ProfileCard onOpenSheet={onOpenSheet} />
						<EditorNotices onOpenSheet={onOpenSheet} />
					</View>
				}
				emptyState={
					<EmptyBlocks>
						<Button {...addButtonProps} />
					</EmptyBlocks>
				}
				footer={<PageExtras onEditHours={() => onOpenSheet({ type: "hours" })} />}
				bottomPadding={SIZES.button + 2 * ADD_BUTTON_MARGIN}
			/>
			{blocks.length > 0 && <Button {...addButtonProps} style={styles.addButton} />}
		</>
	);
}

const useStyles = createThemedStyles(({ shadows }) => ({
	header: { gap: 12, paddingTop: 4, paddingBottom: 14 },
	addButton: {
		position: "absolute",
		end: SIZES.screenMargin,
		bottom: ADD_BUTTON_MARGIN,
		paddingHorizontal: 24,
		borderRadius: RADII.full,
		boxShadow: shadows.high,
	},
}));
