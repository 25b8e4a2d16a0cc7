import type { ReactNode } from "react";
import { View } from "react-native";
import { type ColorName, RADII, SIZES, useTheme } from "@/theme";

interface IconTileProps {
	size?: number;
	color?: ColorName;
	children: ReactNode;
}

export function IconTile({
	size = SIZES.iconTile,
	color = "surfaceSecondary",
	children,
}: IconTileProps): ReactNode {
	const { colors } = useTheme();
	return (
		<View
			style={{
				width: size,
				height: size,
				alignItems: "center",
				justifyContent: "center",
				borderRadius: RADII.tile,
				backgroundColor: colors[color],
				overflow: "hidden",
			}}
		>
			{children}
		</View>
	);
}
