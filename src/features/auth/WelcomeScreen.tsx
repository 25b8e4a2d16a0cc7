import { getOtherLanguage } from "@wijha/domain";
import Languages from "lucide-react-native/icons/languages";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppIcon } from "@/components/account/AppIcon";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Text } from "@/components/ui/Text";
import type { StackScreenProps } from "@/lib/routes";
import { enterGuestMode } from "@/stores/session";
import { setAppLanguage, useSettingsStore } from "@/stores/settingsStore";
import { WelcomeIllustration } from "./components/WelcomeIllustration";

/** Below this width the headline would take a third line from the illustration. */
const MIN_LARGE_TITLE_WIDTH = 370;

export function WelcomeScreen({ navigation }: StackScreenProps<"Welcome">): ReactNode {
	const { t } = useTranslation();
	const language = useSettingsStore((settings) => settings.appLanguage);
	const otherLanguage = getOtherLanguage(language);
	const titleVariant = useWindowDimensions().width < MIN_LARGE_TITLE_WIDTH ? "metric" : "title";
	return (
		<Screen>
			<ScrollBody>
				<View style={styles.header}>
					<AppIcon size={32} />
					<Text variant="heading" style={styles.appName}>
						{t("common.appName")}
					</Text>
					<Chip
						icon={Languages}
						label={t(`common.languages.${otherLanguage}`)}
						onPress={() => setAppLanguage(otherLanguage)}
					/>
				</View>
				<WelcomeIllustration language={language} />
				<View style={styles.introduction}>
					<Text role="heading" variant={titleVariant} align="center">
						{t("auth.welcome.title")}
					</Text>
					<Text color="textSecondary" align="center" style={styles.message}>
						{t("auth.welcome.message")}
					</Text>
				</View>
				<View style={styles.actions}>
					<Button
						label={t("auth.welcome.createAccount")}
						onPress={() => navigation.navigate("CreateAccount")}
					/>
					<Button
						variant="secondary"
						label={t("auth.welcome.signIn")}
						onPress={() => navigation.navigate("SignIn")}
					/>
					<Button variant="link" label={t("auth.welcome.tryAsGuest")} onPress={enterGuestMode} />
				</View>
			</ScrollBody>
		</Screen>
	);
}

const styles = StyleSheet.create({
	header: { flexDirection: "row", alignItems: "center", gap: 10, marginTop: 10 },
	appName: { flex: 1 },
	introduction: { alignItems: "center", gap: 8 },
	message: { maxWidth: 270 },
	actions: { gap: 10, marginTop: 8, marginBottom: -8 },
});
