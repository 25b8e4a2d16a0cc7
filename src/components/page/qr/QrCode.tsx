import { Canvas, drawAsPicture, Fill, Path, Skia } from "@shopify/react-native-skia";
import { getQrColor } from "@wijha/domain";
import type { ReactElement, ReactNode } from "react";
import { buildQrGeometry } from "./qrGeometry";

export const QR_BACKGROUND_COLOR = "#FFFFFF";

interface QrCodeProps {
	value: string;
	/** Darkened when it is too light to scan on white. */
	color: string;
	/** The side length, including the white quiet zone. */
	size: number;
}

export function QrCode(props: QrCodeProps): ReactNode {
	return (
		<Canvas colorSpace="srgb" style={{ width: props.size, height: props.size }}>
			{renderQrShapes(props)}
		</Canvas>
	);
}

/** Draws the code in memory, `size` pixels wide, and returns it as a PNG data URL. */
export async function rasterizeQrCode(props: QrCodeProps): Promise<string> {
	const { size } = props;
	const picture = await drawAsPicture(renderQrShapes(props), Skia.XYWHRect(0, 0, size, size));
	const surface = Skia.Surface.Make(size, size);
	if (!surface) throw new Error(`Skia could not allocate a surface of ${size} x ${size} pixels`);
	surface.getCanvas().drawPicture(picture);
	const image = surface.makeImageSnapshot();
	const pngBase64 = image.encodeToBase64();
	for (const resource of [image, surface, picture]) resource.dispose();
	return `data:image/png;base64,${pngBase64}`;
}

function renderQrShapes({ value, color, size }: QrCodeProps): ReactElement {
	const geometry = buildQrGeometry(value);
	return (
		<>
			<Fill color={QR_BACKGROUND_COLOR} />
			<Path
				path={geometry.path}
				fillType="evenOdd"
				color={getQrColor(color)}
				transform={[{ scale: size / geometry.size }]}
			/>
		</>
	);
}
