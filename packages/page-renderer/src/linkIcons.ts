import type { IconDefinition } from "@fortawesome/free-brands-svg-icons";
import { faFacebook } from "@fortawesome/free-brands-svg-icons/faFacebook";
import { faInstagram } from "@fortawesome/free-brands-svg-icons/faInstagram";
import { faLinkedinIn } from "@fortawesome/free-brands-svg-icons/faLinkedinIn";
import { faSnapchat } from "@fortawesome/free-brands-svg-icons/faSnapchat";
import { faTelegram } from "@fortawesome/free-brands-svg-icons/faTelegram";
import { faTiktok } from "@fortawesome/free-brands-svg-icons/faTiktok";
import { faWhatsapp } from "@fortawesome/free-brands-svg-icons/faWhatsapp";
import { faXTwitter } from "@fortawesome/free-brands-svg-icons/faXTwitter";
import { faYoutube } from "@fortawesome/free-brands-svg-icons/faYoutube";
import type { LucideIconData } from "@lucide/icons";
import { buildLucideSvg } from "@lucide/icons/build";
import globe from "@lucide/icons/icons/globe";
import link from "@lucide/icons/icons/link";
import mail from "@lucide/icons/icons/mail";
import mapPin from "@lucide/icons/icons/map-pin";
import phone from "@lucide/icons/icons/phone";
import utensils from "@lucide/icons/icons/utensils";
import type { LinkKind } from "@wijha/domain";

export type BlockIconName = LinkKind | "menu";

/** SVG markup in `currentColor`, drawn by both the public page and the app. */
export const BLOCK_ICONS: Record<BlockIconName, string> = {
	website: renderStrokeIcon(globe),
	whatsapp: renderBrandIcon(faWhatsapp),
	instagram: renderBrandIcon(faInstagram),
	tiktok: renderBrandIcon(faTiktok),
	// Without its second subpath the ghost is solid, and as heavy as the other marks.
	snapchat: renderBrandIcon(faSnapchat).replace(/zm[^"]+/, "z"),
	phone: renderStrokeIcon(phone),
	maps: renderStrokeIcon(mapPin),
	email: renderStrokeIcon(mail),
	x: renderBrandIcon(faXTwitter),
	youtube: renderBrandIcon(faYoutube),
	telegram: renderBrandIcon(faTelegram),
	facebook: renderBrandIcon(faFacebook),
	linkedin: renderBrandIcon(faLinkedinIn),
	custom: renderStrokeIcon(link),
	menu: renderStrokeIcon(utensils),
};

export function renderStrokeIcon(icon: LucideIconData): string {
	// Inline SVG needs none of these attributes, and the random `key` values do not compress.
	return buildLucideSvg(icon, { strokeWidth: 1.75 }).replace(/ (?:xmlns|class|key)="[^"]*"/g, "");
}

function renderBrandIcon({ icon: [width, height, , , pathData] }: IconDefinition): string {
	return `<svg viewBox="0 0 ${width} ${height}" fill="currentColor"><path d="${pathData}"/></svg>`;
}
