import type { LocalizedText } from "../text";

export const LINK_KINDS = [
	"website",
	"whatsapp",
	"instagram",
	"tiktok",
	"snapchat",
	"phone",
	"maps",
	"email",
	"x",
	"youtube",
	"telegram",
	"facebook",
	"linkedin",
	"custom",
] as const;
export type LinkKind = (typeof LINK_KINDS)[number];

export const LINK_DISPLAY_STYLES = ["button", "featured", "icon"] as const;
export type LinkDisplayStyle = (typeof LINK_DISPLAY_STYLES)[number];

/** Page content in both languages, independent of the app's language. */
export const LINK_KIND_NAMES: Record<LinkKind, LocalizedText> = {
	website: { en: "Website", ar: "الموقع" },
	whatsapp: { en: "WhatsApp", ar: "واتساب" },
	instagram: { en: "Instagram", ar: "إنستغرام" },
	tiktok: { en: "TikTok", ar: "تيك توك" },
	snapchat: { en: "Snapchat", ar: "سناب شات" },
	phone: { en: "Phone", ar: "الهاتف" },
	maps: { en: "Location", ar: "الخريطة" },
	email: { en: "Email", ar: "البريد" },
	x: { en: "X", ar: "إكس" },
	youtube: { en: "YouTube", ar: "يوتيوب" },
	telegram: { en: "Telegram", ar: "تيليغرام" },
	facebook: { en: "Facebook", ar: "فيسبوك" },
	linkedin: { en: "LinkedIn", ar: "لينكدإن" },
	custom: { en: "Link", ar: "رابط" },
};

export type LinkError =
	| "required"
	| "tooLong"
	| "invalidUrl"
	| "unsupportedScheme"
	| "wrongSite"
	| "invalidUsername"
	| "invalidPhone"
	| "invalidEmail";
