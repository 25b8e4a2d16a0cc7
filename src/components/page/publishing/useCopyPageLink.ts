import { buildPageUrl } from "@wijha/domain";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { playHaptic } from "@/lib/haptics";
import { useServices } from "@/services/services";

/** Returns a function that copies the public URL of `handle` and reports the outcome in a toast. */
export function useCopyPageLink(handle: string): () => Promise<void> {
	const { t } = useTranslation();
	const { publicBaseUrl, showToast } = useServices();

	return async function copyPageLink(): Promise<void> {
		const isCopied = await setStringAsync(buildPageUrl(publicBaseUrl, handle)).catch(() => false);
		playHaptic(isCopied ? "success" : "error");
		showToast(t(isCopied ? "share.linkCopied" : "share.copyFailed"));
	};
}
