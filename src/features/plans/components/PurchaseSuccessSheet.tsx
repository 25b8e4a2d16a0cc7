import PartyPopper from "lucide-react-native/icons/party-popper";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { EmptyState, IconIllustration } from "@/components/ui/EmptyState";
import { Sheet } from "@/components/ui/sheets/Sheet";

export function PurchaseSuccessSheet({ onClose }: { onClose(): void }): ReactNode {
	const { t } = useTranslation();
	return (
		<Sheet title={t("plans.success.sheetTitle")} onClose={onClose}>
			<EmptyState
				illustration={<IconIllustration icon={PartyPopper} />}
				title={t("plans.success.title")}
				message={t("plans.success.message")}
			/>
			<Button label={t("plans.success.continue")} onPress={onClose} />
		</Sheet>
	);
}
