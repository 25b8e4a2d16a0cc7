import { useNavigation } from "@react-navigation/native";
import { buildQrUrl } from "@wijha/domain";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { QR_BACKGROUND_COLOR, QrCode } from "@/components/page/qr/QrCode";
import { usePageTheme } from "@/components/page/usePageTheme";
import { Button } from "@/components/ui/Button";
import { EmptyState, IconIllustration } from "@/components/ui/EmptyState";
import { useServices } from "@/services/services";
import { usePageStore } from "@/stores/pageStore";
import { createThemedStyles, RADII } from "@/theme";

export function NoVisitsState(): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { handle, status } = usePageStore(({ publication }) => publication);
	const isPublished = handle !== null && status === "published";
	return (
		<EmptyState
			illustration={
				isPublished ? <QrIllustration handle={handle} /> : <IconIllustration icon={QrCodeIcon} />
			}
			title={t(status === "suspended" ? "share.suspended.title" : "analytics.empty.title")}
			message={t(`analytics.empty.${status}`)}
		>
			{status !== "suspended" && (
				<Button
					label={t(isPublished ? "dashboard.shareQr" : "analytics.empty.publish")}
					icon={isPublished ? QrCodeIcon : undefined}
					onPress={() => navigation.navigate("Share")}
				/>
			)}
		</EmptyState>
	);
}

/** The page's real code, so the first visit can be scanned from this screen. */
function QrIllustration({ handle }: { handle: string }): ReactNode {
	const styles = useStyles();
	const { publicBaseUrl } = useServices();
	const { accentColor } = usePageTheme();
	return (
		<View style={styles.qrCard}>
			<QrCode value={buildQrUrl(publicBaseUrl, handle)} color={accentColor} size={136} />
		</View>
	);
}

const useStyles = createThemedStyles(({ shadows }) => ({
	qrCard: {
		padding: 9,
		borderRadius: RADII.sheet,
		backgroundColor: QR_BACKGROUND_COLOR,
		boxShadow: shadows.medium,
		transform: [{ rotate: "-6deg" }],
	},
}));
