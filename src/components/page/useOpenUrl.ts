import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useServices } from "@/services/services";

/** Returns a function that opens a URL in another app, or shows a toast when no app handles it. */
export function useOpenUrl(): (url: string) => void {
	const { t } = useTranslation();
	const { showToast } = useServices();

	return function openUrl(url: string): void {
		Linking.openURL(url).catch(() => showToast(t("preview.openLinkFailed")));
	};
}
