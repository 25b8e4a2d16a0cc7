import type { ResolvedText } from "@wijha/domain";
import type { BlockIconName } from "@wijha/page-renderer";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useLayoutDirection } from "@/theme";
import { BlockIcon } from "../BlockIcon";
import { usePageDesign } from "../design/PageDesignContext";
import { PageDesignText } from "../design/PageDesignText";
import { ThumbnailSurface } from "./ThumbnailSurface";

interface ThumbnailButtonProps {
	iconName: BlockIconName | "contact";
	label: ResolvedText;
	isFeatured?: boolean;
}

export function ThumbnailButton({
	iconName,
	label,
	isFeatured = false,
}: ThumbnailButtonProps): ReactNode {
	const { colors } = usePageDesign();
	const Chevron = useLayoutDirection() === "rtl" ? ChevronLeft : ChevronRight;
	const iconColor = isFeatured ? colors.textOnAccent : colors.textAccent;
	const textColor = isFeatured ? colors.textOnAccent : colors.textPrimary;
	return (
		<ThumbnailSurface
			shape="button"
			style={[
				styles.button,
				isFeatured && { backgroundColor: colors.accent, borderColor: colors.textAccent },
			]}
		>
			{iconName === "contact" ? (
				<UserPlus size={22} color={iconColor} strokeWidth={1.75} />
			) : (
				<BlockIcon name={iconName} size={22} color={iconColor} />
			)}
			<PageDesignText
				{...label}
				fontSize={16}
				color={textColor}
				numberOfLines={2}
				style={styles.label}
			/>
			<Chevron size={18} color={textColor} strokeWidth={1.75} opacity={0.55} />
		</ThumbnailSurface>
	);
}

const styles = StyleSheet.create({
	button: { gap: 13, minHeight: 58, marginTop: 11, paddingHorizontal: 20, paddingVertical: 10 },
	label: { flex: 1 },
});
