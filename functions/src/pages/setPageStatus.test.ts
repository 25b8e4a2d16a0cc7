import { Timestamp } from "firebase-admin/firestore";
import type { AccountOptions } from "../../../dev/seed/createAccount";
import { createTestServer } from "../test/testServer";

async function createPage(options?: AccountOptions) {
	const { createOwner, callFunction, readDocument, clock } = createTestServer();
	const { uid } = await createOwner(options);
	return {
		clock,
		setStatus: (status: string) => callFunction("setPageStatus", { status }, { uid }),
		readPage: () => readDocument(`pages/${uid}`),
	};
}

it("publishes a draft", async () => {
	const { setStatus, readPage, clock } = await createPage({ handle: "dallah", status: "draft" });

	const result = await setStatus("published");

	expect(result).toEqual({ ok: true, value: { handle: "dallah", status: "published" } });
	expect(await readPage()).toMatchObject({
		status: "published",
		publishedAt: Timestamp.fromDate(clock.now),
	});
});

it("unpublishes a page and keeps its handle", async () => {
	const { setStatus, readPage } = await createPage({ handle: "dallah" });

	await setStatus("draft");

	expect(await readPage()).toMatchObject({ handle: "dallah", status: "draft", publishedAt: null });
});

it("refuses to publish a page without a handle", async () => {
	const { setStatus } = await createPage();

	expect(await setStatus("published")).toEqual({ ok: false, error: "handleRequired" });
});

it.each(["published", "draft"])("does not change a suspended page to %s", async (status) => {
	const { setStatus, readPage } = await createPage({ handle: "dallah", status: "suspended" });

	expect(await setStatus(status)).toEqual({ ok: false, error: "suspended" });
	expect(await readPage()).toMatchObject({ status: "suspended" });
});

it("refuses the status suspended from an owner", async () => {
	const { setStatus } = await createPage({ handle: "dallah" });

	await expect(setStatus("suspended")).rejects.toMatchObject({ code: "invalid-argument" });
});

it("fails for the token of a deleted user", async () => {
	const request = createTestServer().callFunction(
		"setPageStatus",
		{ status: "published" },
		{ uid: "deleted" },
	);

	await expect(request).rejects.toMatchObject({ code: "failed-precondition" });
});
