import {
	detectLinkKind,
	isSocialLinkKind,
	type LinkError,
	type LinkKind,
	parseLinkTarget,
} from "../../links";
import { type CountryCode, MAX_LENGTHS } from "../../page";
import type { Result } from "../../result";
import { EMPTY_LOCALIZED_TEXT, type LocalizedText } from "../../text";
import { createSynonymLookup, listKeywords } from "../comparisonKey";
import { splitByScript } from "../splitByScript";

export type LinkRowErrorCode = LinkError | "unknownNetwork" | "noLink";

export interface ImportedLink {
	linkKind: LinkKind;
	target: string;
	label: LocalizedText;
}

export const findLinkKindByName = createSynonymLookup<LinkKind>({
	whatsapp: "whatsapp, wa, واتساب, واتس, وتساب",
	instagram: "instagram, insta, ig, إنستغرام, انستقرام, انستجرام, انستا",
	tiktok: "tiktok, تيك توك",
	snapchat: "snapchat, snap, سناب شات, سناب",
	x: "x, twitter, إكس, تويتر",
	youtube: "youtube, yt, يوتيوب",
	telegram: "telegram, تيليغرام, تيليجرام, تلغرام, تليجرام, تلقرام",
	facebook: "facebook, fb, فيسبوك",
	linkedin: "linkedin, لينكدإن",
	phone: "phone, tel, mobile, الهاتف, الجوال",
	email: "email, البريد, البريد الإلكتروني, الإيميل",
});

/** Parses one URL, address, number or username. Its label can name the kind, as in "WhatsApp: 051 234 5678". */
export function parseLabelledLink(
	text: string,
	labelText: string,
	countryCode: CountryCode,
): Result<ImportedLink, LinkRowErrorCode> {
	const linkKind = resolveLinkKind(text, labelText);
	if (!linkKind) return { ok: false, error: "unknownNetwork" };
	const target = parseLinkTarget(linkKind, text, countryCode);
	return target.ok
		? {
				ok: true,
				value: { linkKind, target: target.value, label: parseLabel(labelText, linkKind) },
			}
		: target;
}

function resolveLinkKind(text: string, labelText: string): LinkKind | undefined {
	const keywords = listKeywords(labelText);
	const namedKinds = keywords.flatMap(
		(keyword, index) =>
			findLinkKindByName(keyword) ?? findLinkKindByName(keyword + keywords[index + 1]) ?? [],
	);
	const namedNetwork = namedKinds.find(isSocialLinkKind);
	const detectedKind = detectLinkKind(text);

	if (detectedKind === "phone") return namedKinds.includes("whatsapp") ? "whatsapp" : "phone";
	if (text.startsWith("@")) return namedNetwork;
	// In "Instagram: dallah.cafe" the username only looks like a host name.
	if (/^[\w.]+$/.test(text) && namedNetwork && findLinkKindByName(labelText)) return namedNetwork;
	return detectedKind ?? (/^[^/]+@/.test(text) ? "email" : "website");
}

/** An empty label shows the kind's name in both languages. Text beyond the maximum is a sentence, not a label. */
function parseLabel(labelText: string, linkKind: LinkKind): LocalizedText {
	if (labelText.length > 2 * MAX_LENGTHS.label || findLinkKindByName(labelText) === linkKind)
		return EMPTY_LOCALIZED_TEXT;
	const label = splitByScript(labelText);
	return Math.max(label.en.length, label.ar.length) > MAX_LENGTHS.label
		? EMPTY_LOCALIZED_TEXT
		: label;
}
