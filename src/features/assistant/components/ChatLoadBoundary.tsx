import type { ReactNode } from "react";
import { View } from "react-native";
import { PageLoadBoundary } from "@/components/page/PageLoadBoundary";
import { ErrorState } from "@/components/ui/ErrorState";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { useIsOnline } from "@/stores/connectionStore";
import type { Conversation } from "../conversation";

interface ChatLoadBoundaryProps {
	conversation: Conversation;
	onRetry(): void;
	children: ReactNode;
}

/** Renders `children` once both the history and the page have loaded. */
export function ChatLoadBoundary({
	conversation: { messages, loadError },
	onRetry,
	children,
}: ChatLoadBoundaryProps): ReactNode {
	const isOnline = useIsOnline();
	if (messages) return <PageLoadBoundary skeleton={<ChatSkeleton />}>{children}</PageLoadBoundary>;
	return (
		<ScrollBody>
			{loadError || !isOnline ? (
				<ErrorState reason={loadError ?? "unreachable"} onRetry={onRetry} />
			) : (
				<Skeleton>
					<ChatSkeleton />
				</Skeleton>
			)}
		</ScrollBody>
	);
}

function ChatSkeleton(): ReactNode {
	return (
		<>
			<View style={{ alignItems: "flex-end" }}>
				<SkeletonBlock height={42} width="55%" />
			</View>
			<SkeletonBlock height={14} width="90%" />
			<SkeletonBlock height={14} width="45%" />
			<SkeletonBlock height={136} />
			<SkeletonBlock height={136} />
		</>
	);
}
