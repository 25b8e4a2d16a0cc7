import { buildQrUrl } from "@wijha/domain";
import { clamp } from "es-toolkit";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { PageThumbnail } from "@/components/page/PageThumbnail";
import { QR_BACKGROUND_COLOR, QrCode } from "@/components/page/qr/QrCode";
import { usePageTheme } from "@/components/page/usePageTheme";
import { usePublicContent } from "@/components/page/usePublicContent";
import { useServices } from "@/services/services";
import { useSettingsStore } from "@/stores/settingsStore";
import { createThemedStyles, RADII } from "@/theme";

/** The approximate height of the header, text and buttons around the illustration. */
const SURROUNDING_HEIGHT = 520;
const MIN_HEIGHT = 170;
const MAX_HEIGHT = 340;

/** The owner's page with a QR code in its colour. Without a handle the code opens Wijha's home page. */
export function PublishIllustration({ handle }: { handle?: string }): ReactNode {
	const styles = useStyles();
	const { publicBaseUrl } = useServices();
	const content = usePublicContent();
	const { accentColor } = usePageTheme();
	const language = useSettingsStore((settings) => settings.editingLanguage);
	const height = clamp(useWindowDimensions().height - SURROUNDING_HEIGHT, MIN_HEIGHT, MAX_HEIGHT);
	return (
		<View aria-hidden style={[styles.illustration, { paddingEnd: height * 0.2 }]}>
			<PageThumbnail
				content={content}
				language={language}
				width={height * 0.58}
				height={height}
				style={styles.page}
			/>
			<View style={styles.qrTile}>
				<QrCode
					value={handle ? buildQrUrl(publicBaseUrl, handle) : publicBaseUrl}
					color={accentColor}
					size={height * 0.36}
				/>
			</View>
		</View>
	);
}

const useStyles = createThemedStyles(({ shadows }) => ({
	illustration: { alignSelf: "center" },
	page: { boxShadow: shadows.high, transform: [{ rotate: "-3deg" }] },
	qrTile: {
		position: "absolute",
		end: 0,
		bottom: "8%",
		padding: 5,
		borderRadius: RADII.control,
		backgroundColor: QR_BACKGROUND_COLOR,
		boxShadow: shadows.high,
		transform: [{ rotate: "6deg" }],
	},
}));
