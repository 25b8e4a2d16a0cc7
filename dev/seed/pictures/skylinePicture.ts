import { drawScene, scatterShape } from "./svgShapes";

export function drawNightSkyline(): string {
	return drawScene(
		"#141a3a",
		`<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#171d4a"/><stop offset=".5" stop-color="#59408c"/><stop offset=".82" stop-color="#f59a62"/></linearGradient>
		<rect width="100" height="100" fill="url(#sky)"/>
		<g transform="translate(0 -38)">${scatterShape('<circle r=".5" fill="#fff" opacity=".8"/>', 22, 42)}</g>
		<path d="M66 18a11 11 0 1 0 11 15 9.5 9.5 0 0 1-11-15Z" fill="#e3fbb4"/>
		<path d="M0 100V74h10v-5h9v6h7V54h-2v-3h3V40h-1.5v-2.5H28L30.5 26 33 37.5h2.5V40H34v11h3v3h-2v19h7v-5c0-8 7-11 11.5-15l.5-5 .5 5C59 57 66 60 66 68v5h6V62h3l2-9 2 9h3v14h7v-6h11v30Z" fill="#0b0d1c"/>
		<path d="M46 84v-5a2 2 0 0 1 4 0v5Zm6 0v-5a2 2 0 0 1 4 0v5Zm6 0v-5a2 2 0 0 1 4 0v5ZM29.5 48v-4h2v4Z" fill="#b9f25c"/>`,
	);
}
