import AsyncStorage from "@react-native-async-storage/async-storage";
import {
	createChatHistory,
	GUEST_ASSISTANT_USES,
	limitGuestContent,
	updateActionStatus,
} from "@wijha/domain";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/services/services";
import {
	type GuestConversation,
	readGuestConversation,
	writeGuestConversation,
} from "@/stores/guestConversation";
import { usePageStore } from "@/stores/pageStore";
import { getInstallationId } from "@/stores/settingsStore";
import type { Conversation } from "../conversation";

export function useGuestConversation(): Conversation {
	const { t } = useTranslation();
	const { callFunction, crashReporter, showToast } = useServices();
	const [conversation, setConversation] = useState<GuestConversation>();
	const [hasLoadFailed, setHasLoadFailed] = useState(false);

	useEffect(() => {
		readGuestConversation({ storage: AsyncStorage, crashReporter }).then(setConversation, () =>
			setHasLoadFailed(true),
		);
	}, [crashReporter]);

	const handleWriteError = useEffectEvent((): void =>
		showToast(t("page.syncStatus.storageFailed")),
	);
	useEffect(() => {
		if (!conversation) return;
		writeGuestConversation({ storage: AsyncStorage, crashReporter }, conversation).catch(
			handleWriteError,
		);
	}, [conversation, crashReporter]);

	function updateConversation(
		getChanges: (current: GuestConversation) => Partial<GuestConversation>,
	): void {
		setConversation((current) => current && { ...current, ...getChanges(current) });
	}

	return {
		messages: conversation?.messages,
		loadError: hasLoadFailed ? "unknown" : undefined,
		quota: conversation && {
			remainingUses: conversation.remainingUses,
			totalUses: GUEST_ASSISTANT_USES,
		},
		async sendRequest(request, timeoutMs) {
			const guestRequest = {
				...request,
				installationId: getInstallationId(),
				history: createChatHistory(conversation?.messages ?? []),
				content: limitGuestContent(usePageStore.getState().content),
			};
			const result = await callFunction("askAssistantAsGuest", guestRequest, { timeoutMs });
			if (result.ok) {
				const { messages, remainingUses } = result.value;
				updateConversation((current) => ({
					messages: [...current.messages, ...messages],
					remainingUses,
				}));
			} else if (result.error === "quotaExceeded") {
				updateConversation(() => ({ remainingUses: 0 }));
			}
			return result;
		},
		setActionStatus: (action, status) =>
			updateConversation(({ messages }) => ({
				messages: updateActionStatus(messages, action, status),
			})),
	};
}
