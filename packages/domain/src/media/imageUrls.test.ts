import {
	buildLocalImageUrl,
	buildMediaUrl,
	buildThumbnailUrl,
	findLocalImageFileName,
	findMediaId,
} from "./imageUrls";

const MEDIA_ID = "0123456789abcdef0123456789abcdef";
const MEDIA_URL = buildMediaUrl("https://example.com/p", MEDIA_ID);

it("finds the file name of a local image URL", () => {
	expect(findLocalImageFileName(buildLocalImageUrl("photo.jpg"))).toBe("photo.jpg");
});

it("finds no file name in a media URL", () => {
	expect(findLocalImageFileName(MEDIA_URL)).toBeUndefined();
});

it("finds the id of a media URL", () => {
	expect(findMediaId(MEDIA_URL)).toBe(MEDIA_ID);
});

it.each([
	buildThumbnailUrl(MEDIA_URL),
	buildLocalImageUrl(`a/media/${MEDIA_ID}`),
	"https://example.com/media/../users/owner",
	`${MEDIA_URL}0`,
])("finds no media id in %s", (imageUrl) => {
	expect(findMediaId(imageUrl)).toBeUndefined();
});
