import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppIcon } from "@/components/account/AppIcon";
import { Text } from "@/components/ui/Text";
import { APP_VERSION } from "@/lib/appVersion";

export function AppVersion(): ReactNode {
	const { t } = useTranslation();
	return (
		<View style={styles.container}>
			<AppIcon size={48} />
			<Text variant="button" style={styles.appName}>
				{t("common.appName")}
			</Text>
			<Text variant="label" color="textSecondary">
				{t("settings.version", { version: APP_VERSION })}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	container: { alignItems: "center", gap: 2, paddingVertical: 12 },
	appName: { marginTop: 8 },
});
