import { randomUUID } from "node:crypto";
import {
	createTestContent,
	createTestLink,
	createTestLinks,
	createTestSection,
} from "@wijha/domain/test";
import type { AccountOptions } from "../../../dev/seed/createAccount";
import { startTestSite } from "../public-site/test/testSite";
import { MAX_REQUESTS_PER_MINUTE } from "./eventRouter";
import { CRAWLER_USER_AGENTS, IN_APP_BROWSERS, SAFARI_USER_AGENT } from "./test/userAgents";

const CLIENT_ADDRESS = "203.0.113.7";
// The Free plan publishes link-1 to link-5.
const CONTENT = createTestContent({
	blocks: [
		...createTestLinks(6),
		createTestLink({ id: "hidden", hidden: true }),
		createTestSection(),
	],
});
const CLICK = { kind: "click", blockId: "link-1" };

async function startSiteWithPage(options: AccountOptions = {}) {
	const site = await startTestSite();
	const { uid } = await site.createOwner({ handle: "cafe", content: CONTENT, ...options });

	async function postBody(body: string, headers = {}) {
		const response = await site.fetchPath("/events", {
			method: "POST",
			body,
			headers: { "User-Agent": SAFARI_USER_AGENT, "X-Forwarded-For": CLIENT_ADDRESS, ...headers },
		});
		return response.status;
	}

	/** Sends a new view, unless `fields` say otherwise. Resolves to the HTTP status. */
	function sendBeacon(fields = {}, headers = {}) {
		const beacon = { id: randomUUID(), handle: "cafe", kind: "view", lang: "en", ...fields };
		return postBody(JSON.stringify(beacon), headers);
	}

	async function getReport() {
		const result = await site.callFunction("getAnalytics", { rangeDays: 7 }, { uid });
		if (!result.ok) throw new Error(`getAnalytics returned ${result.error}`);
		return result.value;
	}

	async function readDocuments(collection: "events" | "dailyStats") {
		const { docs } = await site.firestore.collection(`pages/${uid}/${collection}`).get();
		return docs.map((snapshot) => snapshot.data());
	}

	return { ...site, uid, postBody, sendBeacon, getReport, readDocuments };
}

describe("counting", () => {
	it("counts a view under its source and language", async () => {
		const site = await startSiteWithPage();
		await site.sendBeacon({ source: "qr", lang: "ar" });
		expect(await site.getReport()).toMatchObject({
			totals: { views: 1, clicks: 0 },
			sources: expect.arrayContaining([{ source: "qr", views: 1 }]),
			languages: expect.arrayContaining([{ language: "ar", views: 1 }]),
		});
	});

	it("counts every tap on a link", async () => {
		const site = await startSiteWithPage();
		await site.sendBeacon(CLICK);
		await site.sendBeacon(CLICK);
		expect((await site.getReport()).links).toEqual([{ blockId: "link-1", clicks: 2 }]);
	});

	it("counts two visitors behind one address", async () => {
		const site = await startSiteWithPage();
		await site.sendBeacon({ id: "first-view" });
		await site.sendBeacon({ id: "second-view" });
		expect((await site.getReport()).totals.views).toBe(2);
	});

	it("counts an event once when its deliveries arrive together", async () => {
		const site = await startSiteWithPage();
		const beacons = [{ id: "view" }, { id: "click", ...CLICK }];
		await Promise.all(
			[...beacons, ...beacons, ...beacons].map((beacon) => site.sendBeacon(beacon)),
		);
		expect((await site.getReport()).totals).toEqual({ views: 1, clicks: 1 });
	});

	it("responds 204 to a re-delivered event", async () => {
		const site = await startSiteWithPage();
		await site.sendBeacon({ id: "view" });
		expect(await site.sendBeacon({ id: "view" })).toBe(204);
	});

	it("counts 21:30 UTC on the next day for a page in Riyadh", async () => {
		const site = await startSiteWithPage();
		site.clock.now = new Date("2027-01-08T21:30:00Z");
		await site.sendBeacon();
		expect((await site.getReport()).days.at(-1)).toEqual({
			date: "2027-01-09",
			views: 1,
			clicks: 0,
		});
	});

	it.each(IN_APP_BROWSERS)(
		"counts the $source browser on $platform",
		async ({ source, userAgent }) => {
			const site = await startSiteWithPage();
			await site.sendBeacon({}, { "User-Agent": userAgent });
			expect((await site.getReport()).sources).toContainEqual({ source, views: 1 });
		},
	);

	it("counts nothing for crawlers", async () => {
		const site = await startSiteWithPage();
		for (const userAgent of CRAWLER_USER_AGENTS)
			await site.sendBeacon({}, { "User-Agent": userAgent });
		expect((await site.getReport()).totals.views).toBe(0);
	});
});

