import { buildSiteUrl, type SiteRoute } from "@wijha/domain";
import { useOpenUrl } from "@/components/page/useOpenUrl";
import { useServices } from "@/services/services";
import { useSettingsStore } from "@/stores/settingsStore";

/** Returns a function that opens a page of the public site in the browser, in the app's language. */
export function useOpenSitePage(): (route: SiteRoute) => void {
	const { publicBaseUrl } = useServices();
	const language = useSettingsStore((settings) => settings.appLanguage);
	const openUrl = useOpenUrl();
	return (route) => openUrl(buildSiteUrl(publicBaseUrl, route, language));
}
