import {
	type NavigationProp,
	type RouteProp,
	useNavigation,
	useRoute,
} from "@react-navigation/native";
import { useEffect } from "react";
import type { TabRoutes } from "@/lib/routes";
import { usePageStore } from "@/stores/pageStore";
import type { EditorSheet } from "./editorSheet";

/** Opens the sheet that another screen names in the route's parameters, and then clears them. */
export function useRequestedSheet(openSheet: (sheet: EditorSheet) => void): void {
	const navigation = useNavigation<NavigationProp<TabRoutes, "Editor">>();
	const { sheet, blockId } = useRoute<RouteProp<TabRoutes, "Editor">>().params ?? {};
	useEffect(() => {
		if (sheet === undefined && blockId === undefined) return;
		const block = usePageStore.getState().content.blocks.find(({ id }) => id === blockId);
		if (sheet) openSheet({ type: sheet });
		else if (block && block.type !== "menu") openSheet({ type: "block", block, isNew: false });
		navigation.setParams({ sheet: undefined, blockId: undefined });
	}, [sheet, blockId, navigation, openSheet]);
}
