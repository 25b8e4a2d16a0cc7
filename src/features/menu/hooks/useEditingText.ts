import { type LocalizedText, resolveLocalizedText } from "@wijha/domain";
import { useSettingsStore } from "@/stores/settingsStore";

/** Returns a function that gives a text in the editing language, or in the other one when that slot is empty. */
export function useEditingText(): (text: LocalizedText) => string {
	const editingLanguage = useSettingsStore((settings) => settings.editingLanguage);
	return (text) => resolveLocalizedText(text, editingLanguage).text;
}
