import { useNavigation } from "@react-navigation/native";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PageLoadBoundary } from "@/components/page/PageLoadBoundary";
import { TRAFFIC_CARD_HEIGHT } from "@/components/page/traffic/TrafficCard";
import { useAnalyticsQuery } from "@/components/page/traffic/useAnalyticsQuery";
import { Badge } from "@/components/ui/Badge";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SkeletonBlock } from "@/components/ui/Skeleton";
import { useRefreshControl } from "@/components/ui/useRefreshControl";
import { useIsGuest } from "@/stores/accountStore";
import { useIsOnline } from "@/stores/connectionStore";
import { usePageStore } from "@/stores/pageStore";
import { SIZES } from "@/theme";
import { ClaimHandleCard } from "./components/ClaimHandleCard";
import { GuestPageCard } from "./components/GuestPageCard";
import { LinkList } from "./components/LinkList";
import { OwnerPageCard } from "./components/OwnerPageCard";
import { PageActions } from "./components/PageActions";
import { PlanOverflowNotice } from "./components/PlanOverflowNotice";
import { SetupChecklist } from "./components/SetupChecklist";
import { WeekSummary } from "./components/WeekSummary";

export function DashboardScreen(): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const isGuest = useIsGuest();
	const isOnline = useIsOnline();
	return (
		<Screen>
			<ScreenHeader title={t("common.tabs.Dashboard")}>
				{!isOnline && <Badge tone="warning" icon={CloudOff} label={t("dashboard.offline")} />}
				<IconButton
					icon={Settings}
					label={t("dashboard.settings")}
					onPress={() => navigation.navigate("Settings")}
				/>
			</ScreenHeader>
			<PageLoadBoundary skeleton={<DashboardSkeleton />}>
				{isGuest ? <GuestDashboard /> : <OwnerDashboard />}
			</PageLoadBoundary>
		</Screen>
	);
}

function GuestDashboard(): ReactNode {
	return (
		<ScrollBody>
			<GuestPageCard />
			<PageActions />
			<SetupChecklist />
			<LinkList linkClicks={[]} />
		</ScrollBody>
	);
}

function OwnerDashboard(): ReactNode {
	const { handle, status } = usePageStore(({ publication }) => publication);
	const query = useAnalyticsQuery(7);
	const refreshControl = useRefreshControl(query.refetch);
	return (
		<ScrollBody refreshControl={refreshControl}>
			{handle === null ? <ClaimHandleCard /> : <OwnerPageCard handle={handle} status={status} />}
			<PageActions />
			<PlanOverflowNotice />
			<SetupChecklist />
			{handle !== null && <WeekSummary query={query} />}
			<LinkList linkClicks={query.data?.ok ? query.data.value.links : []} />
		</ScrollBody>
	);
}

function DashboardSkeleton(): ReactNode {
	return (
		<>
			<SkeletonBlock height={254} />
			<SkeletonBlock height={SIZES.button} />
			<SkeletonBlock height={16} width={90} />
			<SkeletonBlock height={TRAFFIC_CARD_HEIGHT} />
		</>
	);
}
