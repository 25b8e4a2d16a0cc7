import { Image } from "expo-image";
import type { ReactNode } from "react";

const CORNER_RADIUS_RATIO = 0.26;

export function AppIcon({ size }: { size: number }): ReactNode {
	return (
		<Image
			source={require("../../../assets/icon.png")}
			alt=""
			style={{ width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }}
		/>
	);
}
