import {
	derivePageColors,
	FONT_NAMES,
	type FontId,
	type PageColors,
	resolvePageTheme,
} from "@wijha/domain";
import { getNameInitial, PREVIEW_IMAGE_SIZE, resolvePageName } from "@wijha/page-renderer";
import { escape as escapeMarkup } from "es-toolkit";
import { LRUCache } from "lru-cache";
import type { OverlayOptions } from "sharp";
import type { Dependencies } from "../dependencies";
import { resolveFontPath } from "./fontSubsets";
import type { PageVariant } from "./pageHandler";
import { readAvatar } from "./storedImages";

const MAX_CACHE_BYTES = 8_000_000;
const { width: WIDTH, height: HEIGHT } = PREVIEW_IMAGE_SIZE;
// WhatsApp crops a small preview to the central square, so the avatar and the name stay inside it.
const AVATAR = { centerY: 240, radius: 140, ringWidth: 12 };
const INITIAL_BOX: TextBox = { centerY: AVATAR.centerY, width: 150, height: 110 };
const NAME_BOX: TextBox = { centerY: 490, width: HEIGHT - 60, height: 120 };
const SHORT_NAME_BOX: TextBox = { ...NAME_BOX, height: 72 };
const MAX_SHORT_NAME_LENGTH = 18;
// The server has no fallback fonts, so any other character would be drawn as an empty box.
const UNSUPPORTED_CHARACTER_PATTERN = /[^ -~\u00c0-\u017f\u060c\u061b\u061f-\u06ff’–]/g;

interface TextBox {
	centerY: number;
	width: number;
	height: number;
}

/** Creates a function that draws a page's Open Graph JPEG once per version and language. */
export function createPreviewImageLoader(
	dependencies: Dependencies,
): (variant: PageVariant) => Promise<Buffer> {
	const cache = new LRUCache<string, Buffer, PageVariant>({
		maxSize: MAX_CACHE_BYTES,
		sizeCalculation: (image) => image.length,
		ignoreFetchAbort: true,
		fetchMethod: (_key, _staleImage, { context }) => drawPreviewImage(dependencies, context),
	});
	return (variant) =>
		cache.forceFetch(`${variant.page.version}:${variant.language}`, { context: variant });
}

async function drawPreviewImage(
	{ firestore }: Dependencies,
	{ page, language }: PageVariant,
): Promise<Buffer> {
	const { default: sharp } = await import("sharp");
	const theme = resolvePageTheme(page.content.page);
	const colors = derivePageColors(theme);
	const pageName = resolvePageName(page.content.page, language, page.handle).text;
	const drawableName = pageName.replace(UNSUPPORTED_CHARACTER_PATTERN, "").trim();
	const name = /[\p{L}\p{N}]/u.test(drawableName) ? drawableName : `@${page.handle}`;
	const fontId = /\p{Script=Arabic}/u.test(name) ? theme.fontAr : theme.fontEn;
	const avatar = await readAvatar(firestore, page, "full");
	const overlays = await Promise.all([
		avatar
			? drawAvatar(avatar)
			: drawText(getNameInitial(name), fontId, colors.textOnAccent, INITIAL_BOX),
		drawText(
			name,
			fontId,
			colors.textPrimary,
			name.length > MAX_SHORT_NAME_LENGTH ? NAME_BOX : SHORT_NAME_BOX,
		),
	]);
	return sharp(drawBackground(colors))
		.composite(overlays)
		.jpeg({ quality: 88, chromaSubsampling: "4:4:4" })
		.toBuffer();
}

function drawBackground({ background, backgroundTint, surface, accent }: PageColors): Buffer {
	const center = `cx="${WIDTH / 2}" cy="${AVATAR.centerY}"`;
	return Buffer.from(`<svg width="${WIDTH}" height="${HEIGHT}">
		<radialGradient id="tint" cy="0" r="1"><stop stop-color="${backgroundTint}"/><stop offset="1" stop-color="${background}"/></radialGradient>
		<rect width="100%" height="100%" fill="url(#tint)"/>
		<circle ${center} r="${AVATAR.radius + AVATAR.ringWidth}" fill="${surface}"/>
		<circle ${center} r="${AVATAR.radius - 1}" fill="${accent}"/>
	</svg>`);
}

async function drawAvatar(avatar: Buffer): Promise<OverlayOptions> {
	const { default: sharp } = await import("sharp");
	const { centerY, radius } = AVATAR;
	const mask = `<svg width="${2 * radius}" height="${2 * radius}"><circle cx="${radius}" cy="${radius}" r="${radius}"/></svg>`;
	const input = await sharp(avatar)
		.resize(2 * radius, 2 * radius)
		.composite([{ input: Buffer.from(mask), blend: "dest-in" }])
		.png()
		.toBuffer();
	return { input, left: WIDTH / 2 - radius, top: centerY - radius };
}

/** Draws `text` centred, at the largest size that fits the box. */
async function drawText(
	text: string,
	fontId: FontId,
	color: string,
	{ centerY, width, height }: TextBox,
): Promise<OverlayOptions> {
	const { default: sharp } = await import("sharp");
	const { data, info } = await sharp({
		text: {
			text: `<span foreground="${color}">${escapeMarkup(text)}</span>`,
			font: `${FONT_NAMES[fontId]} Bold`,
			fontfile: resolveFontPath(fontId, "bold"),
			width,
			height,
			align: "centre",
			rgba: true,
		},
	})
		.png()
		.toBuffer({ resolveWithObject: true });
	return {
		input: data,
		left: Math.round((WIDTH - info.width) / 2),
		top: Math.round(centerY - info.height / 2),
	};
}
