import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useOpenSitePage } from "@/components/account/useOpenSitePage";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SIZES } from "@/theme";

const LEGAL_ROUTES = ["terms", "privacy"] as const;

export function TermsNotice(): ReactNode {
	const { t } = useTranslation();
	const openSitePage = useOpenSitePage();
	return (
		<View style={styles.notice}>
			<Text variant="caption" color="textSecondary" align="center">
				{t("auth.createAccount.agreement")}
			</Text>
			<View style={styles.links}>
				{LEGAL_ROUTES.map((route) => (
					<Touchable
						key={route}
						role="link"
						onPress={() => openSitePage(route)}
						style={styles.link}
					>
						<Text variant="captionMedium" color="accent">
							{t(`auth.createAccount.${route}`)}
						</Text>
					</Touchable>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	notice: { marginTop: "auto", marginBottom: -SIZES.screenMargin },
	links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 18 },
	link: { minHeight: SIZES.touchTarget, paddingTop: 6 },
});
