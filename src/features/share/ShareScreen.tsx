import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PageLoadBoundary } from "@/components/page/PageLoadBoundary";
import { PageStatusBadge } from "@/components/page/publishing/PageStatusBadge";
import { SignUpPrompt } from "@/components/page/SignUpPrompt";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SkeletonBlock } from "@/components/ui/Skeleton";
import { useIsGuest } from "@/stores/accountStore";
import { usePageStore } from "@/stores/pageStore";
import { RADII, SIZES } from "@/theme";
import { ClaimHandleView } from "./components/ClaimHandleView";
import { DraftView } from "./components/DraftView";
import { PublishedView } from "./components/PublishedView";
import { PublishIllustration } from "./components/PublishIllustration";
import { SuspendedView } from "./components/SuspendedView";
import { UnpublishButton } from "./components/UnpublishButton";

export function ShareScreen(): ReactNode {
	const isLoaded = usePageStore(({ loadStatus }) => loadStatus === "ready");
	const isPublished = usePageStore(({ publication }) => publication.status === "published");
	return (
		<Screen>
			<ScreenHeader dismissButton="close">
				{isLoaded && <PageStatusBadge />}
				{isPublished && <UnpublishButton />}
			</ScreenHeader>
			<PageLoadBoundary
				skeleton={
					<>
						<SkeletonBlock height={40} width="70%" borderRadius={RADII.tile} />
						<SkeletonBlock height={350} borderRadius={RADII.sheet} />
						<SkeletonBlock height={SIZES.headerButton} />
					</>
				}
			>
				<PublishingStep />
			</PageLoadBoundary>
		</Screen>
	);
}

/** The first step that the owner has not completed: account, handle, publishing, then sharing. */
function PublishingStep(): ReactNode {
	const { t } = useTranslation();
	const isGuest = useIsGuest();
	const { handle, status } = usePageStore(({ publication }) => publication);
	if (isGuest) {
		return (
			<ScrollBody>
				<SignUpPrompt
					illustration={<PublishIllustration />}
					title={t("share.guest.title")}
					message={t("share.guest.message")}
				/>
			</ScrollBody>
		);
	}
	if (status === "suspended") return <SuspendedView />;
	if (handle === null) return <ClaimHandleView />;
	return status === "published" ? <PublishedView handle={handle} /> : <DraftView handle={handle} />;
}
