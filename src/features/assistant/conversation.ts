import {
	type ActionReference,
	type ActionStatus,
	type AssistantError,
	type AssistantMessage,
	type AssistantRequest,
	filterApplicableTranslations,
	findMissingTexts,
	type PageContent,
	type Result,
} from "@wijha/domain";
import type { RequestErrorReason } from "@/services/requestErrors";

/** An owner's conversation is in Firestore, and a guest's is on the device. */
export interface Conversation {
	/** Undefined until the history has loaded. */
	messages: AssistantMessage[] | undefined;
	loadError: RequestErrorReason | undefined;
	quota: { remainingUses: number; totalUses: number } | undefined;
	/** After a success, the message and its reply appear in `messages`. */
	sendRequest(
		request: AssistantRequest,
		timeoutMs: number,
	): Promise<Result<unknown, AssistantError>>;
	setActionStatus(action: ActionReference, status: ActionStatus | null): void;
}

export type Prompt = Pick<AssistantRequest, "text" | "intent">;

export interface PromptProps {
	onSubmitPrompt(prompt: Prompt): void;
}

/** A user's message and the messages that answer it. */
export interface Exchange {
	id: string;
	text: string;
	/** Empty while the request is pending and after it has failed. */
	replies: AssistantMessage[];
}

/** Groups `messages`, and appends outgoingRequest until it is among them. */
export function groupExchanges(
	messages: readonly AssistantMessage[],
	outgoingRequest: AssistantRequest | undefined,
): Exchange[] {
	const exchanges: Exchange[] = [];
	for (const message of messages) {
		if (message.role === "user") {
			exchanges.push({ id: message.id, text: message.text, replies: [] });
		} else {
			exchanges.at(-1)?.replies.push(message);
		}
	}
	if (outgoingRequest && !exchanges.some(({ id }) => id === outgoingRequest.messageId)) {
		exchanges.push({ id: outgoingRequest.messageId, text: outgoingRequest.text, replies: [] });
	}
	return exchanges;
}

/** Whether the pending cards of `exchange` already fill every empty slot, so that asking again would waste a use. */
export function hasPendingTranslation(
	exchange: Exchange | undefined,
	content: PageContent,
): boolean {
	const translations = (exchange?.replies ?? [])
		.flatMap(({ actions, actionStatuses }) =>
			actions.filter((_action, index) => !actionStatuses[index]),
		)
		.flatMap(({ type, payload }) => (type === "translateMissingText" ? payload.translations : []));
	const applicableCount = filterApplicableTranslations(content, translations).length;
	return applicableCount > 0 && applicableCount === findMissingTexts(content).length;
}
