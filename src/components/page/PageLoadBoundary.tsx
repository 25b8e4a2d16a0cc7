import type { ReactNode } from "react";
import { ErrorState } from "@/components/ui/ErrorState";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Skeleton } from "@/components/ui/Skeleton";
import { retryPageLoad, usePageStore } from "@/stores/pageStore";

interface PageLoadBoundaryProps {
	/** SkeletonBlock elements in the layout of `children`. */
	skeleton: ReactNode;
	children: ReactNode;
}

/** Renders `children` once the page is on the device, and the loading or error state before that. */
export function PageLoadBoundary({ skeleton, children }: PageLoadBoundaryProps): ReactNode {
	const loadStatus = usePageStore((state) => state.loadStatus);
	if (loadStatus === "ready") return children;
	return (
		<ScrollBody>
			{loadStatus === "loading" ? (
				<Skeleton>{skeleton}</Skeleton>
			) : (
				<ErrorState reason="unreachable" onRetry={retryPageLoad} />
			)}
		</ScrollBody>
	);
}
