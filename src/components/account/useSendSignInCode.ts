import { useServices } from "@/services/services";
import { useSettingsStore } from "@/stores/settingsStore";

/** Returns a function that emails a sign-in code in the app's language. */
export function useSendSignInCode(): (email: string) => Promise<null> {
	const { callFunction } = useServices();
	const language = useSettingsStore((settings) => settings.appLanguage);
	return (email) => callFunction("sendSignInCode", { email, language });
}
