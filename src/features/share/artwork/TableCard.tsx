import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { usePageDesign } from "@/components/page/design/PageDesignContext";
import { ArtworkAvatar } from "./ArtworkAvatar";
import { ArtworkQrTile } from "./ArtworkQrTile";
import { ArtworkCaptions, ArtworkNames, ArtworkUrl } from "./ArtworkText";
import type { ArtworkPartProps, ArtworkQrProps } from "./artworkSubject";
import { StarPattern } from "./StarPattern";

const HEIGHT = 141;
/** About 6 mm, so that a printer's unprintable margin or a card holder covers only the pattern. */
const FRAME_WIDTH = 6;

export function TableCard({
	subject,
	unit,
	renderQrCode,
}: ArtworkPartProps & ArtworkQrProps): ReactNode {
	const { colors } = usePageDesign();
	return (
		<>
			<View style={StyleSheet.absoluteFill}>
				<Svg width={100 * unit} height={HEIGHT * unit} viewBox={`0 0 100 ${HEIGHT}`}>
					<StarPattern height={HEIGHT} />
					<Path d={buildArchPath(FRAME_WIDTH)} fill={colors.background} />
					<Path
						d={buildArchPath(FRAME_WIDTH + 1.8)}
						fill="none"
						stroke={colors.textAccent}
						strokeWidth={0.22}
					/>
				</Svg>
			</View>
			<View style={[styles.content, { paddingTop: 12 * unit, paddingBottom: 11 * unit }]}>
				<ArtworkAvatar subject={subject} unit={unit} size={15} />
				<ArtworkNames subject={subject} unit={unit} />
				<ArtworkQrTile renderQrCode={renderQrCode} size={58 * unit} />
				<View>
					<ArtworkCaptions subject={subject} unit={unit} />
					<ArtworkUrl subject={subject} unit={unit} />
				</View>
			</View>
		</>
	);
}

/** A round arch whose top, sides and base are `inset` from the card's edges. */
function buildArchPath(inset: number): string {
	const radius = 50 - inset;
	return `M${inset} ${HEIGHT - inset}V50A${radius} ${radius} 0 0 1 ${100 - inset} 50V${HEIGHT - inset}Z`;
}

const styles = StyleSheet.create({
	content: { flex: 1, alignItems: "center", justifyContent: "space-between" },
});
