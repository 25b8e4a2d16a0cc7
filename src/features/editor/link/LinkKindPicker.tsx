import { LINK_KIND_NAMES, LINK_KINDS, type LinkKind } from "@wijha/domain";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { BlockIcon } from "@/components/page/BlockIcon";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useSettingsStore } from "@/stores/settingsStore";
import { createThemedStyles, RADII, useTheme } from "@/theme";

const MIN_SIX_COLUMN_WIDTH = 384;

interface LinkKindPickerProps {
	value: LinkKind;
	onChange(kind: LinkKind): void;
}

/** One row of the most used kinds and the selected one. More expands it to every kind. */
export function LinkKindPicker({ value, onChange }: LinkKindPickerProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const { colors } = useTheme();
	const appLanguage = useSettingsStore((settings) => settings.appLanguage);
	const [isExpanded, setIsExpanded] = useState(false);
	const columnCount = useWindowDimensions().width >= MIN_SIX_COLUMN_WIDTH ? 6 : 5;
	const optionStyle = [styles.option, columnCount === 6 ? styles.sixthWidth : styles.fifthWidth];

	function handleSelect(kind: LinkKind): void {
		setIsExpanded(false);
		onChange(kind);
	}

	return (
		<View role="radiogroup" aria-label={t("editor.link.kind")} style={styles.grid}>
			{(isExpanded ? LINK_KINDS : listCollapsedKinds(value, columnCount - 1)).map((kind) => (
				<Touchable
					key={kind}
					role="radio"
					aria-checked={kind === value}
					haptic="selection"
					onPress={() => handleSelect(kind)}
					style={optionStyle}
				>
					<LabelledIcon label={LINK_KIND_NAMES[kind][appLanguage]} isChecked={kind === value}>
						<BlockIcon
							name={kind}
							size={22}
							color={kind === value ? colors.textOnAccent : undefined}
						/>
					</LabelledIcon>
				</Touchable>
			))}
			{!isExpanded && (
				<Touchable onPress={() => setIsExpanded(true)} style={optionStyle}>
					<LabelledIcon label={t("editor.link.moreKinds")} isChecked={false}>
						<Icon icon={Ellipsis} size={22} />
					</LabelledIcon>
				</Touchable>
			)}
		</View>
	);
}

function LabelledIcon({
	label,
	isChecked,
	children,
}: {
	label: string;
	isChecked: boolean;
	children: ReactNode;
}): ReactNode {
	const styles = useStyles();
	return (
		<>
			<View style={[styles.tile, isChecked && styles.checkedTile]}>{children}</View>
			<Text
				variant="tab"
				color={isChecked ? "accent" : "textSecondary"}
				align="center"
				numberOfLines={1}
				adjustsFontSizeToFit
			>
				{label}
			</Text>
		</>
	);
}

function listCollapsedKinds(selectedKind: LinkKind, kindCount: number): LinkKind[] {
	const kinds = LINK_KINDS.slice(0, kindCount);
	return kinds.includes(selectedKind) ? kinds : [...kinds.slice(0, -1), selectedKind];
}

const useStyles = createThemedStyles(({ colors }) => ({
	grid: { flexDirection: "row", flexWrap: "wrap", rowGap: 12, marginHorizontal: -4 },
	option: { alignItems: "center", gap: 5 },
	// Just under 100 / 6, so that rounding never wraps the last column.
	sixthWidth: { width: "16.6%" },
	fifthWidth: { width: "19.9%" },
	tile: {
		width: 52,
		height: 52,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.control,
		backgroundColor: colors.surfaceSecondary,
	},
	checkedTile: { backgroundColor: colors.accent },
}));
