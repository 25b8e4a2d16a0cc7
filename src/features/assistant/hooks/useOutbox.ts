import { useMutation } from "@tanstack/react-query";
import {
	type AssistantRequest,
	findMissingTexts,
	MAX_ASSISTANT_REQUEST_SECONDS,
} from "@wijha/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { createId } from "@/lib/createId";
import { playHaptic } from "@/lib/haptics";
import { getRequestErrorReason, REQUEST_TIMEOUT_MS } from "@/services/requestErrors";
import { usePageStore } from "@/stores/pageStore";
import { useSettingsStore } from "@/stores/settingsStore";
import {
	type Conversation,
	hasMessageFailed,
	type OutgoingMessage,
	type Prompt,
} from "../conversation";

const DEFAULT_TIMEOUT_MS = 100_000;
/** Above this count, a translation can need several rounds of model calls. */
const LARGE_TRANSLATION_TEXT_COUNT = 50;

interface Outbox {
	/** The pending message, and every failed one until it is retried or removed. */
	outgoingMessages: OutgoingMessage[];
	isSending: boolean;
	sendPrompt(prompt: Prompt): void;
	/** The server counts a repeated messageId once. */
	retryRequest(request: AssistantRequest): void;
	removeRequest(request: AssistantRequest): void;
}

export function useOutbox(
	{ messages = [], sendRequest }: Conversation,
	onQuotaExceeded: () => void,
): Outbox {
	const { t } = useTranslation();
	const appLanguage = useSettingsStore((settings) => settings.appLanguage);
	const [sentMessages, setSentMessages] = useState<OutgoingMessage[]>([]);

	function removeRequest(request: AssistantRequest): void {
		setSentMessages((current) => current.filter((message) => message.request !== request));
	}

	function recordFailure(
		request: AssistantRequest,
		failure: Pick<OutgoingMessage, "refusal" | "requestError">,
	): void {
		setSentMessages((current) =>
			current.map((message) =>
				message.request === request ? { ...message, ...failure } : message,
			),
		);
	}

	const { mutate } = useMutation({
		mutationFn: (request: AssistantRequest) => sendRequest(request, getTimeoutMs()),
		onSuccess: (result, request) => {
			playHaptic(result.ok ? "success" : "error");
			if (result.ok) {
				AccessibilityInfo.announceForAccessibility(t("assistant.replied"));
				// This failure is shown only when the history has still not delivered the reply.
				setTimeout(() => recordFailure(request, { requestError: "timeout" }), REQUEST_TIMEOUT_MS);
			} else {
				recordFailure(request, { refusal: result.error });
				if (result.error === "quotaExceeded") onQuotaExceeded();
			}
		},
		onError: (error, request) =>
			recordFailure(request, { requestError: getRequestErrorReason(error) }),
	});

	function startRequest(request: AssistantRequest): void {
		const previousExchangeId = messages.filter(({ role }) => role === "user").at(-1)?.id;
		removeRequest(request);
		setSentMessages((current) => [...current, { request, previousExchangeId }]);
		mutate(request);
	}

	// An owner's reply arrives through Firestore, even when the function's response is lost.
	const outgoingMessages = sentMessages.filter(
		({ request }) => !messages.some(({ id }) => id === request.messageId),
	);
	// The history holds only the latest messages, so a delivered one is dropped here before it leaves that range.
	if (outgoingMessages.length < sentMessages.length) setSentMessages(outgoingMessages);

	return {
		outgoingMessages,
		isSending: !outgoingMessages.every(hasMessageFailed),
		sendPrompt: (prompt) => startRequest({ ...prompt, appLanguage, messageId: createId() }),
		retryRequest: startRequest,
		removeRequest,
	};
}

function getTimeoutMs(): number {
	const missingTextCount = findMissingTexts(usePageStore.getState().content).length;
	return missingTextCount > LARGE_TRANSLATION_TEXT_COUNT
		? MAX_ASSISTANT_REQUEST_SECONDS * 1000
		: DEFAULT_TIMEOUT_MS;
}
