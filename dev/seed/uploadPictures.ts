import type { MediaKind, PageContent } from "@wijha/domain";
import sharp from "sharp";
import type { Dependencies } from "../../functions/src/dependencies";
import { uploadMedia } from "../../functions/src/media/uploadMedia";
import type { SeedContent } from "./pages/seedContent";

/** Uploads each SVG picture of `content` as `uid`, and returns the content with their media URLs. */
export async function uploadPictures(
	dependencies: Dependencies,
	uid: string,
	content: SeedContent,
): Promise<PageContent> {
	async function uploadPicture(svg: string | null, kind: MediaKind): Promise<string | null> {
		if (svg === null) return null;
		const jpeg = await sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
		const result = await uploadMedia(dependencies, {
			uid,
			data: { kind, base64: jpeg.toString("base64") },
		});
		if (!result.ok) throw new Error(`uploadMedia refused a seed ${kind}: ${result.error}`);
		return result.value;
	}

	// One at a time, because concurrent uploads of one account contend for its quota count.
	const avatarUrl = await uploadPicture(content.page.avatarUrl, "avatar");
	const menuItems = [];
	for (const item of content.menuItems) {
		menuItems.push({ ...item, photoUrl: await uploadPicture(item.photoUrl, "menuPhoto") });
	}
	return { ...content, page: { ...content.page, avatarUrl }, menuItems };
}
