import { buildSiteUrl, type SiteRoute } from "@wijha/domain";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useServices } from "@/services/services";
import { useSettingsStore } from "@/stores/settingsStore";

/** Returns a function that opens a page of the public site in the browser, in the app's language. */
export function useOpenSitePage(): (route: SiteRoute) => void {
	const { t } = useTranslation();
	const { publicBaseUrl, showToast } = useServices();
	const language = useSettingsStore((settings) => settings.appLanguage);
	return (route) => {
		Linking.openURL(buildSiteUrl(publicBaseUrl, route, language)).catch(() =>
			showToast(t("common.requestErrors.unknown")),
		);
	};
}
