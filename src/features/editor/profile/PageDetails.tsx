import AtSign from "lucide-react-native/icons/at-sign";
import Clock from "lucide-react-native/icons/clock";
import Earth from "lucide-react-native/icons/earth";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { isolateLtr } from "@/lib/bidi";
import { useIsGuest } from "@/stores/accountStore";
import { usePageStore } from "@/stores/pageStore";
import { useSettingsStore } from "@/stores/settingsStore";
import { getCountryName, getTimeZoneName } from "../regions";

export type PageDetail = "handle" | "country" | "timeZone";

export function PageDetails({ onEdit }: { onEdit(detail: PageDetail): void }): ReactNode {
	const { t } = useTranslation();
	const isGuest = useIsGuest();
	const appLanguage = useSettingsStore((settings) => settings.appLanguage);
	const handle = usePageStore(({ publication }) => publication.handle);
	const countryCode = usePageStore(({ content }) => content.page.countryCode);
	const timeZone = usePageStore(({ content }) => content.page.timeZone);
	return (
		<Section label={t("profile.details")}>
			<RowGroup>
				{!isGuest && (
					<Row
						icon={AtSign}
						title={t("profile.handle")}
						subtitle={handle === null ? t("profile.noHandle") : isolateLtr(handle)}
						onPress={() => onEdit("handle")}
					/>
				)}
				<Row
					icon={Earth}
					title={t("profile.country")}
					subtitle={getCountryName(countryCode, appLanguage)}
					onPress={() => onEdit("country")}
				/>
				<Row
					icon={Clock}
					title={t("profile.timeZone")}
					subtitle={getTimeZoneName(timeZone, appLanguage)}
					onPress={() => onEdit("timeZone")}
				/>
			</RowGroup>
		</Section>
	);
}
