import { Canvas, Fill, Path } from "@shopify/react-native-skia";
import { getQrColor } from "@wijha/domain";
import type { ReactNode } from "react";
import { buildQrGeometry } from "./qrGeometry";

export const QR_BACKGROUND_COLOR = "#FFFFFF";

interface QrCodeProps {
	value: string;
	/** Darkened when it is too light to scan on white. */
	color: string;
	/** The side length in points, including the white quiet zone. */
	size: number;
}

export function QrCode({ value, color, size }: QrCodeProps): ReactNode {
	const geometry = buildQrGeometry(value);
	// An `opaque` canvas is a SurfaceView on Android, which view-shot leaves out by default.
	return (
		<Canvas colorSpace="srgb" style={{ width: size, height: size }}>
			<Fill color={QR_BACKGROUND_COLOR} />
			<Path
				path={geometry.path}
				fillType="evenOdd"
				color={getQrColor(color)}
				transform={[{ scale: size / geometry.size }]}
			/>
		</Canvas>
	);
}
