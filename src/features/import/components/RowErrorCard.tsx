import { MAX_LENGTHS, MAX_PRICE_OPTIONS } from "@wijha/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { isolateText } from "@/lib/bidi";
import { createThemedStyles, RADII } from "@/theme";
import type { ImportRowError } from "../importPreview";

const MAX_EXCERPT_LENGTH = 80;

export function RowErrorCard({
	rowError: { rowNumber, error, text },
	currency,
}: {
	rowError: ImportRowError;
	currency: string;
}): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<View accessible style={styles.card}>
			<View style={styles.source}>
				<Text variant="label" color="error">
					{t("import.review.row", { rowNumber })}
				</Text>
				<Text variant="bodyMedium" numberOfLines={1} style={styles.excerpt}>
					{isolateText(text.slice(0, MAX_EXCERPT_LENGTH))}
				</Text>
			</View>
			<Text variant="caption" color="error">
				{t(`import.rowErrors.${error}`, {
					...MAX_LENGTHS,
					maxOptionCount: MAX_PRICE_OPTIONS,
					currency,
				})}
			</Text>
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
	excerpt: { flexShrink: 1 },
}));
