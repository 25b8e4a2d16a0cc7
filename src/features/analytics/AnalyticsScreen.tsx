import { type AnalyticsRange, hasEvents, isRangeAllowed } from "@wijha/domain";
import ChartColumn from "lucide-react-native/icons/chart-column";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { PageLoadBoundary } from "@/components/page/PageLoadBoundary";
import { SignUpPrompt } from "@/components/page/SignUpPrompt";
import { useAnalyticsQuery } from "@/components/page/traffic/useAnalyticsQuery";
import { IconIllustration } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SkeletonBlock } from "@/components/ui/Skeleton";
import { useRefreshControl } from "@/components/ui/useRefreshControl";
import { useIsGuest, usePlan } from "@/stores/accountStore";
import { usePageStore } from "@/stores/pageStore";
import { SIZES } from "@/theme";
import { ExportButton } from "./components/ExportButton";
import { NoVisitsState } from "./components/NoVisitsState";
import { RangePicker } from "./components/RangePicker";
import { ReportQueryView } from "./components/ReportQueryView";
import { ReportSkeleton } from "./components/ReportSkeleton";

const DEFAULT_RANGE: AnalyticsRange = 7;

export function AnalyticsScreen(): ReactNode {
	const isGuest = useIsGuest();
	return <Screen>{isGuest ? <GuestAnalytics /> : <OwnerAnalytics />}</Screen>;
}

function GuestAnalytics(): ReactNode {
	const { t } = useTranslation();
	return (
		<>
			<ScreenHeader title={t("common.tabs.Analytics")} />
			<ScrollBody>
				<SignUpPrompt
					illustration={<IconIllustration icon={ChartColumn} />}
					title={t("analytics.guest.title")}
					message={t("analytics.guest.message")}
				/>
			</ScrollBody>
		</>
	);
}

function OwnerAnalytics(): ReactNode {
	const { t } = useTranslation();
	const plan = usePlan();
	const hasHandle = usePageStore(({ publication }) => publication.handle !== null);
	const [selectedRange, setSelectedRange] = useState(DEFAULT_RANGE);
	// The plan can end while a longer range is selected.
	const rangeDays = isRangeAllowed(selectedRange, plan) ? selectedRange : DEFAULT_RANGE;
	const query = useAnalyticsQuery(rangeDays);
	const refreshControl = useRefreshControl(query.refetch);

	return (
		<>
			<ScreenHeader title={t("common.tabs.Analytics")}>
				{query.data?.ok && hasEvents(query.data.value.totals) && (
					<ExportButton report={query.data.value} isDisabled={query.isPlaceholderData} />
				)}
			</ScreenHeader>
			<PageLoadBoundary
				skeleton={
					<>
						<SkeletonBlock height={SIZES.headerButton} />
						<ReportSkeleton />
					</>
				}
			>
				<ScrollBody refreshControl={refreshControl}>
					<RangePicker value={rangeDays} onChange={setSelectedRange} />
					{hasHandle ? <ReportQueryView query={query} /> : <NoVisitsState />}
				</ScrollBody>
			</PageLoadBoundary>
		</>
	);
}
