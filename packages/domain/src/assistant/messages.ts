import { omit, sumBy } from "es-toolkit";
import * as z from "zod";
import { type AssistantAction, assistantActionSchema } from "./actionSchema";

export const MAX_ASSISTANT_MESSAGE_LENGTH = 2000;
export const MAX_HISTORY_MESSAGE_COUNT = 8;
/** The total text length of the history that one request carries. */
const MAX_HISTORY_LENGTH = 6000;

const roleSchema = z.enum(["user", "assistant"]);
const actionStatusSchema = z.enum(["applied", "dismissed"]);
export type ActionStatus = z.infer<typeof actionStatusSchema>;

export const assistantMessageSchema = z.object({
	id: z.string(),
	role: roleSchema,
	text: z.string(),
	actions: z.array(assistantActionSchema),
	/** By action index. An action without an entry is pending. */
	actionStatuses: z.record(z.string(), actionStatusSchema),
});
export type AssistantMessage = z.infer<typeof assistantMessageSchema>;

export interface ActionReference {
	messageId: string;
	actionIndex: number;
}

export type HistoryEntry = Pick<AssistantMessage, "role" | "text">;

export const chatHistorySchema = z
	.array(z.strictObject({ role: roleSchema, text: z.string() }))
	.max(MAX_HISTORY_MESSAGE_COUNT)
	.refine((history) => !isHistoryTooLong(history), {
		error: `Expected at most ${MAX_HISTORY_LENGTH} UTF-16 code units in total`,
	});

/** Returns the latest messages that fit the history limits. None is cut, because a partial phone number would not be masked. */
export function createChatHistory(messages: readonly AssistantMessage[]): HistoryEntry[] {
	const history = messages.slice(-MAX_HISTORY_MESSAGE_COUNT).map(createHistoryEntry);
	while (isHistoryTooLong(history)) history.shift();
	return history;
}

/** A null `status` makes the action pending again. */
export function updateActionStatus(
	messages: readonly AssistantMessage[],
	{ messageId, actionIndex }: ActionReference,
	status: ActionStatus | null,
): AssistantMessage[] {
	return messages.map((message) => {
		if (message.id !== messageId) return message;
		const actionStatuses = status
			? { ...message.actionStatuses, [actionIndex]: status }
			: omit(message.actionStatuses, [String(actionIndex)]);
		return { ...message, actionStatuses };
	});
}

function isHistoryTooLong(history: readonly HistoryEntry[]): boolean {
	return sumBy(history, ({ text }) => text.length) > MAX_HISTORY_LENGTH;
}

/** Adds a line per action, so that a follow-up such as "make it shorter" has its subject. */
function createHistoryEntry({
	role,
	text,
	actions,
	actionStatuses,
}: AssistantMessage): HistoryEntry {
	const actionLines = actions.map((action, index) =>
		[`(${action.type}, ${actionStatuses[index] ?? "pending"})`, ...listSuggestedTexts(action)].join(
			" ",
		),
	);
	return { role, text: [text, ...actionLines].join("\n") };
}

function listSuggestedTexts({ payload }: AssistantAction): string[] {
	if ("bio" in payload) return [payload.bio.en, payload.bio.ar];
	if ("label" in payload) return [payload.label.en, payload.label.ar];
	return [];
}
