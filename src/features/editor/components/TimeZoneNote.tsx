import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui/Text";
import { isolateText } from "@/lib/bidi";
import { usePageStore } from "@/stores/pageStore";
import { useSettingsStore } from "@/stores/settingsStore";
import { getTimeZoneName } from "../regions";

export function TimeZoneNote(): ReactNode {
	const { t } = useTranslation();
	const appLanguage = useSettingsStore((settings) => settings.appLanguage);
	const timeZone = usePageStore(({ content }) => content.page.timeZone);
	return (
		<Text variant="caption" color="textSecondary">
			{t("editor.schedule.timeZone", {
				timeZone: isolateText(getTimeZoneName(timeZone, appLanguage)),
			})}
		</Text>
	);
}
