import { FlashList } from "@shopify/flash-list";
import type { Translation } from "@wijha/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SheetFrame } from "@/components/ui/sheets/SheetFrame";
import { SheetHeader } from "@/components/ui/sheets/SheetHeader";
import { formatNumber } from "@/lib/formatNumber";
import { createThemedStyles, SIZES } from "@/theme";
import { TranslationRow } from "./TranslationRow";

interface TranslationsSheetProps {
	translations: readonly Translation[];
	onClose(): void;
}

export function TranslationsSheet({ translations, onClose }: TranslationsSheetProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	const count = translations.length;
	return (
		<SheetFrame height="full" onClose={onClose}>
			<SheetHeader
				title={t("assistant.card.translationCount", { count, formattedCount: formatNumber(count) })}
				onClose={onClose}
			/>
			<FlashList
				data={translations}
				keyExtractor={({ path }) => path}
				renderItem={({ item }) => <TranslationRow translation={item} style={styles.row} />}
				contentContainerStyle={{
					paddingHorizontal: SIZES.screenMargin,
					paddingBottom: insets.bottom,
				}}
			/>
		</SheetFrame>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	row: { paddingVertical: 10, borderBottomWidth: 1, borderBottomColor: colors.border },
}));
