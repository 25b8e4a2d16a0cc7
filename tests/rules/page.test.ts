import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
	ARABIC_FONT_IDS,
	BUTTON_STYLES,
	LANGUAGES,
	LATIN_FONT_IDS,
	MAX_LENGTHS,
	MAX_SHIFTS_PER_DAY,
	PRESET_THEME_FIELDS,
	THEME_PRESET_IDS,
} from "@wijha/domain";
import { range } from "es-toolkit";
import {
	collection,
	deleteDoc,
	deleteField,
	doc,
	getDoc,
	getDocs,
	setDoc,
} from "firebase/firestore";
import { createOpeningHours, createText, createUrl, LARGEST_PAGE_FIELDS } from "./largestDocuments";
import {
	createPageDocument,
	getDatabase,
	NON_OWNERS,
	PAGE_PATH,
	seedAccount,
	seedDocuments,
	updatePage,
} from "./rulesEnvironment";

const BIO = { ar: "قهوة", en: "Coffee" };
const CUSTOM_THEME_FIELDS = [
	{ bgColor: "#102030" },
	{ accentColor: "#102030" },
	{ fontAr: "alexandria" },
	{ fontEn: "lora" },
];

describe("page access", () => {
	beforeEach(() => seedAccount());

	it("allows the owner to read", () => assertSucceeds(getDoc(doc(getDatabase(), PAGE_PATH))));

	it("allows the owner to update", () => assertSucceeds(updatePage({ bio: BIO })));

	it.each(NON_OWNERS)("denies a read by %s", (client) =>
		assertFails(getDoc(doc(getDatabase(client), PAGE_PATH))),
	);

	it.each(NON_OWNERS)("denies an update by %s", (client) =>
		assertFails(updatePage({ bio: BIO }, client)),
	);

	it("denies listing pages", () => assertFails(getDocs(collection(getDatabase(), "pages"))));

	it("denies deletion by the owner", () => assertFails(deleteDoc(doc(getDatabase(), PAGE_PATH))));

	it("denies creation by the owner", async () => {
		await seedDocuments({ [PAGE_PATH]: null });

		await assertFails(setDoc(doc(getDatabase(), PAGE_PATH), createPageDocument()));
	});

	it("denies an update while the account is being deleted", async () => {
		await seedAccount({ page: { isDeleting: true } });

		await assertFails(updatePage({ bio: BIO }));
	});
});

