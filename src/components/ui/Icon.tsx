import type { LucideIcon } from "lucide-react-native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import LogOut from "lucide-react-native/icons/log-out";
import type { ReactNode } from "react";
import { View } from "react-native";
import { type ColorName, SIZES, useLayoutDirection, useTheme } from "@/theme";

/** The icons that point along the reading direction, and so are mirrored in a right-to-left layout. */
const DIRECTIONAL_ICONS = new Set<LucideIcon>([ArrowLeft, ArrowUpRight, ChevronRight, LogOut]);

interface IconProps {
	icon: LucideIcon;
	size?: number;
	color?: ColorName;
}

export function Icon({
	icon: Glyph,
	size = SIZES.icon,
	color = "textPrimary",
}: IconProps): ReactNode {
	const { colors } = useTheme();
	const isMirrored = useLayoutDirection() === "rtl" && DIRECTIONAL_ICONS.has(Glyph);
	return (
		<View aria-hidden style={isMirrored && { transform: [{ scaleX: -1 }] }}>
			<Glyph size={size} color={colors[color]} strokeWidth={1.75} />
		</View>
	);
}
