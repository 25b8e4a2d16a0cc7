import { formatPageAddress } from "@wijha/domain";
import Globe from "lucide-react-native/icons/globe";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { usePublishPage } from "@/components/page/publishing/usePublishPage";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Text } from "@/components/ui/Text";
import { isolateLtr } from "@/lib/bidi";
import { useServices } from "@/services/services";
import { useIsOnline } from "@/stores/connectionStore";
import { usePageStore } from "@/stores/pageStore";
import { createThemedStyles, RADII } from "@/theme";
import { OfflineBanner } from "./OfflineBanner";
import { PublishIllustration } from "./PublishIllustration";

export function DraftView({ handle }: { handle: string }): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const { publicBaseUrl } = useServices();
	const isOnline = useIsOnline();
	const isEmpty = usePageStore(({ content }) => content.blocks.length === 0);
	const { publishPage, isPublishing } = usePublishPage();
	return (
		<ScrollBody
			footer={
				<>
					{!isOnline && <OfflineBanner />}
					<Button
						icon={Globe}
						label={t("share.draft.publish")}
						isDisabled={!isOnline}
						isLoading={isPublishing}
						onPress={publishPage}
					/>
				</>
			}
		>
			<EmptyState
				illustration={<PublishIllustration handle={handle} />}
				title={t("share.draft.title")}
				message={t(isEmpty ? "share.draft.emptyMessage" : "share.draft.message")}
			>
				<View style={styles.address}>
					<Text variant="figure" align="center">
						{isolateLtr(formatPageAddress(publicBaseUrl, handle))}
					</Text>
				</View>
			</EmptyState>
		</ScrollBody>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	address: {
		paddingHorizontal: 16,
		paddingVertical: 10,
		borderRadius: RADII.tile,
		backgroundColor: colors.surfaceSecondary,
	},
}));
