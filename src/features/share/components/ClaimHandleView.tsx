import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { HandleField } from "@/components/page/HandleField";
import { useHandleForm } from "@/components/page/useHandleForm";
import { Button } from "@/components/ui/Button";
import { ScreenTitle } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Text } from "@/components/ui/Text";
import { PublishIllustration } from "./PublishIllustration";

export function ClaimHandleView(): ReactNode {
	const { t } = useTranslation();
	const form = useHandleForm();
	return (
		<ScrollBody
			footer={
				<Button
					label={t("handle.claim")}
					isLoading={form.isSubmitting}
					onPress={form.submitHandle}
				/>
			}
		>
			<View style={styles.introduction}>
				<ScreenTitle title={t("share.handle.title")} />
				<Text color="textSecondary">{t("share.handle.message")}</Text>
			</View>
			<HandleField form={form} />
			<View style={styles.illustration}>
				<PublishIllustration />
			</View>
		</ScrollBody>
	);
}

const styles = StyleSheet.create({
	introduction: { gap: 6, marginBottom: 4 },
	illustration: { flexGrow: 1, justifyContent: "center", paddingVertical: 8 },
});
