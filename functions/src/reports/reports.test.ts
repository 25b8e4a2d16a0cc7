import { range } from "es-toolkit";
import { startTestSite } from "../public-site/test/testSite";
import { listReports, moderatePage } from "./moderation";

async function startSiteWithPage() {
	const site = await startTestSite();
	const { uid } = await site.createOwner({ handle: "cafe" });

	function postReport(
		fields: Record<string, string>,
		forwardedFor = "203.0.113.1",
	): Promise<Response> {
		return site.fetchPath("/report/cafe", {
			method: "POST",
			body: new URLSearchParams(fields),
			headers: { "X-Forwarded-For": forwardedFor },
		});
	}

	return { ...site, uid, postReport };
}

describe("the report form", () => {
	it("stores a report with nothing about the reporter", async () => {
		const site = await startSiteWithPage();

		await site.postReport({ reason: "scam", details: " رابط\r\nمزيف " });

		const { docs } = await site.firestore.collection("reports").get();
		expect(docs.map((snapshot) => snapshot.data())).toEqual([
			{
				pageId: site.uid,
				handle: "cafe",
				reason: "scam",
				details: "رابط\nمزيف",
				createdAt: expect.anything(),
				expiresAt: expect.anything(),
			},
		]);
	});

	it("asks for a missing reason and keeps the details as text", async () => {
		const site = await startSiteWithPage();
		const response = await site.postReport({ details: "</textarea>" });
		expect(await response.text()).toMatch(/Choose a reason.*&lt;\/textarea&gt;/s);
	});

	it.each([
		[1000, 303],
		[1001, 400],
	])("answers %i characters of details with %i", async (length, expectedStatus) => {
		const site = await startSiteWithPage();
		expect((await site.postReport({ reason: "other", details: "a".repeat(length) })).status).toBe(
			expectedStatus,
		);
	});

	it("refuses the sixth report of an hour from one address only", async () => {
		const site = await startSiteWithPage();
		const statuses: number[] = [];

		for (const address of [...range(6).map(() => "203.0.113.1"), "203.0.113.2"]) {
			statuses.push((await site.postReport({ reason: "scam" }, address)).status);
		}

		expect(statuses).toEqual([303, 303, 303, 303, 303, 429, 303]);
	});
});

describe("moderation", () => {
	it("lists reports newest first", async () => {
		const site = await startSiteWithPage();
		await site.postReport({ reason: "scam" });
		site.advanceClock(1);
		await site.postReport({ reason: "other" });

		expect((await listReports(site.firestore)).map(({ reason }) => reason)).toEqual([
			"other",
			"scam",
		]);
	});

	it("keeps a suspended page offline when its owner renames and publishes it", async () => {
		const site = await startSiteWithPage();
		await moderatePage(site.firestore, "suspend", "Cafe");

		await site.callFunction("claimHandle", { handle: "renamed" }, { uid: site.uid });
		await site.callFunction("setPageStatus", { status: "published" }, { uid: site.uid });

		expect((await site.fetchPath("/renamed")).status).toBe(404);
	});

	it.each(["published", "draft"] as const)("restores a suspended page to %s", async (status) => {
		const site = await startTestSite();
		const { uid } = await site.createOwner({ handle: "cafe", status });
		await moderatePage(site.firestore, "suspend", "cafe");

		await moderatePage(site.firestore, "restore", "cafe");

		expect(await site.readDocument(`pages/${uid}`)).toMatchObject({ status });
	});

	it("refuses an unknown handle", async () => {
		const { firestore } = await startTestSite();
		expect(await moderatePage(firestore, "suspend", "unknown")).toEqual({
			ok: false,
			error: "unknownHandle",
		});
	});
});
