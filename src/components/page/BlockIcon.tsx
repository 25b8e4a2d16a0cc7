import { BLOCK_ICONS, type BlockIconName } from "@wijha/page-renderer";
import type { ReactNode } from "react";
import { SvgXml } from "react-native-svg";
import { SIZES, useTheme } from "@/theme";

interface BlockIconProps {
	name: BlockIconName;
	size?: number;
	/** A colour value. Defaults to the theme's textPrimary. */
	color?: string;
}

/** The icon of a link kind or of the menu, as on the public page. */
export function BlockIcon({ name, size = SIZES.icon, color }: BlockIconProps): ReactNode {
	const { colors } = useTheme();
	return (
		<SvgXml
			xml={BLOCK_ICONS[name]}
			width={size}
			height={size}
			color={color ?? colors.textPrimary}
		/>
	);
}
