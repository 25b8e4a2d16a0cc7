import { buildLinkUrl, isWellFormedTarget } from "./linkUrl";

describe("buildLinkUrl", () => {
	it("encodes the WhatsApp message as one parameter", () => {
		const message = "مرحباً ☕ 1+1 & more?\n#2";
		const url = new URL(buildLinkUrl("whatsapp", "+966512345678", message));
		expect([...url.searchParams]).toEqual([["text", message]]);
	});

	it("drops an unpaired surrogate from the WhatsApp message", () => {
		expect(buildLinkUrl("whatsapp", "+966512345678", "Hi😀\ud83d")).toBe(
			"https://wa.me/966512345678?text=Hi%F0%9F%98%80",
		);
	});
});

describe("isWellFormedTarget", () => {
	it.each([
		["website", "javascript:alert(1)"],
		["instagram", "//example.com"],
		["phone", "0512345678"],
		["whatsapp", "+966512345678?text=a"],
		["email", "hello@example.com?bcc=other@example.com"],
	])("refuses the stored %s target %j", (kind, target) => {
		expect(isWellFormedTarget(kind, target)).toBe(false);
	});
});
