import type { ReactNode } from "react";
import { View } from "react-native";
import { usePageDesign } from "@/components/page/design/PageDesignContext";
import { QR_BACKGROUND_COLOR } from "@/components/page/qr/QrCode";
import type { ArtworkQrProps } from "./artworkSubject";

/** Keeps the square corners of the code inside the rounded corners of the tile. */
const CODE_SIZE_RATIO = 0.955;

export function ArtworkQrTile({
	size,
	renderQrCode,
}: ArtworkQrProps & { size: number }): ReactNode {
	const { theme } = usePageDesign();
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
			{renderQrCode(size * CODE_SIZE_RATIO)}
		</View>
	);
}
