import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/Badge";
import type { Tone } from "@/components/ui/tones";
import { type SyncStatus, usePageStore } from "@/stores/pageStore";

const BADGE_PROPS: Record<SyncStatus, { tone: Tone; icon: LucideIcon }> = {
	savedOnDevice: { tone: "neutral", icon: Check },
	saving: { tone: "neutral", icon: CloudUpload },
	saved: { tone: "accent", icon: Check },
	offline: { tone: "warning", icon: CloudOff },
	storageFailed: { tone: "error", icon: CircleAlert },
};

export function SyncStatusBadge(): ReactNode {
	const { t } = useTranslation();
	const syncStatus = usePageStore((state) => state.syncStatus);
	return <Badge label={t(`page.syncStatus.${syncStatus}`)} {...BADGE_PROPS[syncStatus]} />;
}
