import * as z from "zod";
import {
	type AssistantMessage,
	chatHistorySchema,
	MAX_ASSISTANT_MESSAGE_LENGTH,
} from "../assistant";
import { type PageContent, pageContentSchema } from "../page";
import type { Result } from "../result";
import { cleanInput, createTextSchema, languageSchema } from "../text";
import type { CallableDefinition } from "./callableDefinition";

/** The longest that a request can run, which the translation of a large menu needs. */
export const MAX_ASSISTANT_REQUEST_SECONDS = 300;

/** Per collection. Far above the Free limits, which do not count hidden documents. */
const MAX_GUEST_DOCUMENT_COUNT = 50;
const guestDocumentsSchema = z.array(z.unknown()).max(MAX_GUEST_DOCUMENT_COUNT);

export const askAssistantRequestSchema = z.strictObject({
	/** A retry repeats the id, so a stored message is not answered or counted again. */
	messageId: z.uuid(),
	text: createTextSchema(MAX_ASSISTANT_MESSAGE_LENGTH).refine((text) => cleanInput(text) !== ""),
	/** "translateMissingText" starts that action without asking the model what `text` means. */
	intent: z.enum(["chat", "translateMissingText"]),
	appLanguage: languageSchema,
});

export const askAssistantAsGuestRequestSchema = askAssistantRequestSchema.extend({
	installationId: z.uuid(),
	history: chatHistorySchema,
	// Each length is checked before any element is parsed.
	content: pageContentSchema.extend({
		blocks: guestDocumentsSchema.pipe(pageContentSchema.shape.blocks),
		menuCategories: guestDocumentsSchema.pipe(pageContentSchema.shape.menuCategories),
		menuItems: guestDocumentsSchema.pipe(pageContentSchema.shape.menuItems),
	}),
});

export type AssistantRequest = z.infer<typeof askAssistantRequestSchema>;

export type ModelError = "invalidReply" | "modelBusy" | "modelTimeout" | "modelUnavailable";
export type AssistantError =
	ModelError | "nothingToTranslate" | "quotaExceeded" | "guestCapacityReached";

export interface AssistantCallables {
	/** Stores the message and its reply in `assistantMessages`, from where the app reads them. */
	askAssistant: CallableDefinition<typeof askAssistantRequestSchema, Result<null, AssistantError>>;
	/** Returns the message and its reply, and stores neither. */
	askAssistantAsGuest: CallableDefinition<
		typeof askAssistantAsGuestRequestSchema,
		Result<{ messages: AssistantMessage[]; remainingUses: number }, AssistantError>
	>;
}

/** Returns the part of a guest's draft that askAssistantAsGuest accepts. */
export function limitGuestContent(content: PageContent): PageContent {
	return {
		page: content.page,
		blocks: content.blocks.slice(0, MAX_GUEST_DOCUMENT_COUNT),
		menuCategories: content.menuCategories.slice(0, MAX_GUEST_DOCUMENT_COUNT),
		menuItems: content.menuItems.slice(0, MAX_GUEST_DOCUMENT_COUNT),
	};
}
