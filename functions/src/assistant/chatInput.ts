import {
	type AssistantRequest,
	type Block,
	findMissingTexts,
	type HistoryEntry,
	type Language,
	type LinkKind,
	type LocalizedText,
	type PageContent,
	type PageFields,
} from "@wijha/domain";
import { pick } from "es-toolkit";

const MAX_BLOCK_COUNT = 50;
const MAX_CATEGORY_COUNT = 20;
const MAX_ITEM_COUNT = 30;

/** Everything that a reply is based on. */
export interface ChatContext {
	request: AssistantRequest;
	history: HistoryEntry[];
	content: PageContent;
}

interface BlockSummary extends Pick<Block, "type" | "label" | "hidden"> {
	index: number;
	linkKind?: LinkKind;
	host?: string;
}

export interface PageSummary
	extends Pick<PageFields, "displayName" | "bio" | "themeId" | "countryCode"> {
	blocks: BlockSummary[];
	menu: { itemCount: number; categoryNames: LocalizedText[]; firstItemNames: LocalizedText[] };
	missingTextCount: number;
}

export interface ChatInput {
	appLanguage: Language;
	page: PageSummary;
	history: HistoryEntry[];
	message: string;
}

/** Builds the input of CHAT_TASK. Its size is bounded, however large the page is. */
export function createChatInput({ request, history, content }: ChatContext): ChatInput {
	const { page, blocks, menuCategories, menuItems } = content;
	return {
		appLanguage: request.appLanguage,
		page: {
			...pick(page, ["displayName", "bio", "themeId", "countryCode"]),
			blocks: blocks.slice(0, MAX_BLOCK_COUNT).map(summarizeBlock),
			menu: {
				itemCount: menuItems.length,
				categoryNames: menuCategories.slice(0, MAX_CATEGORY_COUNT).map(({ name }) => name),
				firstItemNames: menuItems.slice(0, MAX_ITEM_COUNT).map(({ name }) => name),
			},
			missingTextCount: findMissingTexts(content).length,
		},
		history,
		message: request.text,
	};
}

/** Of a link's target only the host name is included, since a path or query can hold an encoded contact detail. */
function summarizeBlock(block: Block, index: number): BlockSummary {
	const summary = { index, ...pick(block, ["type", "label", "hidden"]) };
	if (block.type !== "link") return summary;
	return { ...summary, linkKind: block.linkKind, host: URL.parse(block.target ?? "")?.hostname };
}
