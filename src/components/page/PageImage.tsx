import { buildThumbnailUrl, findLocalImageFileName } from "@wijha/domain";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useServices } from "@/services/services";

interface PageImageProps {
	/** An avatarUrl or photoUrl, uploaded or still on the device. */
	imageUrl: string;
	size: number;
	borderRadius: number;
}

export function PageImage({ imageUrl, size, borderRadius }: PageImageProps): ReactNode {
	const { localImages } = useServices();
	const localFileName = findLocalImageFileName(imageUrl);
	const uri = localFileName ? localImages.getImageUri(localFileName) : buildThumbnailUrl(imageUrl);
	return (
		<Image
			source={{ uri }}
			alt=""
			recyclingKey={imageUrl}
			style={{ width: size, height: size, borderRadius }}
		/>
	);
}
