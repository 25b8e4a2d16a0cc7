import {
	BUTTON_RADII,
	derivePageColors,
	LINK_DISPLAY_STYLES,
	type LinkDisplayStyle,
	type LinkKind,
} from "@wijha/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BlockIcon } from "@/components/page/BlockIcon";
import { usePageTheme } from "@/components/page/usePageTheme";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { createThemedStyles, RADII } from "@/theme";

/** The size of a sample relative to a button on the public page. */
const SAMPLE_SCALE = 0.5;

interface DisplayStylePickerProps {
	linkKind: LinkKind;
	value: LinkDisplayStyle;
	onChange(displayStyle: LinkDisplayStyle): void;
}

export function DisplayStylePicker({
	linkKind,
	value,
	onChange,
}: DisplayStylePickerProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<Section label={t("editor.link.displayStyle")}>
			<View role="radiogroup" aria-label={t("editor.link.displayStyle")} style={styles.options}>
				{LINK_DISPLAY_STYLES.map((displayStyle) => (
					<Touchable
						key={displayStyle}
						role="radio"
						aria-checked={displayStyle === value}
						accessibilityHint={t(`editor.link.displayStyleHints.${displayStyle}`)}
						haptic="selection"
						onPress={() => onChange(displayStyle)}
						style={styles.option}
					>
						<LinkSample
							linkKind={linkKind}
							displayStyle={displayStyle}
							isChecked={displayStyle === value}
						/>
						<Text
							variant="captionMedium"
							color={displayStyle === value ? "accent" : "textSecondary"}
							align="center"
						>
							{t(`editor.link.displayStyles.${displayStyle}`)}
						</Text>
					</Touchable>
				))}
			</View>
		</Section>
	);
}

interface LinkSampleProps {
	linkKind: LinkKind;
	displayStyle: LinkDisplayStyle;
	isChecked: boolean;
}

/** A miniature of the link in the page's own colours and button shape. */
function LinkSample({ linkKind, displayStyle, isChecked }: LinkSampleProps): ReactNode {
	const styles = useStyles();
	const pageTheme = usePageTheme();
	const pageColors = derivePageColors(pageTheme);
	const isFeatured = displayStyle === "featured";
	const contentColor = isFeatured ? pageColors.textOnAccent : pageColors.textAccent;
	const fill = isFeatured
		? { backgroundColor: pageColors.accent, borderColor: pageColors.accent }
		: { backgroundColor: pageColors.surface, borderColor: pageColors.border };
	return (
		<View
			style={[
				styles.page,
				{ backgroundColor: pageColors.background },
				isChecked && styles.checkedPage,
			]}
		>
			{displayStyle === "icon" ? (
				<View style={[styles.icon, fill]}>
					<BlockIcon name={linkKind} size={15} color={contentColor} />
				</View>
			) : (
				<View
					style={[
						styles.button,
						fill,
						{ borderRadius: BUTTON_RADII[pageTheme.buttonStyle] * SAMPLE_SCALE },
					]}
				>
					<BlockIcon name={linkKind} size={13} color={contentColor} />
					<View style={[styles.labelLine, { backgroundColor: contentColor }]} />
				</View>
			)}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	options: { flexDirection: "row", gap: 12, paddingTop: 2 },
	option: { flex: 1, gap: 8 },
	page: {
		height: 56,
		justifyContent: "center",
		paddingHorizontal: 10,
		borderRadius: RADII.control,
		borderWidth: 1,
		borderColor: colors.border,
	},
	checkedPage: {
		boxShadow: `0px 0px 0px 2px ${colors.background}, 0px 0px 0px 4px ${colors.accent}`,
	},
	button: {
		flexDirection: "row",
		alignItems: "center",
		gap: 6,
		height: 28,
		paddingHorizontal: 8,
		borderWidth: 1,
	},
	labelLine: { flex: 1, height: 4, marginEnd: 6, borderRadius: RADII.full, opacity: 0.6 },
	icon: {
		alignSelf: "center",
		width: 32,
		height: 32,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.full,
		borderWidth: 1,
	},
}));
