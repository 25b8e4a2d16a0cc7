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

/** A message that this device sent. It is pending until it has a `refusal` or a `requestError`, or is in the history. */
export interface OutgoingMessage {
	request: AssistantRequest;
	/** The last exchange of the history when the message was sent. */
	previousExchangeId: string | undefined;
	/** Why the server refused `request`. */
	refusal?: AssistantError;
	/** Why no response arrived. */
	requestError?: RequestErrorReason;
}

/** A user's message and the messages that answer it. */
export interface Exchange {
	id: string;
	text: string;
	replies: AssistantMessage[];
	/** Defined while the message is pending and after it has failed. */
	outgoingMessage?: OutgoingMessage;
}

export function hasMessageFailed({ refusal, requestError }: OutgoingMessage): boolean {
	return refusal !== undefined || requestError !== undefined;
}

/** Groups `messages`, and inserts each of outgoingMessages after the exchange that it followed. */
export function groupExchanges(
	messages: readonly AssistantMessage[],
	outgoingMessages: readonly OutgoingMessage[],
): Exchange[] {
	const exchanges: Exchange[] = [];
	for (const message of messages) {
		if (message.role === "user") {
			exchanges.push({ id: message.id, text: message.text, replies: [] });
		} else {
			exchanges.at(-1)?.replies.push(message);
		}
	}
	const listOutgoingAfter = (exchangeId: string | undefined): Exchange[] =>
		outgoingMessages
			.filter(({ previousExchangeId }) => previousExchangeId === exchangeId)
			.map(createOutgoingExchange);
	return [
		...listOutgoingAfter(undefined),
		...exchanges.flatMap((exchange) => [exchange, ...listOutgoingAfter(exchange.id)]),
	];
}

function createOutgoingExchange(outgoingMessage: OutgoingMessage): Exchange {
	const { messageId, text } = outgoingMessage.request;
	return { id: messageId, text, replies: [], outgoingMessage };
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
