import type { Language } from "@wijha/domain";
import { create } from "zustand";
import { getDeviceLanguage } from "@/lib/deviceLocale";
import type { Appearance } from "@/services/device/deviceServices";

interface Settings {
	appearance: Appearance;
	appLanguage: Language;
	/** The language slot that the editors and the preview show. */
	editingLanguage: Language;
}

export const useSettingsStore = create<Settings>(() => ({
	appearance: "system",
	appLanguage: getDeviceLanguage(),
	editingLanguage: getDeviceLanguage(),
}));

export function setAppearance(appearance: Appearance): void {
	useSettingsStore.setState({ appearance });
}

export function setAppLanguage(language: Language): void {
	useSettingsStore.setState({ appLanguage: language, editingLanguage: language });
}

export function setEditingLanguage(editingLanguage: Language): void {
	useSettingsStore.setState({ editingLanguage });
}
