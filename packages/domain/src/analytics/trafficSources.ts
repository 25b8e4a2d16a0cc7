export const TRAFFIC_SOURCES = [
	"qr",
	"instagram",
	"tiktok",
	"snapchat",
	"other",
	"direct",
] as const;
export type TrafficSource = (typeof TRAFFIC_SOURCES)[number];

// On Android the referrer of an app is android-app://<package name>.
const SOCIAL_APPS = [
	{
		source: "instagram",
		referrerPattern: /(^|\.)instagram\.com$|^com\.instagram\./,
		userAgentPattern: /Instagram/,
	},
	{
		source: "tiktok",
		referrerPattern: /(^|\.)tiktok\.com$|^com\.zhiliaoapp\./,
		userAgentPattern: /musical_ly|Bytedance/,
	},
	{
		source: "snapchat",
		referrerPattern: /(^|\.)snapchat\.com$|^com\.snapchat\./,
		userAgentPattern: /Snapchat/,
	},
] as const;

interface VisitOrigin {
	/** The `s` parameter of the page's URL. */
	sourceParameter?: string;
	referrerHost?: string;
	userAgent: string;
}

export function detectTrafficSource({
	sourceParameter,
	referrerHost = "",
	userAgent,
}: VisitOrigin): TrafficSource {
	if (sourceParameter === "qr") return "qr";
	// In-app browsers often send no referrer, but name their app in the user agent.
	const socialApp = SOCIAL_APPS.find(
		({ referrerPattern, userAgentPattern }) =>
			referrerPattern.test(referrerHost) || userAgentPattern.test(userAgent),
	);
	if (socialApp) return socialApp.source;
	return referrerHost === "" ? "direct" : "other";
}
