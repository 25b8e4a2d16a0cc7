import { type OpeningHours, type PageContent, WEEKDAYS } from "@wijha/domain";
import { createTestContent, createTestLink, createTestLinks } from "@wijha/domain/test";
import { range } from "es-toolkit";
import { writePageContent } from "../../../dev/seed/createAccount";
import { startTestSite } from "./test/testSite";

jest.mock("firebase-functions/logger");

const LOOKUP_EXPIRY_MS = 1001;

/** Publishes `content` as /cafe and loads it once, so that every cache holds it. */
async function startCachedSite(
	content: PageContent = createTestContent({ blocks: createTestLinks(8) }),
) {
	const site = await startTestSite();
	const { uid } = await site.createOwner({ handle: "cafe", plan: "pro", content });
	return { ...site, uid, initialHtml: await site.fetchText("/cafe") };
}

it("shares one lookup between the requests of one second", async () => {
	const site = await startCachedSite();
	const getAll = jest.spyOn(site.firestore, "getAll");
	site.advanceClock(LOOKUP_EXPIRY_MS);

	await Promise.all(range(10).map(() => site.fetchText("/cafe")));
	await site.fetchText("/cafe");

	// One call reads the handle, and one the page and its owner.
	expect(getAll).toHaveBeenCalledTimes(2);
});

it("shows a saved edit after the lookup expires", async () => {
	const site = await startCachedSite();
	await writePageContent(
		site.firestore,
		site.uid,
		createTestContent({ blocks: [createTestLink({ label: { en: "Edited", ar: "" } })] }),
	);

	site.advanceClock(LOOKUP_EXPIRY_MS);

	expect(await site.fetchText("/cafe")).toContain("Edited");
});

it("stops serving an unpublished page after the lookup expires", async () => {
	const site = await startCachedSite();
	await site.callFunction("setPageStatus", { status: "draft" }, { uid: site.uid });

	site.advanceClock(LOOKUP_EXPIRY_MS);

	expect((await site.fetchPath("/cafe")).status).toBe(404);
});

it("applies the Free limits when the plan expires without a write", async () => {
	const site = await startCachedSite();

	site.clock.now = new Date("2028-02-01");

	expect(site.initialHtml).toContain("Link 6");
	expect(await site.fetchText("/cafe")).not.toContain("Link 6");
});

it("shows a scheduled link only between its start and its end", async () => {
	const link = createTestLink({
		startsAtMs: Date.parse("2027-01-08T12:01Z"),
		endsAtMs: Date.parse("2027-01-08T12:02Z"),
	});
	const site = await startCachedSite(createTestContent({ blocks: [link] }));

	site.advanceClock(60_000);
	const htmlAtStart = await site.fetchText("/cafe");
	site.advanceClock(60_000);
	const htmlAtEnd = await site.fetchText("/cafe");

	expect([site.initialHtml, htmlAtStart, htmlAtEnd].map((html) => html.includes("Link 1"))).toEqual(
		[false, true, false],
	);
});

it("changes the opening status at closing time", async () => {
	const openingHours = Object.fromEntries(
		WEEKDAYS.map((weekday) => [weekday, ["09:00-15:01"]]),
	) as OpeningHours;
	const site = await startCachedSite(createTestContent({ page: { openingHours } }));

	site.advanceClock(60_000);

	expect(site.initialHtml).toContain("Open until 3:01 PM");
	expect(await site.fetchText("/cafe")).toContain("Opens Saturday 9 AM");
});

it("answers 503 while Firestore does not respond, and then recovers", async () => {
	const site = await startCachedSite();
	jest.spyOn(site.firestore, "getAll").mockReturnValueOnce(new Promise(() => {}));
	site.advanceClock(LOOKUP_EXPIRY_MS);

	const responses = [await site.fetchPath("/cafe"), await site.fetchPath("/cafe")];

	expect(responses.map(({ status }) => status)).toEqual([503, 200]);
});
