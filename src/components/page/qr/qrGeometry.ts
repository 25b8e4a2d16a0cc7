import { encodeQR } from "qr";

const QUIET_ZONE_SIZE = 4;
const FINDER_PATTERN_SIZE = 7;
const MODULE_RADIUS = 0.4;
/** From the outside in: the ring, the gap inside it, and the centre. Each is one module further in. */
const FINDER_PATTERN_RADII = [2, 1.2, 0.8];

interface QrGeometry {
	/** The side length in modules, including the quiet zone. */
	size: number;
	/** An SVG path in module units, to be filled with the even-odd rule. */
	path: string;
}

interface Point {
	x: number;
	y: number;
}

type CornerRadii = [topLeft: number, topRight: number, bottomRight: number, bottomLeft: number];

export function buildQrGeometry(value: string): QrGeometry {
	const rows = encodeQR(value, "raw", { ecc: "medium", border: QUIET_ZONE_SIZE });
	const finderOrigins = listFinderOrigins(rows.length);
	const finderPaths = finderOrigins.flatMap(({ x, y }) =>
		FINDER_PATTERN_RADII.map((radius, inset) =>
			buildRoundedSquare({ x: x + inset, y: y + inset }, FINDER_PATTERN_SIZE - 2 * inset, [
				radius,
				radius,
				radius,
				radius,
			]),
		),
	);
	const modulePaths = rows
		.flatMap((row, y) => row.flatMap((isDark, x) => (isDark ? [{ x, y }] : [])))
		.filter((point) => !finderOrigins.some((origin) => isInFinderPattern(point, origin)))
		.map((point) => buildRoundedSquare(point, 1, getModuleRadii(rows, point)));
	return { size: rows.length, path: [...finderPaths, ...modulePaths].join("") };
}

function listFinderOrigins(size: number): Point[] {
	const nearOffset = QUIET_ZONE_SIZE;
	const farOffset = size - QUIET_ZONE_SIZE - FINDER_PATTERN_SIZE;
	return [
		{ x: nearOffset, y: nearOffset },
		{ x: farOffset, y: nearOffset },
		{ x: nearOffset, y: farOffset },
	];
}

function isInFinderPattern(point: Point, origin: Point): boolean {
	return [point.x - origin.x, point.y - origin.y].every(
		(offset) => offset >= 0 && offset < FINDER_PATTERN_SIZE,
	);
}

/** Rounds only the corners without a dark neighbour. Gaps between adjacent modules make decoders miss some codes. */
function getModuleRadii(rows: boolean[][], { x, y }: Point): CornerRadii {
	const getRadius = (offsetX: number, offsetY: number): number =>
		rows[y]?.[x + offsetX] || rows[y + offsetY]?.[x] ? 0 : MODULE_RADIUS;
	return [getRadius(-1, -1), getRadius(1, -1), getRadius(1, 1), getRadius(-1, 1)];
}

function buildRoundedSquare({ x, y }: Point, size: number, radii: CornerRadii): string {
	const [topLeft, topRight, bottomRight, bottomLeft] = radii;
	const right = x + size;
	const bottom = y + size;
	return [
		`M${x + topLeft} ${y}`,
		`H${right - topRight}${buildArc(topRight, right, y + topRight)}`,
		`V${bottom - bottomRight}${buildArc(bottomRight, right - bottomRight, bottom)}`,
		`H${x + bottomLeft}${buildArc(bottomLeft, x, bottom - bottomLeft)}`,
		`V${y + topLeft}${buildArc(topLeft, x + topLeft, y)}Z`,
	].join("");
}

function buildArc(radius: number, endX: number, endY: number): string {
	return radius === 0 ? "" : `A${radius} ${radius} 0 0 1 ${endX} ${endY}`;
}
