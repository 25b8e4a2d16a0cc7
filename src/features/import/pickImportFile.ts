import { decodeImportFile, type ImportError, MAX_IMPORT_BYTES, type Result } from "@wijha/domain";
import { getDocumentAsync } from "expo-document-picker";
import type { DeviceServices } from "@/services/device/deviceServices";

export type InputError = ImportError | "unreadableFile" | "emptyClipboard";

/** Returns the text of the file that the user picks, or null when they cancel. */
export async function pickImportFile(
	readFileBytes: DeviceServices["readFileBytes"],
): Promise<Result<string | null, InputError>> {
	try {
		// Every type is offered: apps label CSV files inconsistently, and a workbook gets its own message.
		const file = (await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true })).assets?.[0];
		if (!file) return { ok: true, value: null };
		if ((file.size ?? 0) > MAX_IMPORT_BYTES) return { ok: false, error: "tooLarge" };
		return decodeImportFile(await readFileBytes(file.uri));
	} catch {
		return { ok: false, error: "unreadableFile" };
	}
}
