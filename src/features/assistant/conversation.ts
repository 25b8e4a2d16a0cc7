import type {
	ActionReference,
	ActionStatus,
	AssistantError,
	AssistantMessage,
	AssistantRequest,
	Result,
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
