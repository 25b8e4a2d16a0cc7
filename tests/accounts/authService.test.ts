import { randomUUID } from "node:crypto";
import { retry, TimeoutError } from "es-toolkit";
import { deleteApp, getApps, initializeApp } from "firebase/app";
import { connectAuthEmulator, getAuth } from "firebase/auth";
import { createAuthService } from "@/services/firebase/authService";
import { API_KEY, HOST, PORTS, PROJECT_ID } from "../../dev/environment";

const EMULATOR_URL = `http://${HOST}:${PORTS.auth}`;

afterEach(() => jest.useRealTimers());
afterAll(() => Promise.all(getApps().map(deleteApp)));

function createEmulatorAuth() {
	const auth = getAuth(initializeApp({ apiKey: API_KEY }, randomUUID()));
	connectAuthEmulator(auth, EMULATOR_URL, { disableWarnings: true });
	return auth;
}

async function listEmulatorEmails() {
	const response = await fetch(`${EMULATOR_URL}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
	return (await response.json()).oobCodes;
}

it("sends a verification email for a new account", async () => {
	const email = `${randomUUID()}@wijha.test`;

	await createAuthService(createEmulatorAuth()).createAccount(email, "long enough", "ar");

	const expectedEmail = expect.objectContaining({ email, requestType: "VERIFY_EMAIL" });
	await retry(async () => expect(await listEmulatorEmails()).toContainEqual(expectedEmail), {
		retries: 100,
		delay: 100,
	});
});

it("rejects a request that has no response after 15 seconds", async () => {
	const auth = createEmulatorAuth();
	jest.spyOn(auth, "authStateReady").mockReturnValue(new Promise(() => {}));
	jest.useFakeTimers();

	const request = createAuthService(auth).reauthenticate("long enough");
	jest.advanceTimersByTime(15_000);

	await expect(request).rejects.toBeInstanceOf(TimeoutError);
});
