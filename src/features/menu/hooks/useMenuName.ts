import { resolveLocalizedText } from "@wijha/domain";
import { usePageStore } from "@/stores/pageStore";
import { useSettingsStore } from "@/stores/settingsStore";
import { resolveMenuBlock } from "../menuEdits";

/** The menu's label in the app's language, so that switching the editing language does not move the toggle below it. */
export function useMenuName(): string {
	const appLanguage = useSettingsStore((settings) => settings.appLanguage);
	return usePageStore(
		({ content }) => resolveLocalizedText(resolveMenuBlock(content).label, appLanguage).text,
	);
}
