import { useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SIZES } from "@/theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface ScreenHeaderProps {
	/** A tab's title. A screen with a dismissButton puts a ScreenTitle in its content instead. */
	title?: string;
	dismissButton?: "back" | "close";
	/** Badges and icon buttons, at the end of the row. */
	children?: ReactNode;
}

export function ScreenHeader({ title, dismissButton, children }: ScreenHeaderProps): ReactNode {
	return (
		<View style={styles.header}>
			{dismissButton && <DismissButton kind={dismissButton} />}
			{title !== undefined && <ScreenTitle title={title} />}
			<View style={styles.actions}>{children}</View>
		</View>
	);
}

export function ScreenTitle({ title }: { title: string }): ReactNode {
	return (
		<Text role="heading" variant="title">
			{title}
		</Text>
	);
}

export function DismissButton({ kind }: { kind: "back" | "close" }): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<IconButton
			icon={kind === "back" ? ArrowLeft : X}
			label={t(`common.${kind}`)}
			onPress={() => navigation.goBack()}
		/>
	);
}

const styles = StyleSheet.create({
	header: {
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
		minHeight: 70,
		paddingHorizontal: SIZES.screenMargin,
		paddingVertical: 8,
	},
	actions: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "flex-end",
		gap: 8,
	},
});
