import type { ReactNode } from "react";
import { View } from "react-native";
import { usePageDesign } from "@/components/page/design/PageDesignContext";
import { QR_BACKGROUND_COLOR, QrCode } from "@/components/page/qr/QrCode";

export function ArtworkQrTile({ value, size }: { value: string; size: number }): ReactNode {
	const { theme } = usePageDesign();
	// On Android view-shot draws a Skia canvas last and unclipped, so it is inset from the rounded corners.
	return (
		<View
			style={{
				width: size,
				height: size,
				alignItems: "center",
				justifyContent: "center",
				borderRadius: size * (theme.buttonStyle === "square" ? 0.02 : 0.07),
				backgroundColor: QR_BACKGROUND_COLOR,
			}}
		>
			<QrCode value={value} color={theme.accentColor} size={size * 0.955} />
		</View>
	);
}
