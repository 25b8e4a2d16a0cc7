import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOpenSitePage } from "@/components/account/useOpenSitePage";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, RADII, SIZES } from "@/theme";

export function StoreLinks({ onRestore }: { onRestore(): void }): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const openSitePage = useOpenSitePage();
	return (
		<View style={styles.row}>
			<StoreLink label={t("plans.restore")} role="button" onPress={onRestore} />
			<View style={styles.separator} />
			<StoreLink label={t("plans.terms")} role="link" onPress={() => openSitePage("terms")} />
			<View style={styles.separator} />
			<StoreLink label={t("plans.privacy")} role="link" onPress={() => openSitePage("privacy")} />
		</View>
	);
}

interface StoreLinkProps {
	label: string;
	role: "button" | "link";
	onPress(): void;
}

function StoreLink({ label, role, onPress }: StoreLinkProps): ReactNode {
	const styles = useStyles();
	return (
		<Touchable role={role} onPress={onPress} style={styles.link}>
			<Text variant="captionMedium" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
				{label}
			</Text>
		</Touchable>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "center",
		marginVertical: -10,
		marginHorizontal: -SIZES.screenMargin,
	},
	link: { minHeight: SIZES.touchTarget, justifyContent: "center", paddingHorizontal: 8 },
	separator: {
		width: 3,
		height: 3,
		borderRadius: RADII.full,
		backgroundColor: colors.textSecondary,
	},
}));
