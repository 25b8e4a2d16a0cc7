import { isEqual } from "es-toolkit";
import {
	type Block,
	createBlockEdit,
	createDeleteEdit,
	createLinkBlock,
	createSectionBlock,
	diffPageContent,
	getNextPosition,
	type PageContent,
	type PageEdit,
	type PositionedDocument,
	renumberDocuments,
} from "../page";
import type { ActionEdits, ActionPayload } from "./actionSchema";

export function getAddLinkEdits(
	content: PageContent,
	payload: ActionPayload<"addLink">,
	actionId: string,
): ActionEdits {
	const link = createLinkBlock({
		...payload,
		id: actionId,
		position: getNextPosition(content.blocks),
	});
	const edits = getAddBlockEdits(content, link);
	const isDuplicate =
		link.target !== null &&
		content.blocks.some(
			(block) =>
				block.type === "link" && block.linkKind === link.linkKind && block.target === link.target,
		);
	return isDuplicate ? { ...edits, applyEdits: [] } : edits;
}

export function getAddSectionEdits(
	content: PageContent,
	{ label }: ActionPayload<"addSection">,
	actionId: string,
): ActionEdits {
	const position = getNextPosition(content.blocks);
	return getAddBlockEdits(content, createSectionBlock({ id: actionId, position, label }));
}

export function getReorderEdits(
	content: PageContent,
	{ previousBlockIds, blockIds }: ActionPayload<"reorder">,
): ActionEdits {
	return {
		applyEdits: createOrderEdits(content, previousBlockIds, blockIds),
		undoEdits: createOrderEdits(content, blockIds, previousBlockIds),
	};
}

export function isEqualExceptPosition(
	left: PositionedDocument | undefined,
	right: PositionedDocument | undefined,
): boolean {
	return isEqual({ ...left, position: 0 }, { ...right, position: 0 });
}

function getAddBlockEdits({ blocks }: PageContent, block: Block): ActionEdits {
	const existingBlock = blocks.find(({ id }) => id === block.id);
	return {
		applyEdits: existingBlock ? [] : [createBlockEdit(block)],
		undoEdits: isEqualExceptPosition(existingBlock, block)
			? [createDeleteEdit("blocks", block.id)]
			: [],
	};
}

/** Reorders the blocks of expectedIds if they are still in that order. Any other block keeps its index. */
function createOrderEdits(
	content: PageContent,
	expectedIds: readonly string[],
	targetIds: readonly string[],
): PageEdit[] {
	const listedBlocks = content.blocks.filter(({ id }) => expectedIds.includes(id));
	const currentIds = listedBlocks.map(({ id }) => id);
	if (!isEqual(currentIds, expectedIds) || isEqual(currentIds, targetIds)) return [];

	const remainingBlocks = listedBlocks.sort(
		(left, right) => targetIds.indexOf(left.id) - targetIds.indexOf(right.id),
	);
	const blocks = content.blocks.flatMap((block) =>
		expectedIds.includes(block.id) ? remainingBlocks.splice(0, 1) : [block],
	);
	return diffPageContent(content, { ...content, blocks: renumberDocuments(blocks) });
}
