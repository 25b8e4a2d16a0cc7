import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { Path, Rect } from "react-native-svg";
import { usePageDesign } from "@/components/page/design/PageDesignContext";

const TILE_SIZE = 12.5;
const VERTEX_COUNT = 16;
/** The ratio at which the star is the outline of two squares, 45 degrees apart. */
const INNER_RADIUS_RATIO = Math.cos(Math.PI / 4) / Math.cos(Math.PI / 8);

/** Eight-pointed stars on the accent colour, for an Svg whose viewBox is 100 wide. */
export function StarPattern({ height }: { height: number }): ReactNode {
	const { colors } = usePageDesign();
	return (
		<>
			<Rect width={100} height={height} fill={colors.accent} />
			<Path
				d={buildPatternPath(height)}
				fill="none"
				stroke={colors.textOnAccent}
				strokeOpacity={0.24}
				strokeWidth={0.2}
			/>
		</>
	);
}

function buildPatternPath(height: number): string {
	const starPaths: string[] = [];
	for (let y = 0; y < height + TILE_SIZE / 2; y += TILE_SIZE) {
		for (let x = 0; x <= 100; x += TILE_SIZE) {
			starPaths.push(buildStarPath(x, y, TILE_SIZE / 2), buildStarPath(x, y, TILE_SIZE / 5));
		}
	}
	return starPaths.join("");
}

function buildStarPath(centerX: number, centerY: number, outerRadius: number): string {
	const vertices = range(VERTEX_COUNT).map((index) => {
		const angle = (index / VERTEX_COUNT) * 2 * Math.PI;
		const radius = index % 2 === 0 ? outerRadius : outerRadius * INNER_RADIUS_RATIO;
		return `${(centerX + radius * Math.cos(angle)).toFixed(2)} ${(centerY + radius * Math.sin(angle)).toFixed(2)}`;
	});
	return `M${vertices.join("L")}Z`;
}
