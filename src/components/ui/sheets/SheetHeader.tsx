import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SIZES } from "@/theme";
import { IconButton } from "../IconButton";
import { Text } from "../Text";

export function SheetHeader({
	title,
	onClose,
	children,
}: {
	title: string;
	onClose(): void;
	children?: ReactNode;
}): ReactNode {
	const { t } = useTranslation();
	return (
		<View style={styles.header}>
			<Text role="heading" variant="heading" style={styles.title}>
				{title}
			</Text>
			{children}
			<IconButton icon={X} label={t("common.close")} onPress={onClose} />
		</View>
	);
}

const styles = StyleSheet.create({
	header: {
		flexDirection: "row",
		alignItems: "center",
		gap: 8,
		paddingHorizontal: SIZES.screenMargin,
		paddingBottom: 12,
	},
	title: { flex: 1 },
});
