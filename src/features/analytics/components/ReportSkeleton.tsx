import type { ReactNode } from "react";
import { TRAFFIC_CARD_HEIGHT } from "@/components/page/traffic/TrafficCard";
import { SkeletonBlock } from "@/components/ui/Skeleton";

export function ReportSkeleton(): ReactNode {
	return (
		<>
			<SkeletonBlock height={TRAFFIC_CARD_HEIGHT} />
			<SkeletonBlock height={16} width={90} />
			<SkeletonBlock height={234} />
		</>
	);
}
