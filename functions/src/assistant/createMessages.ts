import type { AssistantAction, AssistantMessage, AssistantRequest } from "@wijha/domain";
import { chunkByBytes } from "./chunkByBytes";

/** Keeps a message well below Firestore's limit of 1 MiB per document. */
const MAX_ACTION_BYTES_PER_MESSAGE = 800_000;

/** Creates the user's message and the reply. A reply that is too large for one document continues in further messages. */
export function createMessages(
	{ messageId, text }: AssistantRequest,
	replyText: string,
	actions: readonly AssistantAction[],
): AssistantMessage[] {
	const actionGroups =
		actions.length > 0
			? chunkByBytes(actions.flatMap(splitAction), MAX_ACTION_BYTES_PER_MESSAGE)
			: [[]];
	return [
		{ id: messageId, role: "user", text, actions: [], actionStatuses: {} },
		...actionGroups.map(
			(groupActions, index): AssistantMessage => ({
				id: `${messageId}-reply${index}`,
				role: "assistant",
				text: index === 0 ? replyText : "",
				actions: groupActions,
				actionStatuses: {},
			}),
		),
	];
}

function splitAction(action: AssistantAction): AssistantAction[] {
	if (action.type !== "translateMissingText") return [action];
	const chunks = chunkByBytes(action.payload.translations, MAX_ACTION_BYTES_PER_MESSAGE);
	return chunks.map((translations, index) => ({
		type: action.type,
		payload: {
			translations,
			untranslatedCount: index === chunks.length - 1 ? action.payload.untranslatedCount : 0,
		},
	}));
}
