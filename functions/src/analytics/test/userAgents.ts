const IPHONE_WEBKIT =
	"Mozilla/5.0 (iPhone; CPU iPhone OS 17_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko)";
const ANDROID_WEB_VIEW =
	"Mozilla/5.0 (Linux; Android 14; Pixel 8 Build/AP2A; wv) AppleWebKit/537.36 (KHTML, like Gecko) Version/4.0 Chrome/126.0.6478.71 Mobile Safari/537.36";

export const SAFARI_USER_AGENT = `${IPHONE_WEBKIT} Version/17.5 Mobile/15E148 Safari/604.1`;

export const IN_APP_BROWSERS = [
	{
		source: "instagram",
		platform: "iOS",
		userAgent: `${IPHONE_WEBKIT} Mobile/15E148 Instagram 339.0.3.12.91 (iPhone15,2; iOS 17_5; ar_SA; ar; scale=3.00; 1179x2556; 619461904)`,
	},
	{
		source: "instagram",
		platform: "Android",
		userAgent: `${ANDROID_WEB_VIEW} Instagram 339.0.0.30.105 Android (34/14; 420dpi; 1080x2205; Google/google; Pixel 8; shiba; shiba; en_US; 620232110)`,
	},
	{
		source: "tiktok",
		platform: "Android",
		userAgent: `${ANDROID_WEB_VIEW} trill_350503 JsSdk/1.0 NetType/WIFI Channel/googleplay AppName/musical_ly app_version/35.5.3 BytedanceWebview/d8a21c6`,
	},
	{
		source: "snapchat",
		platform: "iOS",
		userAgent: `${IPHONE_WEBKIT} Version/17.5 Mobile/15E148 Snapchat/12.92.0.46 (like Safari/8618.2.12.10.9, panda)`,
	},
];

export const CRAWLER_USER_AGENTS = [
	"Mozilla/5.0 (compatible; Googlebot/2.1; +http://www.google.com/bot.html)",
	"Mozilla/5.0 (compatible; Snap URL Preview Service; bot; snapchat; https://developers.snap.com/robots)",
	"facebookexternalhit/1.1",
	"WhatsApp/2.23.20.0 A",
	"",
];
