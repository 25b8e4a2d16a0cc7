import { detectTrafficSource } from "./trafficSources";

describe("detectTrafficSource", () => {
	it.each([
		["l.instagram.com", "instagram"],
		["com.instagram.android", "instagram"],
		["www.tiktok.com", "tiktok"],
		["snapchat.com", "snapchat"],
		["www.google.com", "other"],
		["notinstagram.com", "other"],
		[undefined, "direct"],
	])("attributes the referrer %s to %s", (referrerHost, expectedSource) => {
		expect(detectTrafficSource({ referrerHost, userAgent: "Safari" })).toBe(expectedSource);
	});

	it("attributes a QR code scanned inside a social app to the code", () => {
		expect(detectTrafficSource({ sourceParameter: "qr", userAgent: "Snapchat/12.92" })).toBe("qr");
	});

	it("ignores an unknown sourceParameter", () => {
		expect(detectTrafficSource({ sourceParameter: "flyer", userAgent: "Safari" })).toBe("direct");
	});
});
