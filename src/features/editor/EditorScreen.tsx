import { getTextDirection, type LinkBlock, type SectionBlock } from "@wijha/domain";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { EditingLanguageToggle } from "@/components/page/EditingLanguageToggle";
import { PageLoadBoundary } from "@/components/page/PageLoadBoundary";
import { Screen } from "@/components/ui/Screen";
import { SkeletonBlock } from "@/components/ui/Skeleton";
import { useSettingsStore } from "@/stores/settingsStore";
import { DirectionScope, RADII, SIZES } from "@/theme";
import { BLOCK_ROW_HEIGHT, BlockList } from "./blocks/BlockList";
import { EditorHeader } from "./components/EditorHeader";
import { EditorSheets } from "./components/EditorSheets";
import type { EditorSheet } from "./editorSheet";
import { useRequestedSheet } from "./useRequestedSheet";

export function EditorScreen(): ReactNode {
	const direction = useSettingsStore((settings) => getTextDirection(settings.editingLanguage));
	const [sheet, setSheet] = useState<EditorSheet | null>(null);
	const [newBlockId, setNewBlockId] = useState<string | null>(null);
	useRequestedSheet(setSheet);

	function handleAddBlock(block: LinkBlock | SectionBlock): void {
		setNewBlockId(block.id);
		setSheet({ type: "block", block, isNew: true });
	}

	return (
		<Screen>
			<EditorHeader />
			<PageLoadBoundary skeleton={<EditorSkeleton />}>
				<View style={styles.languageToggle}>
					<EditingLanguageToggle />
				</View>
				<DirectionScope direction={direction} style={styles.blocks}>
					<BlockList newBlockId={newBlockId} onOpenSheet={setSheet} />
				</DirectionScope>
				{sheet && (
					<EditorSheets sheet={sheet} onAddBlock={handleAddBlock} onClose={() => setSheet(null)} />
				)}
			</PageLoadBoundary>
		</Screen>
	);
}

function EditorSkeleton(): ReactNode {
	return (
		<>
			<SkeletonBlock height={SIZES.headerButton} borderRadius={RADII.control} />
			<SkeletonBlock height={84} />
			<SkeletonBlock height={BLOCK_ROW_HEIGHT} />
			<SkeletonBlock height={BLOCK_ROW_HEIGHT} />
			<SkeletonBlock height={BLOCK_ROW_HEIGHT} />
			<SkeletonBlock height={BLOCK_ROW_HEIGHT} />
		</>
	);
}

const styles = StyleSheet.create({
	languageToggle: { paddingHorizontal: SIZES.screenMargin, paddingBottom: 8 },
	blocks: { flex: 1 },
});
