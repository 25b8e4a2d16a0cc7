import { EMPTY_LOCALIZED_TEXT } from "@wijha/domain";
import { createTestLink } from "@wijha/domain/test";
import {
	applyLinkForm,
	changeAddressInput,
	createLinkFormValues,
	hasInvalidValues,
} from "./linkForm";

const LINK = createTestLink();
const VALUES = createLinkFormValues(LINK, false, "SA");
const LONG_TEXT = "a".repeat(301);

describe("changeAddressInput", () => {
	it.each([
		["website", false, "instagram.com/dallah", "instagram"],
		["website", false, "0512345678", "phone"],
		["telegram", false, "t.media", "website"],
		["website", true, "instagram.com/dallah", "website"],
		["instagram", true, "dallah.cafe", "instagram"],
		["instagram", true, "https://www.tiktok.com/@dallah", "tiktok"],
		["whatsapp", true, "05123456", "whatsapp"],
	])(
		"with kind %s and isKindChosen %s, a paste of %j gives %s",
		(kind, isKindChosen, input, expectedKind) => {
			const address = { kind, isKindChosen, input: "", countryCode: "SA" };
			expect(changeAddressInput(address, input).kind).toBe(expectedKind);
		},
	);

	it("keeps a chosen kind while the user types", () => {
		const address = { kind: "email", isKindChosen: true, input: "sara.a", countryCode: "SA" };
		expect(changeAddressInput(address, "sara.al").kind).toBe("email");
	});
});

describe("applyLinkForm", () => {
	it("returns an equal link for unchanged values", () => {
		expect(applyLinkForm(LINK, LINK, VALUES)).toEqual(LINK);
	});

	it("restores the initial target while the address is invalid", () => {
		const savedLink = { ...LINK, target: "https://example.co/" };
		const values = { ...VALUES, address: { ...VALUES.address, input: "example.c" } };
		expect(applyLinkForm(savedLink, LINK, values).target).toBe(LINK.target);
	});

	it("saves one label slot while the other is too long", () => {
		const values = { ...VALUES, label: { en: LONG_TEXT, ar: " \u200fقائمة " } };
		expect(applyLinkForm(LINK, LINK, values).label).toEqual({ en: "Link 1", ar: "قائمة" });
	});

	it("keeps the position and visibility that another device saved", () => {
		const savedLink = { ...LINK, position: 7, hidden: true };
		expect(applyLinkForm(savedLink, LINK, VALUES)).toEqual(savedLink);
	});

	it("clears the WhatsApp message of another kind", () => {
		const values = { ...VALUES, whatsappMessage: { en: "Hello", ar: "" } };
		expect(applyLinkForm(LINK, LINK, values).whatsappMessage).toEqual(EMPTY_LOCALIZED_TEXT);
	});
});

describe("hasInvalidValues", () => {
	it.each([
		["an invalid address", { address: { ...VALUES.address, input: "menu" } }, true],
		["a label over its maximum length", { label: { en: "", ar: LONG_TEXT } }, true],
		["an end at the start", { schedule: { startsAtMs: 5, endsAtMs: 5 } }, true],
		["an empty address", { address: { ...VALUES.address, input: "" } }, false],
		[
			"a long message that the kind does not use",
			{ whatsappMessage: { en: LONG_TEXT, ar: "" } },
			false,
		],
	])("for %s", (_name, changedValues, expectedResult) => {
		expect(hasInvalidValues({ ...VALUES, ...changedValues })).toBe(expectedResult);
	});
});
