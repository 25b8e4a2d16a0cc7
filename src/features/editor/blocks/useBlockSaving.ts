import { type Block, createBlockEdit } from "@wijha/domain";
import { isEqual } from "es-toolkit";
import { useSubmitEdits } from "@/components/page/useSubmitEdits";
import { playHaptic } from "@/lib/haptics";
import { usePageStore } from "@/stores/pageStore";

interface BlockSaving<EditedBlock> {
	/** The block as it is on the page now, or initialBlock while it is not on the page. */
	savedBlock: EditedBlock;
	/** Call after each change of the form. */
	autosaveBlock(block: EditedBlock): void;
	/** Call when the valid form is submitted. */
	submitBlock(block: EditedBlock): void;
}

/** An existing block is saved as the user types. A new one reaches the page only when it is submitted. */
export function useBlockSaving<EditedBlock extends Block>(
	initialBlock: EditedBlock,
	isNew: boolean,
	onSubmitted: () => void,
): BlockSaving<EditedBlock> {
	const { submitEdits } = useSubmitEdits();
	const storedBlock = usePageStore(({ content }) =>
		content.blocks.find((block): block is EditedBlock => block.id === initialBlock.id),
	);

	function autosaveBlock(block: EditedBlock): void {
		if (!isNew && !isEqual(block, storedBlock)) submitEdits([createBlockEdit(block)]);
	}

	function submitBlock(block: EditedBlock): void {
		if (isNew && !submitEdits([createBlockEdit(block)])) return;
		playHaptic("success");
		onSubmitted();
	}

	return { savedBlock: storedBlock ?? initialBlock, autosaveBlock, submitBlock };
}
