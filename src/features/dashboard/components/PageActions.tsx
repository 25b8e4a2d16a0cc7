import { useNavigation } from "@react-navigation/native";
import Eye from "lucide-react-native/icons/eye";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";

export function PageActions(): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<View style={styles.row}>
			<Button
				variant="secondary"
				icon={Pencil}
				label={t("dashboard.edit")}
				onPress={() => navigation.navigate("Tabs", { screen: "Editor" })}
				style={styles.button}
			/>
			<Button
				variant="secondary"
				icon={Eye}
				label={t("dashboard.preview")}
				onPress={() => navigation.navigate("Preview")}
				style={styles.button}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: 10 },
	button: { flex: 1 },
});
