import { resolvePageName } from "@wijha/page-renderer";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { usePageDesign } from "@/components/page/design/PageDesignContext";
import { PageDesignText } from "@/components/page/design/PageDesignText";
import { ScaledView } from "@/components/page/design/ScaledView";
import { QR_BACKGROUND_COLOR, QrCode } from "@/components/page/qr/QrCode";
import { useSettingsStore } from "@/stores/settingsStore";
import { createThemedStyles, LIGHT_THEME, RADII } from "@/theme";
import { Artwork } from "../artwork/Artwork";
import type { ArtworkSubject } from "../artwork/artworkSubject";
import { fitText } from "../artwork/fitText";
import { EXPORT_FORMATS, type ExportFormatId } from "../exportFormats";

const MIN_HEIGHT = 160;
const ARTWORK_LAYOUT_WIDTH = 360;
const QR_CARD_PADDING = 10;
const QR_CARD_NAME_HEIGHT = 34;

interface ArtworkPreviewProps {
	formatId: ExportFormatId;
	subject: ArtworkSubject;
}

/** Shows the selected format as large as the free space allows. */
export function ArtworkPreview({ formatId, subject }: ArtworkPreviewProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const { theme } = usePageDesign();
	const [bounds, setBounds] = useState({ width: MIN_HEIGHT, height: MIN_HEIGHT });
	const { widthPx, heightPx } = EXPORT_FORMATS[formatId];
	const scale = Math.min(bounds.width / widthPx, bounds.height / heightPx);
	return (
		<View
			accessible
			role="img"
			aria-label={t("share.imageLabel", {
				format: t(`share.formats.${formatId}.name`),
				url: subject.displayUrl,
			})}
			onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setBounds(layout)}
			style={styles.container}
		>
			<Animated.View key={formatId} entering={FadeIn} style={styles.centered}>
				{formatId === "qr" ? (
					<QrCard
						subject={subject}
						width={Math.min(bounds.width, bounds.height - QR_CARD_NAME_HEIGHT)}
					/>
				) : (
					<ScaledView
						width={widthPx * scale}
						height={heightPx * scale}
						layoutWidth={ARTWORK_LAYOUT_WIDTH}
						style={styles.artwork}
					>
						<Artwork
							formatId={formatId}
							subject={subject}
							width={ARTWORK_LAYOUT_WIDTH}
							renderQrCode={(size) => (
								<QrCode value={subject.qrUrl} color={theme.accentColor} size={size} />
							)}
						/>
					</ScaledView>
				)}
			</Animated.View>
		</View>
	);
}

/** White in both appearances, so that a customer can scan it from the screen. */
function QrCard({ subject, width }: { subject: ArtworkSubject; width: number }): ReactNode {
	const styles = useStyles();
	const { theme } = usePageDesign();
	const language = useSettingsStore((settings) => settings.appLanguage);
	const pageName = resolvePageName(subject.page, language, subject.handle);
	const { fontSize } = fitText(pageName.text, {
		width: width - 4 * QR_CARD_PADDING,
		minFontSize: 13,
		maxFontSize: 19,
	});
	return (
		<View style={[styles.qrCard, { width, height: width + QR_CARD_NAME_HEIGHT }]}>
			<QrCode value={subject.qrUrl} color={theme.accentColor} size={width - 2 * QR_CARD_PADDING} />
			<PageDesignText
				{...pageName}
				fontSize={fontSize}
				color={LIGHT_THEME.colors.textPrimary}
				align="center"
				numberOfLines={1}
				style={styles.name}
			/>
		</View>
	);
}

const useStyles = createThemedStyles(({ shadows }) => ({
	container: { flex: 1, minHeight: MIN_HEIGHT },
	// Absolute, so that the size of the content does not feed back into the measured bounds.
	centered: {
		position: "absolute",
		width: "100%",
		height: "100%",
		alignItems: "center",
		justifyContent: "center",
	},
	artwork: { borderRadius: RADII.tile, boxShadow: shadows.high },
	qrCard: {
		padding: QR_CARD_PADDING,
		borderRadius: RADII.sheet,
		backgroundColor: QR_BACKGROUND_COLOR,
		boxShadow: shadows.medium,
	},
	name: { paddingHorizontal: QR_CARD_PADDING },
}));
