import { MAX_PICKED_IMAGE_BYTES, MAX_STORED_IMAGE_BYTES } from "@wijha/domain";
import { ImageManipulator } from "expo-image-manipulator";
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from "expo-image-picker";
import { pickImage } from "./pickImage";

jest.mock("expo-crypto", () => ({ randomUUID: () => "image-id" }));
jest.mock("expo-image-picker", () => ({
	launchImageLibraryAsync: jest.fn(),
	getMediaLibraryPermissionsAsync: jest.fn(),
	PermissionStatus: { DENIED: "denied" },
}));
jest.mock("expo-image-manipulator", () => ({
	ImageManipulator: { manipulate: jest.fn() },
	SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

const localImages = { saveImage: jest.fn() };

/** Makes the user pick `asset`, whose successive encodings have the sizes in encodedByteCounts. */
function mockPickedImage(asset = {}, encodedByteCounts = [1000]) {
	launchImageLibraryAsync.mockResolvedValue({
		assets: [{ uri: "picked", fileSize: MAX_PICKED_IMAGE_BYTES, ...asset }],
	});
	const saveAsync = jest.fn();
	for (const [index, byteCount] of encodedByteCounts.entries()) {
		saveAsync.mockResolvedValueOnce({
			uri: `encoded-${index}`,
			base64: Buffer.alloc(byteCount).toString("base64"),
		});
	}
	ImageManipulator.manipulate.mockReturnValue({
		renderAsync: async () => ({ saveAsync, release: jest.fn() }),
		release: jest.fn(),
	});
}

describe("pickImage", () => {
	it("returns the local URL of a 5 MB image", async () => {
		mockPickedImage();
		expect(await pickImage("avatar", localImages)).toEqual({
			ok: true,
			value: "local:image-id.jpeg",
		});
	});

	it("keeps a PNG that fits as a PNG", async () => {
		mockPickedImage({ mimeType: "image/png" });
		expect((await pickImage("avatar", localImages)).value).toBe("local:image-id.png");
	});

	it("saves the first encoding within MAX_STORED_IMAGE_BYTES", async () => {
		mockPickedImage({}, [MAX_STORED_IMAGE_BYTES + 1, 400_000, 1000]);
		await pickImage("menuPhoto", localImages);
		expect(localImages.saveImage).toHaveBeenLastCalledWith("encoded-1", "image-id.jpeg");
	});

	it("refuses an image over MAX_PICKED_IMAGE_BYTES", async () => {
		mockPickedImage({ fileSize: MAX_PICKED_IMAGE_BYTES + 1 });
		expect((await pickImage("avatar", localImages)).error).toBe("tooLarge");
	});

	it("returns null when the user cancels", async () => {
		launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
		expect(await pickImage("avatar", localImages)).toEqual({ ok: true, value: null });
	});

	it.each([
		["denied", "permissionDenied"],
		["undetermined", "unreadable"],
	])("reports a picker failure with the permission %s as %s", async (status, expectedError) => {
		launchImageLibraryAsync.mockRejectedValue(new Error("Picker failed"));
		getMediaLibraryPermissionsAsync.mockResolvedValue({ status });
		expect((await pickImage("avatar", localImages)).error).toBe(expectedError);
	});

	it("reports a failed copy as storageFull", async () => {
		mockPickedImage();
		localImages.saveImage.mockRejectedValueOnce(new Error("ENOSPC"));
		expect((await pickImage("avatar", localImages)).error).toBe("storageFull");
	});
});
