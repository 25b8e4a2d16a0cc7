import { useMutation } from "@tanstack/react-query";
import {
	type AssistantError,
	type AssistantRequest,
	findMissingTexts,
	MAX_ASSISTANT_REQUEST_SECONDS,
} from "@wijha/domain";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { createId } from "@/lib/createId";
import { playHaptic } from "@/lib/haptics";
import { getRequestErrorReason, type RequestErrorReason } from "@/services/requestErrors";
import { usePageStore } from "@/stores/pageStore";
import { useSettingsStore } from "@/stores/settingsStore";
import type { Conversation, Prompt } from "../conversation";

const DEFAULT_TIMEOUT_MS = 100_000;
/** Above this count, a translation can need several rounds of model calls. */
const LARGE_TRANSLATION_TEXT_COUNT = 50;

/** The latest message that this device sent. */
export interface OutgoingMessage {
	request: AssistantRequest | undefined;
	isPending: boolean;
	/** Why the server refused `request`. */
	refusal: AssistantError | undefined;
	/** Why no response arrived. */
	requestError: RequestErrorReason | undefined;
	sendPrompt(prompt: Prompt): void;
	retryRequest(): void;
	discardRequest(): void;
}

export function useOutgoingMessage(
	{ messages, sendRequest }: Conversation,
	onQuotaExceeded: () => void,
): OutgoingMessage {
	const { t } = useTranslation();
	const appLanguage = useSettingsStore((settings) => settings.appLanguage);
	const {
		variables: request,
		data: result,
		error,
		isPending,
		mutate,
		reset,
	} = useMutation({
		mutationFn: (newRequest: AssistantRequest) => sendRequest(newRequest, getTimeoutMs()),
		onSuccess: (newResult) => {
			playHaptic(newResult.ok ? "success" : "error");
			if (newResult.ok) AccessibilityInfo.announceForAccessibility(t("assistant.replied"));
			else if (newResult.error === "quotaExceeded") onQuotaExceeded();
		},
	});
	// An owner's reply arrives through Firestore, even when the function's response is lost.
	const isAnswered = messages?.some(({ id }) => id === request?.messageId);
	return {
		request,
		isPending: isPending && !isAnswered,
		refusal: result?.ok === false ? result.error : undefined,
		requestError: error ? getRequestErrorReason(error) : undefined,
		sendPrompt: (prompt) => mutate({ ...prompt, appLanguage, messageId: createId() }),
		retryRequest: () => request && mutate(request),
		discardRequest: reset,
	};
}

function getTimeoutMs(): number {
	const missingTextCount = findMissingTexts(usePageStore.getState().content).length;
	return missingTextCount > LARGE_TRANSLATION_TEXT_COUNT
		? MAX_ASSISTANT_REQUEST_SECONDS * 1000
		: DEFAULT_TIMEOUT_MS;
}
