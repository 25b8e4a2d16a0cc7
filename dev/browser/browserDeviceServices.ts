import type { DeviceServices, ExportedFile } from "@/services/device/deviceServices";
import { showOverlayToast } from "../services/ToastOverlay";
import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { BrowserHtmlView } from "./BrowserHtmlView";

const IMAGE_KEY_PREFIX = "dev/image/";

/** Stand-ins for the browser preview. Sharing a file or saving a photo downloads it. */
export const browserDeviceServices: DeviceServices = {
	DateTimePicker: BrowserDateTimePicker,
	HtmlView: BrowserHtmlView,
	localImages: {
		saveImage: async (sourceUri, fileName) =>
			localStorage.setItem(IMAGE_KEY_PREFIX + fileName, await readDataUrl(sourceUri)),
		getImageUri: (fileName) => localStorage.getItem(IMAGE_KEY_PREFIX + fileName) ?? "data:,",
		deleteImage: (fileName) => localStorage.removeItem(IMAGE_KEY_PREFIX + fileName),
	},
	readFileBase64: async (uri) => (await readDataUrl(uri)).replace(/^[^,]*,/, ""),
	readFileBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
	shareFile: async (file) => downloadFile(file),
	saveToPhotos: async (file) => {
		downloadFile(file);
		return "saved";
	},
	setNativeAppearance: (appearance) => {
		document.documentElement.style.colorScheme =
			appearance === "system" ? "light dark" : appearance;
	},
	openSystemSettings: async () => showOverlayToast("On a phone, this opens the system settings."),
};

async function readDataUrl(uri: string): Promise<string> {
	const blob = await (await fetch(uri)).blob();
	return new Promise((resolve, reject) => {
		const reader = new FileReader();
		reader.onload = () => resolve(String(reader.result));
		reader.onerror = () => reject(reader.error);
		reader.readAsDataURL(blob);
	});
}

function downloadFile({ fileName, mimeType, content, encoding }: ExportedFile): void {
	const payload = encoding === "base64" ? `;base64,${content}` : `,${encodeURIComponent(content)}`;
	Object.assign(document.createElement("a"), {
		href: `data:${mimeType}${payload}`,
		download: fileName,
	}).click();
}
