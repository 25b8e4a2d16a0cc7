import { resolveLinkLabel, resolveLocalizedText } from "@wijha/domain";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useFocusedPageContent } from "../hooks/useFocusedPageContent";
import { Caption } from "./Caption";
import { DetailList } from "./DetailList";
import type { DetailsProps } from "./detailsProps";

export function ReorderDetails({
	payload: { previousBlockIds, blockIds },
	language,
}: DetailsProps<"reorder">): ReactNode {
	const { t } = useTranslation();
	const { blocks } = useFocusedPageContent();
	const orderedBlocks = blockIds.flatMap(
		(blockId) => blocks.find(({ id }) => id === blockId) ?? [],
	);
	return (
		<DetailList>
			{orderedBlocks.map((block, index) => {
				const previousIndex = previousBlockIds.indexOf(block.id);
				const label =
					block.type === "link"
						? resolveLinkLabel(block, language)
						: resolveLocalizedText(block.label, language);
				return (
					<View key={block.id} accessible style={styles.row}>
						<Text variant="figure" color="textSecondary" style={styles.number}>
							{index + 1}
						</Text>
						<Text variant="bodyMedium" style={styles.label}>
							{label.text}
						</Text>
						{previousIndex !== index && (
							<Caption text={t("assistant.card.previousNumber", { number: previousIndex + 1 })} />
						)}
						{previousIndex > index && <Icon icon={ArrowUp} size={16} color="accent" />}
						{previousIndex < index && <Icon icon={ArrowDown} size={16} color="textSecondary" />}
					</View>
				);
			})}
		</DetailList>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 6 },
	number: { minWidth: 18 },
	label: { flex: 1 },
});
