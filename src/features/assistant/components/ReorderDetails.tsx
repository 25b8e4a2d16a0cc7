import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { resolveBlockLabel } from "@/components/page/blockStatus";
import { useFocusedPageContent } from "@/components/page/useFocusedPageContent";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Caption } from "./Caption";
import { DetailList } from "./DetailList";
import type { DetailsProps } from "./detailsProps";

/** The rows are not virtualized, and a page can have 500 blocks. */
const INITIAL_ROW_COUNT = 12;

export function ReorderDetails({
	payload: { previousBlockIds, blockIds },
	language,
}: DetailsProps<"reorder">): ReactNode {
	const { t } = useTranslation();
	const { blocks } = useFocusedPageContent();
	const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
	const orderedBlocks = blockIds
		.slice(0, rowCount)
		.flatMap((blockId) => blocks.find(({ id }) => id === blockId) ?? []);
	return (
		<DetailList>
			{orderedBlocks.map((block, index) => {
				const previousIndex = previousBlockIds.indexOf(block.id);
				return (
					<View key={block.id} accessible style={styles.row}>
						<Text variant="figure" color="textSecondary" style={styles.number}>
							{index + 1}
						</Text>
						<Text variant="bodyMedium" style={styles.label}>
							{resolveBlockLabel(block, language).text}
						</Text>
						{previousIndex !== index && (
							<Caption text={t("assistant.card.previousNumber", { number: previousIndex + 1 })} />
						)}
						{previousIndex > index && <Icon icon={ArrowUp} size={16} color="accent" />}
						{previousIndex < index && <Icon icon={ArrowDown} size={16} color="textSecondary" />}
					</View>
				);
			})}
			{blockIds.length > rowCount && (
				<Button
					size="small"
					variant="secondary"
					label={t("assistant.card.reviewAll")}
					onPress={() => setRowCount(blockIds.length)}
				/>
			)}
		</DetailList>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 6 },
	number: { minWidth: 18 },
	label: { flex: 1 },
});
