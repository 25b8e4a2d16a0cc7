import {
	type NavigationProp,
	type RouteProp,
	useNavigation,
	useRoute,
} from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import type { TabRoutes } from "@/lib/routes";
import type { Prompt } from "../conversation";

/** Submits the request with which another screen opened this tab, once, as soon as isReady is true. */
export function useRoutePrompt(isReady: boolean, submitPrompt: (prompt: Prompt) => void): void {
	const { t } = useTranslation();
	const navigation = useNavigation<NavigationProp<TabRoutes, "Assistant">>();
	const request = useRoute<RouteProp<TabRoutes, "Assistant">>().params?.request;

	const handleRequest = useEffectEvent((intent: NonNullable<typeof request>): void => {
		navigation.setParams({ request: undefined });
		submitPrompt({ intent, text: t(`assistant.shortcuts.${intent}`) });
	});
	useEffect(() => {
		if (request && isReady) handleRequest(request);
	}, [request, isReady]);
}
