import {
	type Block,
	getScheduleStatus,
	hasLocalizedText,
	type Language,
	type ResolvedText,
	resolveLinkLabel,
	resolveLocalizedText,
	type ScheduleStatus,
} from "@wijha/domain";

export type BlockStatus =
	| { type: "normal" | "rejected" | "hidden" | "hiddenByPlan" | "needsAddress" | "missingLabel" }
	| { type: ScheduleStatus; boundaryMs: number };

interface BlockContext {
	language: Language;
	now: Date;
	isRejected: boolean;
	isHiddenByPlan: boolean;
}

const UNPUBLISHED_STATUS_TYPES: readonly BlockStatus["type"][] = [
	"hidden",
	"hiddenByPlan",
	"needsAddress",
	"upcoming",
	"ended",
];

/** Returns the most important fact about `block`, because its row has one line for it. */
export function getBlockStatus(
	block: Block,
	{ language, now, isRejected, isHiddenByPlan }: BlockContext,
): BlockStatus {
	if (isRejected) return { type: "rejected" };
	if (block.hidden) return { type: "hidden" };
	if (isHiddenByPlan) return { type: "hiddenByPlan" };
	if (block.type === "link") {
		if (block.target === null) return { type: "needsAddress" };
		const scheduleStatus = getScheduleStatus(block, now);
		const boundaryMs = scheduleStatus === "upcoming" ? block.startsAtMs : block.endsAtMs;
		if (boundaryMs !== null) return { type: scheduleStatus, boundaryMs };
	}
	return {
		type: hasLocalizedText(block.label) && block.label[language] === "" ? "missingLabel" : "normal",
	};
}

/** Whether a block with `status` is absent from the public page. */
export function isUnpublishedStatus(status: BlockStatus): boolean {
	return UNPUBLISHED_STATUS_TYPES.includes(status.type);
}

export function resolveBlockLabel(block: Block, language: Language): ResolvedText {
	return block.type === "link"
		? resolveLinkLabel(block, language)
		: resolveLocalizedText(block.label, language);
}
