import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui/Text";
import { isolateLtr } from "@/lib/bidi";
import { usePageStore } from "@/stores/pageStore";
import { getTimeZoneCity } from "../regions";

export function TimeZoneNote(): ReactNode {
	const { t } = useTranslation();
	const timeZone = usePageStore(({ content }) => content.page.timeZone);
	return (
		<Text variant="caption" color="textSecondary">
			{t("editor.schedule.timeZone", { timeZone: isolateLtr(getTimeZoneCity(timeZone)) })}
		</Text>
	);
}
