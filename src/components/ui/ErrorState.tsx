import CloudAlert from "lucide-react-native/icons/cloud-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { RequestErrorReason } from "@/services/requestErrors";
import { useIsOnline } from "@/stores/connectionStore";
import { Button } from "./Button";
import { EmptyState, IconIllustration } from "./EmptyState";

/** The state of a screen whose data did not load: "Needs connection" while offline, otherwise the cause and Retry. */
export function ErrorState({
	reason,
	onRetry,
}: {
	reason: RequestErrorReason;
	onRetry(): void;
}): ReactNode {
	const { t } = useTranslation();
	const isOnline = useIsOnline();
	if (!isOnline) return <OfflineState />;
	return (
		<EmptyState
			illustration={<IconIllustration icon={CloudAlert} />}
			title={t("common.loadFailed")}
			message={t(`common.requestErrors.${reason}`)}
		>
			<Button label={t("common.retry")} onPress={onRetry} />
		</EmptyState>
	);
}

function OfflineState(): ReactNode {
	const { t } = useTranslation();
	return (
		<EmptyState
			illustration={<IconIllustration icon={WifiOff} />}
			title={t("common.needsConnection")}
			message={t("common.offline.message")}
		/>
	);
}
