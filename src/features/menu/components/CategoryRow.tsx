import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { usePageStore } from "@/stores/pageStore";
import { useSettingsStore } from "@/stores/settingsStore";
import { useEditingText } from "../hooks/useEditingText";
import type { MenuSheet } from "../hooks/useMenuSheet";
import type { CategoryRowData } from "../menuRows";

export function CategoryRow({
	row,
	onOpenSheet,
}: {
	row: CategoryRowData;
	onOpenSheet(sheet: MenuSheet): void;
}): ReactNode {
	const { t } = useTranslation();
	const { category, isHiddenByPlan } = row;
	const editingLanguage = useSettingsStore((settings) => settings.editingLanguage);
	const isRejected = usePageStore((state) => state.rejectedDocumentIds.has(category.id));
	const getText = useEditingText();

	function getCaption(): string | undefined {
		if (isRejected) return t("editor.rejected.caption");
		if (isHiddenByPlan) return t("page.hiddenByPlan");
		return category.name[editingLanguage] === ""
			? t(`editor.row.missingLabel.${editingLanguage}`)
			: undefined;
	}

	const name = getText(category.name);
	const caption = getCaption();
	return (
		<Touchable
			aria-label={[t("menu.category.options", { name }), caption].filter(Boolean).join(", ")}
			onPress={() =>
				onOpenSheet(
					isRejected
						? { type: "rejectedEdit", documentId: category.id }
						: { type: "categoryOptions", category },
				)
			}
			style={styles.row}
		>
			<View style={styles.texts}>
				<Text
					variant="button"
					color={isHiddenByPlan ? "textSecondary" : "textPrimary"}
					numberOfLines={1}
					style={styles.line}
				>
					{name}
				</Text>
				{caption && (
					<Text
						variant="caption"
						color={isRejected ? "error" : "warning"}
						numberOfLines={1}
						style={styles.line}
					>
						{caption}
					</Text>
				)}
			</View>
			<Icon icon={Ellipsis} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	row: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		marginTop: 10,
		paddingEnd: 13,
	},
	texts: { flex: 1, alignItems: "flex-start" },
	line: { maxWidth: "100%" },
});
