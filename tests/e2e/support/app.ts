import { randomUUID } from "node:crypto";
import { test as baseTest, expect, type Page } from "@playwright/test";
import { deleteApp, initializeApp } from "firebase/app";
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from "firebase/auth";
import { API_KEY, HOST, PORTS } from "../../../dev/environment";

// The browser and the Firestore SDK log these when a request fails.
const NETWORK_ERROR_PATTERN =
	/Failed to load resource|blocked by CORS policy|Could not reach Cloud Firestore backend/;

/** A test of the app in the browser preview. It fails when the app logs an error. */
export const test = baseTest.extend({
	page: async ({ page }, runTest) => {
		const errorMessages: string[] = [];
		page.on("pageerror", (error) => errorMessages.push(String(error.stack)));
		page.on("console", (message) => {
			if (message.type() === "error" && !NETWORK_ERROR_PATTERN.test(message.text()))
				errorMessages.push(message.text());
		});
		// Without Metro's sockets, saving a source file does not reload a running test.
		await page.routeWebSocket(new RegExp(`:${PORTS.expo}/`), () => {});
		await runTest(page);
		expect(errorMessages).toEqual([]);
	},
});

/** Opens the app with the stored session of `account`, as after an earlier sign-in. */
export async function openAppSignedIn(
	page: Page,
	{ email, password }: { email: string; password: string },
): Promise<void> {
	const app = initializeApp({ apiKey: API_KEY }, randomUUID());
	const auth = getAuth(app);
	connectAuthEmulator(auth, `http://${HOST}:${PORTS.auth}`, { disableWarnings: true });
	const { user } = await signInWithEmailAndPassword(auth, email, password);
	await deleteApp(app);

	await page.goto("/canvaskit.js");
	await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
		key: `firebase:authUser:${API_KEY}:[DEFAULT]`,
		value: JSON.stringify(user),
	});
	await page.goto("/");
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
	return page.getByRole("button", { name, exact: true }).click();
}

export function openTab(page: Page, name: string): Promise<void> {
	return page.getByRole("tab", { name }).click();
}
