import { BUTTON_RADII, THEME_PRESET_IDS, THEME_PRESETS, type ThemePresetId } from "@wijha/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SkeletonBlock } from "@/components/ui/Skeleton";
import { useSettingsStore } from "@/stores/settingsStore";
import { RADII } from "@/theme";
import { TileOption } from "./TileOption";

const COLUMN_GAP = 10;
const BUTTON_SCALE = 0.22;

interface PresetGridProps {
	selectedId: ThemePresetId;
	onSelect(themeId: ThemePresetId): void;
}

export function PresetGrid({ selectedId, onSelect }: PresetGridProps): ReactNode {
	const { t } = useTranslation();
	const language = useSettingsStore((settings) => settings.appLanguage);
	return (
		<View role="radiogroup" aria-label={t("theme.panels.presets")} style={styles.grid}>
			{THEME_PRESET_IDS.map((themeId) => {
				const { name, bgColor, accentColor, buttonStyle } = THEME_PRESETS[themeId];
				const buttonShape = {
					backgroundColor: accentColor,
					borderRadius: BUTTON_RADII[buttonStyle] * BUTTON_SCALE,
				};
				return (
					<TileOption
						key={themeId}
						label={name[language]}
						backgroundColor={bgColor}
						isSelected={themeId === selectedId}
						onSelect={() => onSelect(themeId)}
						style={styles.option}
					>
						<View style={[styles.avatar, { backgroundColor: accentColor }]} />
						<View style={[styles.button, buttonShape]} />
						<View style={[styles.button, buttonShape, styles.secondaryButton]} />
					</TileOption>
				);
			})}
		</View>
	);
}

export function PresetGridSkeleton(): ReactNode {
	return (
		<View style={styles.grid}>
			{THEME_PRESET_IDS.map((themeId) => (
				<View key={themeId} style={styles.option}>
					<SkeletonBlock height={104} borderRadius={RADII.control} />
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", rowGap: 9, marginHorizontal: -COLUMN_GAP / 2 },
	option: { width: "25%", paddingHorizontal: COLUMN_GAP / 2 },
	avatar: { alignSelf: "center", width: 20, height: 20, borderRadius: RADII.full },
	button: { height: 13 },
	secondaryButton: { opacity: 0.24 },
});
