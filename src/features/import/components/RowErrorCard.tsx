import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { isolateText } from "@/lib/bidi";
import { createThemedStyles, RADII } from "@/theme";
import { useRowErrorMessage } from "../hooks/useRowErrorMessage";
import type { ImportRowError } from "../importPreview";

const MAX_EXCERPT_LENGTH = 80;

interface RowErrorCardProps {
	rowError: ImportRowError;
	currency: string;
	/** Undefined when the row cannot be edited. */
	onEdit: (() => void) | undefined;
}

export function RowErrorCard({ rowError, currency, onEdit }: RowErrorCardProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const errorMessage = useRowErrorMessage(rowError, currency);
	const content = (
		<>
			<View style={styles.source}>
				<Text variant="label" color="error">
					{t("import.review.row", { rowNumber: rowError.rowNumber })}
				</Text>
				<Text variant="bodyMedium" numberOfLines={1} style={styles.excerpt}>
					{isolateText(rowError.text.slice(0, MAX_EXCERPT_LENGTH))}
				</Text>
				{onEdit && <Icon icon={Pencil} size={16} color="error" />}
			</View>
			<Text variant="caption" color="error">
				{errorMessage}
			</Text>
		</>
	);
	return onEdit ? (
		<Touchable onPress={onEdit} style={styles.card}>
			{content}
		</Touchable>
	) : (
		<View accessible style={styles.card}>
			{content}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	card: {
		gap: 2,
		marginTop: 8,
		paddingVertical: 11,
		paddingHorizontal: 14,
		borderRadius: RADII.control,
		backgroundColor: colors.errorBackground,
	},
	source: { flexDirection: "row", alignItems: "center", gap: 10 },
	excerpt: { flex: 1 },
}));
