import { File, Paths } from "expo-file-system";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import { Appearance, Linking } from "react-native";
import type { DeviceServices, ExportedFile, LocalImageStore } from "./deviceServices";
import { NativeDateTimePicker } from "./NativeDateTimePicker";
import { NativeHtmlView } from "./NativeHtmlView";

const UNIFORM_TYPE_IDENTIFIERS: Record<ExportedFile["mimeType"], string> = {
	"image/png": "public.png",
	"text/csv": "public.comma-separated-values-text",
	"application/json": "public.json",
};

const localImages: LocalImageStore = {
	saveImage: (sourceUri, fileName) => new File(sourceUri).copy(new File(Paths.document, fileName)),
	getImageUri: (fileName) => new File(Paths.document, fileName).uri,
	deleteImage: (fileName) => {
		const file = new File(Paths.document, fileName);
		if (file.exists) file.delete();
	},
};

export const nativeDeviceServices: DeviceServices = {
	DateTimePicker: NativeDateTimePicker,
	HtmlView: NativeHtmlView,
	localImages,
	readFileBase64: (uri) => new File(uri).base64(),
	readFileBytes: (uri) => new File(uri).bytes(),
	shareFile: async (file) => {
		await shareAsync(await writeCacheFile(file), {
			mimeType: file.mimeType,
			UTI: UNIFORM_TYPE_IDENTIFIERS[file.mimeType],
		});
	},
	saveToPhotos: async (file) => {
		const isWriteOnly = true;
		const permission = await requestPermissionsAsync(isWriteOnly, []);
		if (!permission.granted) return "denied";
		await Asset.create(await writeCacheFile(file));
		return "saved";
	},
	setNativeAppearance: (appearance) =>
		Appearance.setColorScheme(appearance === "system" ? "auto" : appearance),
	openSystemSettings: () => Linking.openSettings(),
};

async function writeCacheFile({ fileName, content, encoding }: ExportedFile): Promise<string> {
	const file = new File(Paths.cache, fileName);
	file.create({ overwrite: true });
	await file.write(content, { encoding });
	return file.uri;
}
