import { range } from "es-toolkit";

/** Wraps `shapes`, drawn on a 100 by 100 grid, in a lit background. They can use the `shadow` filter. */
export function drawScene(backgroundColor: string, shapes: string): string {
	return `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="720" viewBox="0 0 100 100">
		<filter id="shadow" x="-30%" y="-30%" width="170%" height="170%">
			<feDropShadow dx="1.2" dy="2" stdDeviation="1.6" flood-color="#2b1406" flood-opacity=".32"/>
		</filter>
		<linearGradient id="light" x2="1" y2="1">
			<stop stop-color="#fff" stop-opacity=".3"/><stop offset="1" stop-color="#2b1406" stop-opacity=".14"/>
		</linearGradient>
		<rect width="100" height="100" fill="${backgroundColor}"/>
		<rect width="100" height="100" fill="url(#light)"/>
		${shapes}
	</svg>`;
}

/** Draws a dish from above, at the centre of the scene. */
export function drawDish(radius: number, color = "#fbf7f0"): string {
	return `<circle cx="50" cy="50" r="${radius}" fill="${color}" filter="url(#shadow)"/>
		<circle cx="50" cy="50" r="${radius * 0.8}" fill="#2b1406" opacity=".045"/>`;
}

/** Spreads copyCount copies of `shape` evenly over a disc at the centre of the scene. */
export function scatterShape(shape: string, copyCount: number, radius: number): string {
	const goldenAngleDegrees = 137.5;
	return range(copyCount)
		.map((index) => {
			const distance = radius * Math.sqrt((index + 0.3) / copyCount);
			return `<g transform="translate(50 50) rotate(${index * goldenAngleDegrees}) translate(${distance} 0)">${shape}</g>`;
		})
		.join("");
}
