import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useEditingText } from "../hooks/useEditingText";
import type { AddItemRowData } from "../menuRows";
import { CardSegment } from "./CardSegment";

export function AddItemRow({
	row,
	onAddItem,
}: {
	row: AddItemRowData;
	onAddItem(categoryId: string): void;
}): ReactNode {
	const { t } = useTranslation();
	const getText = useEditingText();
	return (
		<CardSegment isFirst={row.startsCard} isLast>
			<Touchable
				aria-label={t("menu.item.addTo", { name: getText(row.category.name) })}
				onPress={() => onAddItem(row.category.id)}
				style={styles.content}
			>
				<Icon icon={Plus} size={18} color="accent" />
				<Text variant="bodyMedium" color="accent" numberOfLines={1}>
					{t("menu.item.add")}
				</Text>
			</Touchable>
		</CardSegment>
	);
}

const styles = StyleSheet.create({
	content: { flex: 1, flexDirection: "row", alignItems: "center", gap: 13, paddingHorizontal: 13 },
});
