import {
	BUTTON_RADII,
	BUTTON_STYLES,
	type ButtonStyle,
	derivePageColors,
	type PageTheme,
} from "@wijha/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADII } from "@/theme";
import { TileOption } from "./TileOption";

const BUTTON_SCALE = 0.58;

interface ButtonStylePickerProps {
	theme: PageTheme;
	onSelect(buttonStyle: ButtonStyle): void;
}

export function ButtonStylePicker({ theme, onSelect }: ButtonStylePickerProps): ReactNode {
	const { t } = useTranslation();
	const colors = derivePageColors(theme);
	return (
		<View role="radiogroup" aria-label={t("theme.panels.buttons")} style={styles.row}>
			{BUTTON_STYLES.map((buttonStyle) => {
				const borderRadius = BUTTON_RADII[buttonStyle] * BUTTON_SCALE;
				return (
					<TileOption
						key={buttonStyle}
						label={t(`theme.buttonStyles.${buttonStyle}`)}
						backgroundColor={colors.background}
						isSelected={buttonStyle === theme.buttonStyle}
						onSelect={() => onSelect(buttonStyle)}
						style={styles.option}
					>
						<View
							style={[
								styles.button,
								{ borderRadius, backgroundColor: colors.accent, borderColor: colors.textAccent },
							]}
						>
							<View style={[styles.label, { backgroundColor: colors.textOnAccent }]} />
						</View>
						<View
							style={[
								styles.button,
								{ borderRadius, backgroundColor: colors.surface, borderColor: colors.border },
							]}
						>
							<View style={[styles.label, { backgroundColor: colors.textSecondary }]} />
						</View>
					</TileOption>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: 10 },
	option: { flex: 1 },
	button: { height: 34, alignItems: "center", justifyContent: "center", borderWidth: 1 },
	label: { width: "45%", height: 4, borderRadius: RADII.full, opacity: 0.7 },
});
