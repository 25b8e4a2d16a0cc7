import { drawDish, drawScene } from "./svgShapes";

const HEART_PATH = "M50 65C35 56 33 45 39 40c4-3.5 9-2 11 2 2-4 7-5.5 11-2 6 5 4 16-11 25Z";

export function drawCup(backgroundColor: string, drinkColor: string, hasLatteArt: boolean): string {
	const latteArt = `<path d="${HEART_PATH}" fill="#fdf3e1"/>
		<g fill="none" stroke="${drinkColor}" stroke-width="1.2" opacity=".6">
			<path d="${HEART_PATH}" transform="translate(14 14) scale(.72)"/>
			<path d="${HEART_PATH}" transform="translate(29 29) scale(.42)"/>
		</g>`;
	const reflection = `<path d="M35 45a16 16 0 0 1 10-10" fill="none" stroke="#fff" stroke-width="2" stroke-linecap="round" opacity=".3"/>`;
	return drawScene(
		backgroundColor,
		`${drawDish(39)}
		<rect x="70" y="46" width="19" height="8" rx="4" fill="#fff" transform="rotate(32 50 50)" filter="url(#shadow)"/>
		${drawDish(27, "#fff")}
		<circle cx="50" cy="50" r="23" fill="${drinkColor}"/>
		<circle cx="50" cy="50" r="22" fill="none" stroke="#6b3410" stroke-width="2" opacity=".35"/>
		${hasLatteArt ? latteArt : reflection}`,
	);
}

export function drawIcedDrink(
	backgroundColor: string,
	topColor: string,
	bottomColor: string,
): string {
	const iceCubes = [
		[36, 31, -12],
		[52, 34, 18],
		[41, 46, 8],
	].map(
		([x, y, angle]) =>
			`<rect width="12" height="12" rx="3" fill="#fff" opacity=".32" transform="translate(${x} ${y}) rotate(${angle})"/>`,
	);
	return drawScene(
		backgroundColor,
		`<linearGradient id="drink" x2="0" y2="1"><stop offset=".2" stop-color="${topColor}"/><stop offset=".85" stop-color="${bottomColor}"/></linearGradient>
		<rect y="74" width="100" height="26" fill="#2b1406" opacity=".1"/>
		<path d="M53 60 63 9" stroke="#3c2417" stroke-width="2.6" stroke-linecap="round"/>
		<path d="M29 21h42l-4.5 62a5 5 0 0 1-5 4.5h-23a5 5 0 0 1-5-4.5Z" fill="#fff" opacity=".55" filter="url(#shadow)"/>
		<path d="M31.5 28h37l-3.9 52a4 4 0 0 1-4 3.5H39.4a4 4 0 0 1-4-3.5Z" fill="url(#drink)"/>
		${iceCubes.join("")}
		<path d="m34.5 33 3 42" stroke="#fff" stroke-width="1.6" stroke-linecap="round" opacity=".5"/>`,
	);
}

export function drawCoffeePot(): string {
	return drawScene(
		"#6b3a22",
		`<linearGradient id="brass"><stop stop-color="#d9a441"/><stop offset=".4" stop-color="#f7dc94"/><stop offset="1" stop-color="#b07a24"/></linearGradient>
		<rect y="76" width="100" height="24" fill="#2b1406" opacity=".25"/>
		<g fill="url(#brass)" filter="url(#shadow)">
			<path d="M64 37c20-8 21 14 7 32" fill="none" stroke="#cf9c3c" stroke-width="3" stroke-linecap="round"/>
			<path d="M49 55C37 52 39 33 20 36c12-13 24-3 29 3Z"/>
			<path d="M45 34h22c-6 16-6 20 3 32 5 8 3 14 0 19H42c-3-5-5-11 0-19 9-12 9-16 3-32Z"/>
			<path d="M45 33c2-8 8-8 9.5-13L56 9l1.5 11C59 25 65 25 67 33Z"/><circle cx="56" cy="19" r="2.6"/>
		</g>
		<path d="M49 50h14M48.5 53h15M40 72h32M39.5 75h33" stroke="#8a5a17" stroke-width=".8"/>
		<path d="M14 74h18c-1 7-3 11-5.5 13h-7C17 85 15 81 14 74Z" fill="#fdf8ee" filter="url(#shadow)"/>
		<ellipse cx="23" cy="74" rx="8.6" ry="1.8" fill="#cf9c3c" stroke="#fdf8ee" stroke-width=".8"/>`,
	);
}
