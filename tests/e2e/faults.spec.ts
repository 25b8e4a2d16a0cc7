import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { expect } from "@playwright/test";
import { PORTS } from "../../dev/environment";
import { createLocalMailSender } from "../../dev/mail/localMailSender";
import { MAIL_HOST, SMTP_PORT } from "../../dev/mail/mailAddresses";
import { readLatestSignInCode } from "../../dev/mail/readInbox";
import { startFunctionServer } from "../../dev/scripts/functionServer";
import { createFunctions } from "../../functions/src/createFunctions";
import { REQUEST_TIMEOUT_MS } from "../../src/services/requestErrors";
import { openAppSignedIn, openTab, pressButton, test } from "./support/app";
import {
	createOwner,
	createUniqueHandle,
	dependencies,
	readServerDocuments,
} from "./support/backend";
import { addLink } from "./support/editor";
import { fillField } from "./support/fields";

// Other tests use the same servers at the same time, so each fault affects only this test's browser.

/** Answers the page's sendSignInCode requests in this process, with mail sent to `smtp.port`, which at first never responds. */
const smtpTest = test.extend<{ smtp: { port: number } }>({
	smtp: async ({ page }, runTest) => {
		const unresponsiveServer = createServer((socket) => socket.resume()).listen(0, MAIL_HOST);
		await once(unresponsiveServer, "listening");
		const smtp = { port: (unresponsiveServer.address() as AddressInfo).port };
		const { sendSignInCode } = createFunctions(() => ({
			...dependencies,
			sendMail: createLocalMailSender(smtp.port),
		}));
		const { server, url } = await startFunctionServer(sendSignInCode, 0);
		await page.route("**/sendSignInCode", (route) => route.continue({ url }));
		await runTest(smtp);
		server.close().closeAllConnections();
		unresponsiveServer.close();
	},
});

test("a link added while Firestore is unreachable is saved when it returns", async ({ page }) => {
	const firestorePattern = new RegExp(`:${PORTS.firestore}/`);
	const owner = await createOwner();
	await openAppSignedIn(page, owner);
	await openTab(page, "Editor");
	await expect(page.getByText("Saved", { exact: true })).toBeVisible();

	await page.route(firestorePattern, (route) => route.abort("connectionrefused"));
	await addLink(page, { address: "example.com" });
	await expect(page.getByText("Offline – will sync").last()).toBeVisible();
	await page.unroute(firestorePattern);

	await expect(page.getByText("Saved", { exact: true })).toBeVisible();
	expect(await readServerDocuments(owner.uid, "blocks")).toMatchObject([
		{ target: "https://example.com/" },
	]);
});

test("Publish times out while Functions does not respond, and succeeds when it returns", async ({
	page,
}) => {
	await page.clock.install();
	await openAppSignedIn(page, await createOwner({ handle: createUniqueHandle(), status: "draft" }));

	await page.route("**/setPageStatus", () => {}, { times: 1 });
	await Promise.all([page.waitForRequest("**/setPageStatus"), pressButton(page, "Publish")]);
	await page.clock.fastForward(REQUEST_TIMEOUT_MS);
	await expect(page.getByText("This is taking too long")).toBeVisible();
	await pressButton(page, "Publish");

	await expect(page.getByRole("img", { name: "QR code" })).toBeVisible();
});

smtpTest(
	"a sign-in code fails while SMTP does not respond, and arrives when it returns",
	async ({ page, smtp }) => {
		const { email } = await createOwner();
		await page.goto("/");
		await pressButton(page, "Sign in");
		await fillField(page, "Email", email);
		await pressButton(page, "Sign in with a code");

		await pressButton(page, "Send code");
		await expect(page.getByRole("alert")).toContainText("Try again in a few minutes");
		smtp.port = SMTP_PORT;
		await pressButton(page, "Send code");
		await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();
		await fillField(page, "Code", await readLatestSignInCode(email));

		await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
	},
);
