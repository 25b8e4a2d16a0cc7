import ShieldAlert from "lucide-react-native/icons/shield-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useOpenSitePage } from "@/components/account/useOpenSitePage";
import { Button } from "@/components/ui/Button";
import { EmptyState, IconIllustration } from "@/components/ui/EmptyState";
import { ScrollBody } from "@/components/ui/ScrollBody";

export function SuspendedView(): ReactNode {
	const { t } = useTranslation();
	const openSitePage = useOpenSitePage();
	return (
		<ScrollBody>
			<EmptyState
				illustration={<IconIllustration icon={ShieldAlert} />}
				title={t("share.suspended.title")}
				message={t("share.suspended.message")}
			>
				<Button label={t("share.suspended.help")} onPress={() => openSitePage("help")} />
			</EmptyState>
		</ScrollBody>
	);
}
