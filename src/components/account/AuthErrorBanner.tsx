import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { getRequestErrorReason } from "@/services/requestErrors";
import { findAuthRefusal } from "./authErrors";

interface AuthErrorBannerProps {
	error: Error | null;
	onRetry(): void;
}

/** Names the cause of a failed account request, with Retry unless the request was refused. */
export function AuthErrorBanner({ error, onRetry }: AuthErrorBannerProps): ReactNode {
	const { t } = useTranslation();
	if (!error) return null;
	const refusal = findAuthRefusal(error);
	if (refusal) return <Banner tone="error" message={t(`auth.errors.${refusal}`)} />;
	return (
		<Banner
			tone="error"
			message={t(`common.requestErrors.${getRequestErrorReason(error)}`)}
			action={{ label: t("common.retry"), onPress: onRetry }}
		/>
	);
}
