import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useOpenSitePage } from "@/components/account/useOpenSitePage";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SIZES } from "@/theme";

export function StoreLinks({ onRestore }: { onRestore(): void }): ReactNode {
	const { t } = useTranslation();
	const openSitePage = useOpenSitePage();
	return (
		<View style={styles.row}>
			<Touchable onPress={onRestore} style={styles.link}>
				<Text variant="captionMedium">{t("plans.restore")}</Text>
			</Touchable>
			{(["terms", "privacy"] as const).map((route) => (
				<Touchable key={route} role="link" onPress={() => openSitePage(route)} style={styles.link}>
					<Text variant="captionMedium">{t(`plans.${route}`)}</Text>
				</Touchable>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "center",
		columnGap: 20,
		marginVertical: -10,
	},
	link: {
		minHeight: SIZES.touchTarget,
		minWidth: SIZES.touchTarget,
		alignItems: "center",
		justifyContent: "center",
	},
});