describe("page fields", () => {
	beforeAll(() => seedAccount({ user: { plan: "pro", planExpiresAt: new Date("2999-01-01") } }));

	it("allows the largest valid update", () => assertSucceeds(updatePage(LARGEST_PAGE_FIELDS)));

	it.each([
		...LANGUAGES.map((defaultLang) => ({ defaultLang })),
		...THEME_PRESET_IDS.map((themeId) => ({ themeId })),
		...BUTTON_STYLES.map((buttonStyle) => ({ buttonStyle })),
		...ARABIC_FONT_IDS.map((fontAr) => ({ fontAr })),
		...LATIN_FONT_IDS.map((fontEn) => ({ fontEn })),
		{ timeZone: "America/Port-au-Prince" },
		{ openingHours: createOpeningHours([]) },
	])("allows %j", (fields) => assertSucceeds(updatePage(fields)));

	it("allows emoji up to the maximum length in UTF-16 code units", () =>
		assertSucceeds(updatePage({ bio: { ar: "", en: "😀".repeat(MAX_LENGTHS.bio / 2) } })));

	it.each([
		{ ownerId: "other" },
		{ handle: "dallah" },
		{ status: "published" },
		{ publishedAt: new Date(0) },
		{ isDeleting: true },
		{ plan: "pro" },
		{ role: "admin" },
		{ unknownKey: 1 },
	])("denies the server-written or unknown field %j", (fields) => assertFails(updatePage(fields)));

	it.each([
		["a removed field", { bio: deleteField() }],
		["an oversized displayName", { displayName: createText(MAX_LENGTHS.displayName + 1) }],
		["an oversized English bio", { bio: { ar: "", en: "x".repeat(MAX_LENGTHS.bio + 1) } }],
		["an oversized emoji bio", { bio: { ar: "😀".repeat(MAX_LENGTHS.bio / 2 + 1), en: "" } }],
		["a third language slot", { bio: { ...BIO, fr: "Café" } }],
		["a list as text", { bio: { ar: ["x"], en: "" } }],
		["an oversized avatarUrl", { avatarUrl: createUrl(MAX_LENGTHS.url + 1) }],
		["a local avatarUrl", { avatarUrl: "local:avatar.jpg" }],
		["an unknown defaultLang", { defaultLang: "fr" }],
		["an unknown themeId", { themeId: "paper2" }],
		["an unknown buttonStyle", { buttonStyle: "oval" }],
		["a Latin font as fontAr", { fontAr: "lora" }],
		["an Arabic font as fontEn", { fontEn: "cairo" }],
		["CSS in bgColor", { bgColor: "#102030;color:red" }],
		["a named accentColor", { accentColor: "red" }],
		["a three-letter countryCode", { countryCode: "SAU" }],
		["markup in timeZone", { timeZone: "<b>" }],
		["a string as hideBadge", { hideBadge: "true" }],
		["a number as showContactCard", { showContactCard: 1 }],
		["a missing weekday", { openingHours: { sunday: [] } }],
		["an eighth weekday", { openingHours: { ...createOpeningHours([]), holiday: [] } }],
		["hour 24 in a shift", { openingHours: createOpeningHours(["09:00-24:00"]) }],
		["two shifts in one string", { openingHours: createOpeningHours(["09:00-12:00,16:00-20:00"]) }],
		[
			"too many shifts",
			{ openingHours: createOpeningHours(Array(MAX_SHIFTS_PER_DAY + 1).fill("09:00-12:00")) },
		],
		["a skipped revision", { revision: 1_000_000 }],
		["a lower revision", { revision: 0 }],
		["a client time as updatedAt", { updatedAt: new Date(0) }],
		["text as a sequence number", { appliedSequenceNumbers: { device: "text" } }],
		["an oversized deviceId", { appliedSequenceNumbers: { ["x".repeat(721)]: 1 } }],
		["21 devices", { appliedSequenceNumbers: Object.fromEntries(range(21).entries()) }],
	])("denies %s", (_description, fields) => assertFails(updatePage(fields)));
});

describe("paid page fields", () => {
	it.each(CUSTOM_THEME_FIELDS)("denies %j on Free", async (fields) => {
		await seedAccount();

		await assertFails(updatePage(fields));
	});

	it.each(CUSTOM_THEME_FIELDS)("allows %j on Starter", async (fields) => {
		await seedAccount({ user: { plan: "starter" } });

		await assertSucceeds(updatePage(fields));
	});

	it.each(["free", "starter"])("denies hideBadge on %s", async (plan) => {
		await seedAccount({ user: { plan } });

		await assertFails(updatePage({ hideBadge: true }));
	});

	it.each([{ bgColor: "#102030" }, { hideBadge: true }])(
		"denies %j after Pro has expired",
		async (fields) => {
			await seedAccount({ user: { plan: "pro", planExpiresAt: new Date("2020-01-01") } });

			await assertFails(updatePage(fields));
		},
	);
});

describe("a page with paid values after a downgrade", () => {
	beforeEach(() => seedAccount({ page: LARGEST_PAGE_FIELDS }));

	it("allows editing other fields", () => assertSucceeds(updatePage({ bio: BIO })));

	it("allows clearing one custom value", () => assertSucceeds(updatePage({ bgColor: null })));

	it("allows clearing every paid value", () =>
		assertSucceeds(updatePage({ ...PRESET_THEME_FIELDS, hideBadge: false })));

	it("denies changing a custom value", () => assertFails(updatePage({ bgColor: "#FFFFFF" })));
});
