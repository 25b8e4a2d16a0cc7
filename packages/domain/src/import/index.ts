export { formatCsv } from "./formatCsv";
export {
	decodeImportFile,
	type ImportError,
	MAX_IMPORT_BYTES,
	splitImportRows,
} from "./importText";
export { mergeLinkImport } from "./links/mergeLinkImport";
export { type LinkImport, parseLinkImport } from "./links/parseLinkImport";
export { formatMenuCsv } from "./menu/formatMenuCsv";
export type { MenuImport } from "./menu/importedItem";
export { type ItemChange, mergeMenuImport } from "./menu/mergeMenuImport";
export { parseMenuImport } from "./menu/parseMenuImport";
