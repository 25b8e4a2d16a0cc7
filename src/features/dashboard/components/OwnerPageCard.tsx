import { useNavigation } from "@react-navigation/native";
import { formatPageAddress, type PageStatus } from "@wijha/domain";
import Copy from "lucide-react-native/icons/copy";
import Globe from "lucide-react-native/icons/globe";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import QrCode from "lucide-react-native/icons/qr-code";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useOpenSitePage } from "@/components/account/useOpenSitePage";
import { useCopyPageLink } from "@/components/page/publishing/useCopyPageLink";
import { usePublishPage } from "@/components/page/publishing/usePublishPage";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { isolateLtr } from "@/lib/bidi";
import { useServices } from "@/services/services";
import { PageStatusCard } from "./PageStatusCard";

export function OwnerPageCard({
	handle,
	status,
}: {
	handle: string;
	status: PageStatus;
}): ReactNode {
	const { t } = useTranslation();
	const { publicBaseUrl } = useServices();
	const copyPageLink = useCopyPageLink(handle);
	// The zero-width space lets a long address wrap before the handle rather than inside it.
	const address = formatPageAddress(publicBaseUrl, `\u200b${handle}`);
	return (
		<PageStatusCard action={<StatusAction status={status} />}>
			<Text variant="figure" color="textSecondary">
				{isolateLtr(address)}
			</Text>
			{status === "draft" && (
				<Text variant="caption" color="textSecondary">
					{t("dashboard.draftHint")}
				</Text>
			)}
			{status === "published" && (
				<Button
					variant="link"
					icon={Copy}
					label={t("share.copyLink")}
					onPress={copyPageLink}
					style={styles.copyButton}
				/>
			)}
		</PageStatusCard>
	);
}

function StatusAction({ status }: { status: PageStatus }): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const openSitePage = useOpenSitePage();
	const openShareScreen = (): void => navigation.navigate("Share");
	const { publishPage, isPublishing } = usePublishPage(openShareScreen);

	if (status === "draft")
		return (
			<Button
				icon={Globe}
				label={t("dashboard.publish")}
				onPress={publishPage}
				isLoading={isPublishing}
			/>
		);
	if (status === "published")
		return <Button icon={QrCode} label={t("dashboard.shareQr")} onPress={openShareScreen} />;
	return (
		<>
			<Banner tone="error" message={t("dashboard.suspended")} />
			<Button
				icon={LifeBuoy}
				label={t("share.suspended.help")}
				onPress={() => openSitePage("help")}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	// The negative margin keeps the 44-point touch target from spreading the lines apart.
	copyButton: { alignSelf: "flex-start", marginTop: -4, marginBottom: -10 },
});