describe("stored documents", () => {
	it("hold no address, user agent or visitor id", async () => {
		const site = await startSiteWithPage();
		await site.sendBeacon({ referrer: "blog.example", visitorId: "visitor-1" });
		expect(await site.readDocuments("events")).toEqual([
			{
				pageId: site.uid,
				kind: "view",
				blockId: null,
				lang: "en",
				referrer: "blog.example",
				at: expect.anything(),
				expiresAt: expect.anything(),
			},
		]);
		expect(await site.readDocuments("dailyStats")).toEqual([
			{
				pageId: site.uid,
				date: "2027-01-08",
				views: 1,
				clicks: 0,
				viewsBySource: { other: 1 },
				viewsByLanguage: { en: 1 },
			},
		]);
	});

	it.each([CLIENT_ADDRESS, "https://blog.example/post?reader=7"])(
		"omit the referrer %s",
		async (referrer) => {
			const site = await startSiteWithPage();
			await site.sendBeacon({ referrer });
			expect(await site.readDocuments("events")).toMatchObject([{ referrer: null }]);
		},
	);

	it("expire an event after 30 days", async () => {
		const site = await startSiteWithPage();
		await site.sendBeacon();
		const [event] = await site.readDocuments("events");
		expect(event?.expiresAt.toDate()).toEqual(new Date("2027-02-07T12:00:00Z"));
	});
});

describe("refusals", () => {
	let site: Awaited<ReturnType<typeof startSiteWithPage>>;
	beforeAll(async () => {
		site = await startSiteWithPage();
	});

	it.each(["", "not json", "null", "[]", "{}"])("responds 400 to the body %j", async (body) => {
		expect(await site.postBody(body)).toBe(400);
	});

	it.each([
		[400, "an unknown kind", { kind: "purchase" }],
		[400, "an unknown language", { lang: "fr" }],
		[400, "an id with a slash", { id: "a/b" }],
		[400, "a click without a block", { kind: "click" }],
		[404, "an unknown handle", { handle: "nobody" }],
		[404, "an unknown block", { ...CLICK, blockId: "missing" }],
		[404, "a section", { ...CLICK, blockId: "section-1" }],
		[404, "a hidden link", { ...CLICK, blockId: "hidden" }],
		[404, "a link beyond the plan", { ...CLICK, blockId: "link-6" }],
		[413, "an oversized body", { source: "x".repeat(3000) }],
	])("responds %i to %s", async (expectedStatus, _description, fields) => {
		expect(await site.sendBeacon(fields)).toBe(expectedStatus);
	});

	it.each(["draft", "suspended"] as const)("responds 404 for a %s page", async (status) => {
		const unpublishedSite = await startSiteWithPage({ status });
		expect(await unpublishedSite.sendBeacon()).toBe(404);
	});
});

describe("rate limit", () => {
	let site: Awaited<ReturnType<typeof startSiteWithPage>>;
	const statuses: number[] = [];
	beforeAll(async () => {
		site = await startSiteWithPage();
		while (statuses.length <= MAX_REQUESTS_PER_MINUTE) statuses.push(await site.postBody(""));
	});

	it("responds 429 only beyond MAX_REQUESTS_PER_MINUTE", () => {
		expect(statuses.indexOf(429)).toBe(MAX_REQUESTS_PER_MINUTE);
	});

	it("still accepts another address", async () => {
		expect(await site.sendBeacon({}, { "X-Forwarded-For": "203.0.113.8" })).toBe(204);
	});
});
