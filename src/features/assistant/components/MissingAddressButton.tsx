import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFocusedPageContent } from "@/components/page/useFocusedPageContent";
import { Button } from "@/components/ui/Button";
import { getTargetNoun } from "../summarizeAction";

/** Opens the link blockId in the Editor, while it has no target. */
export function MissingAddressButton({ blockId }: { blockId: string }): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const block = useFocusedPageContent().blocks.find(({ id }) => id === blockId);
	if (block?.type !== "link" || block.target !== null) return null;
	return (
		<Button
			size="small"
			variant="secondary"
			label={t(`assistant.card.addAddress.${getTargetNoun(block.linkKind)}`)}
			onPress={() => navigation.navigate("Tabs", { screen: "Editor", params: { blockId } })}
		/>
	);
}
