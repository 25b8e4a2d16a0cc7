import { FONT_NAMES, type FontId, type Language } from "@wijha/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PageText } from "@/components/page/PageText";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { createThemedStyles, RADII } from "@/theme";

interface FontPickerProps<Id> {
	language: Language;
	/** The fonts that support the script of `language`. */
	fontIds: readonly Id[];
	selectedId: Id;
	/** The page's name in `language`. When it is empty, a greeting is the sample. */
	pageName: string;
	onSelect(fontId: Id): void;
}

export function FontPicker<Id extends FontId>({
	language,
	fontIds,
	selectedId,
	pageName,
	onSelect,
}: FontPickerProps<Id>): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const label = t(`theme.fonts.${language}`);
	const sampleText = pageName || t("theme.fonts.sample", { lng: language });
	return (
		<View role="radiogroup" aria-label={label} style={styles.column}>
			<Section label={label}>
				{fontIds.map((fontId) => {
					const isSelected = fontId === selectedId;
					return (
						<Touchable
							key={fontId}
							role="radio"
							aria-label={FONT_NAMES[fontId]}
							aria-checked={isSelected}
							haptic="selection"
							onPress={() => onSelect(fontId)}
							style={[styles.option, isSelected && styles.selectedOption]}
						>
							<PageText fontId={fontId} align="center" numberOfLines={1} style={styles.sample}>
								{sampleText}
							</PageText>
							<Text
								variant="caption"
								color={isSelected ? "accent" : "textSecondary"}
								align="center"
							>
								{FONT_NAMES[fontId]}
							</Text>
						</Touchable>
					);
				})}
			</Section>
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	column: { flex: 1 },
	option: {
		paddingHorizontal: 6,
		paddingTop: 6,
		paddingBottom: 9,
		borderRadius: RADII.control,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.surface,
	},
	selectedOption: {
		borderColor: colors.accent,
		backgroundColor: colors.accentBackground,
		boxShadow: `0px 0px 0px 1px ${colors.accent}`,
	},
	// One line height for both scripts keeps the rows of the two columns level.
	sample: { fontSize: 17, lineHeight: 30 },
}));
