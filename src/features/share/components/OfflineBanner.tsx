import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";

export function OfflineBanner(): ReactNode {
	const { t } = useTranslation();
	return <Banner tone="warning" icon={WifiOff} message={t("common.needsConnection")} />;
}
