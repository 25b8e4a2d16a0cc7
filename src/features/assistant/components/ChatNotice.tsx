import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { useIsGuest } from "@/stores/accountStore";
import { useIsOnline } from "@/stores/connectionStore";

interface ChatNoticeProps {
	isQuotaExhausted: boolean;
	onUpgrade(): void;
}

/** Says why a message cannot be sent now. */
export function ChatNotice({ isQuotaExhausted, onUpgrade }: ChatNoticeProps): ReactNode {
	const { t } = useTranslation();
	const isGuest = useIsGuest();
	const isOnline = useIsOnline();
	if (!isOnline)
		return <Banner tone="warning" icon={WifiOff} message={t("common.needsConnection")} />;
	return (
		isQuotaExhausted && (
			<Banner
				message={t(isGuest ? "assistant.limit.guest" : "assistant.limit.owner")}
				action={{
					label: t(isGuest ? "assistant.limit.signUp" : "assistant.limit.seePlans"),
					onPress: onUpgrade,
				}}
			/>
		)
	);
}
