import { drawDish, drawScene, scatterShape } from "./svgShapes";

export function drawCakeSlice(
	backgroundColor: string,
	spongeColor: string,
	toppingColor: string,
): string {
	return drawScene(
		backgroundColor,
		`<ellipse cx="50" cy="67" rx="43" ry="19" fill="#fbf7f0" filter="url(#shadow)"/>
		<ellipse cx="51" cy="68" rx="32" ry="11.5" fill="${toppingColor}" opacity=".4"/>
		<path d="m22 49 55-6v25l-55 6Z" fill="${spongeColor}" filter="url(#shadow)"/>
		<path d="m22 58 55-6M22 66l55-6" stroke="#fdf0d9" stroke-width="2.4"/>
		<path d="m22 49 36-22c10 2 17 8 19 16v3l-9 1c0 8-5 8-5 .5l-16 2c0 5-5 5-5 .5l-20 2Z" fill="${toppingColor}" stroke="${toppingColor}" stroke-linejoin="round"/>
		<path d="m33 45 17-10" stroke="#fff" stroke-width="1.4" stroke-linecap="round" opacity=".4"/>
		<path d="M53 37c-2-5 5-6 7-12 3 5 10 7 8 12-2 4-13 4-15 0Z" fill="#fffaf0" filter="url(#shadow)"/>`,
	);
}

export function drawDumplings(): string {
	return drawScene(
		"#5d7f78",
		`<radialGradient id="dough"><stop stop-color="#f3bd5c"/><stop offset="1" stop-color="#bf6f1c"/></radialGradient>
		${drawDish(40)}
		<g filter="url(#shadow)">${scatterShape('<circle r="8" fill="url(#dough)"/>', 11, 25)}</g>
		<path d="M30 42 52 28 30 56l34-22-26 33 33-21-17 25" fill="none" stroke="#5a260c" stroke-width="1.2" stroke-linejoin="round" stroke-linecap="round"/>
		${scatterShape('<ellipse rx="1" ry=".5" fill="#fff6df"/>', 44, 25)}`,
	);
}

export function drawShakshuka(): string {
	const eggs = [
		[39, 41],
		[62, 45],
		[47, 63],
	].map(
		([x, y]) =>
			`<g transform="translate(${x} ${y})"><path d="M-10-3C-9-12 5-12 9-5s0 15-8 15S-11 4-10-3Z" fill="#fffaf0"/><circle r="4.6" fill="#f7ae1e"/><circle cx="-1.4" cy="-1.5" r="1.1" fill="#ffe7a8"/></g>`,
	);
	return drawScene(
		"#dcc29b",
		`<rect x="80" y="45" width="36" height="10" rx="5" fill="#2a2523" transform="rotate(42 50 50)" filter="url(#shadow)"/>
		${drawDish(38, "#2a2523")}
		<circle cx="50" cy="50" r="33" fill="#c93d1d"/>
		${scatterShape('<ellipse rx="3" ry="1.8" fill="#a52a13"/>', 36, 30)}
		${eggs.join("")}
		${scatterShape('<path d="M0 0q2-2.5 4 0-2 2.5-4 0" fill="#4f8a35"/>', 15, 27)}`,
	);
}

export function drawFlatbread(): string {
	return drawScene(
		"#b9684a",
		`${drawDish(42)}${drawDish(34, "#e7b86c")}
		<circle cx="50" cy="50" r="28" fill="#66672a"/>
		${scatterShape('<ellipse rx="2" ry="1.2" fill="#464c1b"/>', 70, 26)}
		${scatterShape('<ellipse rx=".5" ry="1" fill="#f5e6bd"/>', 90, 27)}
		${scatterShape('<circle r="4" fill="#e9704b" stroke="#cd3d22" stroke-width="1.4"/>', 5, 21)}`,
	);
}
