import type { PageStatus } from "@wijha/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/Badge";
import type { Tone } from "@/components/ui/tones";
import { usePageStore } from "@/stores/pageStore";

const STATUS_TONES: Record<PageStatus, Tone> = {
	draft: "neutral",
	published: "accent",
	suspended: "error",
};

export function PageStatusBadge(): ReactNode {
	const { t } = useTranslation();
	const status = usePageStore(({ publication }) => publication.status);
	return <Badge label={t(`page.status.${status}`)} tone={STATUS_TONES[status]} hasDot />;
}
