import { useIsFocused } from "@react-navigation/native";
import type { PageContent } from "@wijha/domain";
import { noop } from "es-toolkit";
import { useSyncExternalStore } from "react";
import { usePageStore } from "@/stores/pageStore";

/** Follows the page only while the screen is focused, so an edit does not re-render the hidden tabs. */
export function useFocusedPageContent(): PageContent {
	const isFocused = useIsFocused();
	return useSyncExternalStore(
		(handleChange) => (isFocused ? usePageStore.subscribe(handleChange) : noop),
		() => usePageStore.getState().content,
	);
}
