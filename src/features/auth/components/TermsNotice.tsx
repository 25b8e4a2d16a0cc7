import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useOpenSitePage } from "@/components/account/useOpenSitePage";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SIZES } from "@/theme";

export function TermsNotice(): ReactNode {
	const { t } = useTranslation();
	return (
		<View style={styles.notice}>
			<Text variant="caption" color="textSecondary" align="center">
				{t("auth.createAccount.agreement")}
			</Text>
			<View style={styles.links}>
				<LegalLink route="terms" />
				<Text variant="caption" color="textSecondary">
					{t("auth.createAccount.and")}
				</Text>
				<LegalLink route="privacy" />
			</View>
		</View>
	);
}

function LegalLink({ route }: { route: "terms" | "privacy" }): ReactNode {
	const { t } = useTranslation();
	const openSitePage = useOpenSitePage();
	return (
		<Touchable role="link" onPress={() => openSitePage(route)} style={styles.link}>
			<Text variant="captionMedium" color="accent">
				{t(`auth.createAccount.${route}`)}
			</Text>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	// The links' touch targets extend below their text and replace the body's bottom padding.
	notice: { gap: 2, marginTop: "auto", marginBottom: -SIZES.screenMargin },
	links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 4 },
	link: { minHeight: SIZES.touchTarget },
});
