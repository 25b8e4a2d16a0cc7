import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { usePageDesign } from "@/components/page/design/PageDesignContext";
import { ArtworkAvatar } from "./ArtworkAvatar";
import { ArtworkQrTile } from "./ArtworkQrTile";
import { ArtworkCaptions, ArtworkNames, ArtworkUrl } from "./ArtworkText";
import type { ArtworkPartProps, ArtworkQrProps } from "./artworkSubject";
import { StarPattern } from "./StarPattern";

const HEIGHT = 178;
/** Story viewers draw their own controls over the top 250 px, and a reply field over the bottom. */
const SAFE_INSETS = { top: 23, bottom: 16 };
/** A story is read on a phone screen, which is narrower than the printed card. */
const TEXT_SCALE = 1.15;

export function StoryImage({
	subject,
	unit,
	renderQrCode,
}: ArtworkPartProps & ArtworkQrProps): ReactNode {
	const { colors } = usePageDesign();
	const textUnit = unit * TEXT_SCALE;
	return (
		<>
			<View style={StyleSheet.absoluteFill}>
				<Svg width={100 * unit} height={HEIGHT * unit} viewBox={`0 0 100 ${HEIGHT}`}>
					<StarPattern height={HEIGHT} />
					<Path d="M0 49Q50 21 100 49V168.5H0Z" fill={colors.background} />
					<Path
						d="M0 51.2Q50 22.8 100 51.2M0 166.5H100"
						fill="none"
						stroke={colors.textAccent}
						strokeWidth={0.25}
					/>
				</Svg>
			</View>
			<View
				style={[
					styles.content,
					{ paddingTop: SAFE_INSETS.top * unit, paddingBottom: SAFE_INSETS.bottom * unit },
				]}
			>
				<ArtworkAvatar subject={subject} unit={unit} size={23} />
				<ArtworkNames subject={subject} unit={textUnit} />
				<ArtworkQrTile renderQrCode={renderQrCode} size={64 * unit} />
				<View>
					<ArtworkCaptions subject={subject} unit={textUnit} />
					<ArtworkUrl subject={subject} unit={textUnit} />
				</View>
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	content: { flex: 1, alignItems: "center", justifyContent: "space-between" },
});
