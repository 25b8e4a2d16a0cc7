import { useTranslation } from "react-i18next";
import { getRequestErrorReason } from "@/services/requestErrors";
import { useServices } from "@/services/services";
import { signOut } from "@/stores/session";

/** Returns a function that signs out, and shows a toast when that fails. */
export function useSignOut(): () => void {
	const { t } = useTranslation();
	const services = useServices();
	return () => {
		signOut(services).catch((error: unknown) =>
			services.showToast(t(`common.requestErrors.${getRequestErrorReason(error)}`)),
		);
	};
}
