import { useMutation, useQuery } from "@tanstack/react-query";
import Mail from "lucide-react-native/icons/mail";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { isolateLtr } from "@/lib/bidi";
import { getRequestErrorReason } from "@/services/requestErrors";
import { useServices } from "@/services/services";
import { useSettingsStore } from "@/stores/settingsStore";

/** The signed-in address, with a reminder while it is unverified. */
export function AccountCard({ email }: { email: string }): ReactNode {
	const { t } = useTranslation();
	const { auth, showToast } = useServices();
	const language = useSettingsStore((settings) => settings.appLanguage);
	// The query runs again when the app returns from the mail app.
	const { data: authUser } = useQuery({ queryKey: ["authUser"], queryFn: () => auth.reloadUser() });
	const verificationEmail = useMutation({
		mutationFn: () => auth.sendVerificationEmail(language),
		onSuccess: () => showToast(t("settings.email.sent")),
		onError: (error) => showToast(t(`common.requestErrors.${getRequestErrorReason(error)}`)),
	});
	const canResend = verificationEmail.isIdle || verificationEmail.isError;
	const resendAction = { label: t("settings.email.resend"), onPress: verificationEmail.mutate };

	return (
		<Card isRaised style={styles.card}>
			<View style={styles.identity}>
				<IconTile color="accentBackground">
					<Icon icon={UserRound} color="accent" />
				</IconTile>
				<View style={styles.address}>
					<Text variant="caption" color="textSecondary">
						{t("settings.email.signedInAs")}
					</Text>
					<Text variant="row">{isolateLtr(email)}</Text>
				</View>
			</View>
			{authUser?.isEmailVerified === false && (
				<Banner
					icon={Mail}
					message={t("settings.email.unverified")}
					action={canResend ? resendAction : undefined}
				/>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: 14, padding: 14 },
	identity: { flexDirection: "row", alignItems: "center", gap: 12 },
	address: { flex: 1 },
});
