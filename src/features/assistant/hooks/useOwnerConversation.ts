import {
	type AssistantMessage,
	countRemainingAssistantUses,
	PLAN_LIMITS,
	updateActionStatus,
} from "@wijha/domain";
import { useEffect, useState } from "react";
import { useCurrentMinute } from "@/components/page/useCurrentMinute";
import type { RequestErrorReason } from "@/services/requestErrors";
import { useServices } from "@/services/services";
import { useAccountStore, usePlan } from "@/stores/accountStore";
import { flushEdits } from "@/stores/pageStore";
import type { Conversation } from "../conversation";

export function useOwnerConversation(uid: string): Conversation {
	const { assistantRepository, callFunction, crashReporter } = useServices();
	const [messages, setMessages] = useState<AssistantMessage[]>();
	const [loadError, setLoadError] = useState<RequestErrorReason>();
	const totalUses = PLAN_LIMITS[usePlan()].assistantRequests;
	const user = useAccountStore((state) => state.user);
	const now = useCurrentMinute();

	useEffect(
		() => assistantRepository.subscribeToMessages(uid, setMessages, setLoadError),
		[assistantRepository, uid],
	);

	return {
		messages,
		loadError,
		quota: user ? { remainingUses: countRemainingAssistantUses(user, now), totalUses } : undefined,
		async sendRequest(request, timeoutMs) {
			// The server reads the stored page. If an edit stays unsent, a suggestion that conflicts with it is stale.
			await flushEdits();
			return callFunction("askAssistant", request, { timeoutMs });
		},
		setActionStatus(action, status) {
			// The snapshot arrives later than the page edit, and the card must show both in one render.
			setMessages((current) => current && updateActionStatus(current, action, status));
			assistantRepository.setActionStatus(uid, action, status).catch(crashReporter.reportError);
		},
	};
}
