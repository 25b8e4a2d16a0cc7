import type { ComponentType } from "react";
import type { DateTimePickerProps } from "./dateTimePicker";

export type Appearance = "system" | "light" | "dark";

export interface ExportedFile {
	fileName: string;
	mimeType: "image/png" | "text/csv" | "application/json";
	content: string;
	encoding: "utf8" | "base64";
}

export interface HtmlViewProps {
	html: string;
	accessibilityLabel: string;
	/** Called instead of navigating when the user follows a link out of `html`. */
	onLinkPress(url: string): void;
}

/** Images that wait for upload. They are referenced by file name, because iOS moves the app's directories. */
export interface LocalImageStore {
	/** Copies the file at sourceUri out of the purgeable cache. */
	saveImage(sourceUri: string, fileName: string): Promise<void>;
	getImageUri(fileName: string): string;
	/** Does nothing when the image does not exist. */
	deleteImage(fileName: string): void;
}

/** The device features whose libraries have no browser implementation. */
export interface DeviceServices {
	HtmlView: ComponentType<HtmlViewProps>;
	DateTimePicker: ComponentType<DateTimePickerProps>;
	localImages: LocalImageStore;
	readFileBase64(uri: string): Promise<string>;
	readFileBytes(uri: string): Promise<Uint8Array>;
	shareFile(file: ExportedFile): Promise<void>;
	saveToPhotos(file: ExportedFile): Promise<"saved" | "denied">;
	/** Applies `appearance` to native views such as the keyboard and the pickers. */
	setNativeAppearance(appearance: Appearance): void;
	openSystemSettings(): Promise<void>;
}
