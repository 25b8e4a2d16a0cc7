import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { ScreenTitle } from "@/components/ui/ScreenHeader";
import { useMenuName } from "../hooks/useMenuName";

export function MenuTitle({ onOpenOptions }: { onOpenOptions(): void }): ReactNode {
	const { t } = useTranslation();
	const menuName = useMenuName();
	return (
		<View style={styles.row}>
			<View style={styles.title}>
				<ScreenTitle title={menuName} />
			</View>
			<IconButton
				variant="plain"
				icon={Ellipsis}
				label={t("menu.options.open")}
				onPress={onOpenOptions}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 8 },
	title: { flexShrink: 1 },
});
