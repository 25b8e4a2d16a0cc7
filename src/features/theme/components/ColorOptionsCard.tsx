import Pipette from "lucide-react-native/icons/pipette";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { isolateLtr } from "@/lib/bidi";
import { createThemedStyles, RADII, SIZES } from "@/theme";
import type { ColorFieldName } from "../customTheme";
import { SelectionRing } from "./SelectionRing";

const SUGGESTED_COLORS = {
	bgColor: [
		{ name: "white", color: "#FFFFFF" },
		{ name: "sand", color: "#F2E4CB" },
		{ name: "pink", color: "#FADFE3" },
		{ name: "sky", color: "#DCEBF8" },
		{ name: "charcoal", color: "#17181C" },
	],
	accentColor: [
		{ name: "red", color: "#C62F3E" },
		{ name: "gold", color: "#E0A526" },
		{ name: "teal", color: "#0E8A8A" },
		{ name: "blue", color: "#2456D6" },
		{ name: "violet", color: "#7B3FC4" },
	],
} as const;

interface ColorOptionsCardProps {
	fieldName: ColorFieldName;
	selectedColor: string;
	presetColor: string;
	onSelect(color: string): void;
	onOpenPicker(): void;
}

/** The current colour, which opens the picker, above the preset's colour and five suggestions. */
export function ColorOptionsCard({
	fieldName,
	selectedColor,
	presetColor,
	onSelect,
	onOpenPicker,
}: ColorOptionsCardProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const label = t(`theme.colors.${fieldName}`);
	const swatches = [
		{ name: "preset", color: presetColor } as const,
		...SUGGESTED_COLORS[fieldName],
	];
	return (
		<Card style={styles.card}>
			<Touchable
				aria-label={`${label}, ${selectedColor}`}
				onPress={onOpenPicker}
				style={styles.header}
			>
				<Text variant="row" style={styles.label}>
					{label}
				</Text>
				<View style={styles.value}>
					<View style={[styles.swatch, styles.currentSwatch, { backgroundColor: selectedColor }]} />
					<Text variant="figure">{isolateLtr(selectedColor)}</Text>
					<Icon icon={Pipette} size={16} />
				</View>
			</Touchable>
			<View role="radiogroup" aria-label={label} style={styles.swatches}>
				{swatches.map(({ name, color }) => (
					<Touchable
						key={name}
						role="radio"
						aria-label={t(`theme.colors.names.${name}`)}
						aria-checked={color === selectedColor}
						haptic="selection"
						onPress={() => onSelect(color)}
						style={styles.option}
					>
						<View>
							<View style={[styles.swatch, { backgroundColor: color }]} />
							<SelectionRing isVisible={color === selectedColor} borderRadius={RADII.full} />
						</View>
					</Touchable>
				))}
			</View>
		</Card>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	card: { paddingHorizontal: 7, paddingTop: 6, paddingBottom: 10, gap: 4 },
	header: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		minHeight: SIZES.touchTarget,
		paddingHorizontal: 6,
		alignContent: "center",
	},
	label: { flexGrow: 1 },
	value: {
		flexDirection: "row",
		alignItems: "center",
		gap: 7,
		paddingHorizontal: 10,
		paddingVertical: 7,
		borderRadius: RADII.full,
		backgroundColor: colors.surfaceSecondary,
	},
	swatches: { flexDirection: "row", justifyContent: "space-between" },
	option: {
		width: SIZES.touchTarget,
		height: SIZES.touchTarget,
		alignItems: "center",
		justifyContent: "center",
	},
	swatch: {
		width: 34,
		height: 34,
		borderRadius: RADII.full,
		borderWidth: 1,
		borderColor: colors.control,
	},
	currentSwatch: { width: 16, height: 16 },
}));
