import { extractSignInCode } from "@wijha/domain";
import { addMinutes } from "date-fns/addMinutes";
import { addSeconds } from "date-fns/addSeconds";
import { decodeJwt } from "jose";
import { createTestServer } from "../test/testServer";

jest.mock("firebase-functions/logger");

const EMAIL = "owner@example.com";
const UNKNOWN_EMAIL = "nobody@example.com";
// An issued code contains only digits, so WRONG_CODE never matches one.
const WRONG_CODE = "xxxxxx";
const EXPIRED = { ok: false, error: "expiredCode" };

async function createCodeServer({ emailVerified = true } = {}) {
	const sendMail = jest.fn();
	const server = createTestServer({ sendMail });
	const { uid } = await server.dependencies.auth.createUser({ email: EMAIL, emailVerified });
	const getLastMessage = () => sendMail.mock.lastCall[0];

	async function requestCode(email = EMAIL, language = "en") {
		await server.callFunction("sendSignInCode", { email, language });
		return extractSignInCode(getLastMessage().subject);
	}

	function verifyCode(code: string, email = EMAIL) {
		return server.callFunction("verifySignInCode", { email, code });
	}

	return { ...server, uid, sendMail, getLastMessage, requestCode, verifyCode };
}

async function repeatRequest<Value>(count: number, sendRequest: (index: number) => Promise<Value>) {
	const responses: Value[] = [];
	for (let index = 0; index < count; index += 1) responses.push(await sendRequest(index));
	return responses;
}

describe("sendSignInCode", () => {
	it.each([
		["en", /^Your Wijha code: \d{6}$/],
		["ar", /^رمز الدخول إلى وِجهة: \d{6}$/],
	])(
		"emails a six-digit code in %s to the normalized address",
		async (language, expectedSubject) => {
			const { requestCode, getLastMessage } = await createCodeServer();

			await requestCode(" Owner@Example.com ", language);

			expect(getLastMessage()).toMatchObject({
				to: EMAIL,
				subject: expect.stringMatching(expectedSubject),
			});
		},
	);

	it("stores only digests of the address and the code", async () => {
		const { requestCode, firestore, uid } = await createCodeServer();
		const digest = expect.stringMatching(/^[\da-f]{64}$/);

		await requestCode();

		const [document] = (await firestore.collection("signInCodes").get()).docs;
		expect({ id: document.id, ...document.data() }).toEqual({
			id: digest,
			codeDigest: digest,
			userId: uid,
			failedAttemptCount: 0,
			expiresAt: expect.anything(),
		});
	});

	it("emails no code to an address without an account", async () => {
		const { requestCode, getLastMessage } = await createCodeServer();

		await requestCode(UNKNOWN_EMAIL);

		expect(getLastMessage().text).toMatch(/^This email has no Wijha account\D+$/);
	});

	it("refuses an address with a second recipient", async () => {
		const { requestCode } = await createCodeServer();

		await expect(requestCode(`${EMAIL}\r\nBcc: ${UNKNOWN_EMAIL}`)).rejects.toMatchObject({
			code: "invalid-argument",
		});
	});

	it.each([EMAIL, UNKNOWN_EMAIL])("reports a failed send to %s as unavailable", async (email) => {
		const { requestCode, sendMail } = await createCodeServer();
		sendMail.mockRejectedValue(new Error("ECONNREFUSED"));

		await expect(requestCode(email)).rejects.toMatchObject({ code: "unavailable" });
	});

	it.each([EMAIL, UNKNOWN_EMAIL])("refuses a fourth send to %s within 5 minutes", async (email) => {
		const { requestCode } = await createCodeServer();
		await repeatRequest(3, () => requestCode(email));

		await expect(requestCode(email)).rejects.toMatchObject({ code: "resource-exhausted" });
	});

	it("refuses an eleventh send to one address in a day", async () => {
		const { requestCode, clock } = await createCodeServer();
		await repeatRequest(10, async () => {
			await requestCode();
			clock.now = addMinutes(clock.now, 5);
		});

		await expect(requestCode()).rejects.toMatchObject({ code: "resource-exhausted" });
	});

	it("refuses a 61st send from one client in an hour", async () => {
		const { requestCode } = await createCodeServer();
		await repeatRequest(60, () => Promise.allSettled([requestCode(UNKNOWN_EMAIL)]));

		await expect(requestCode()).rejects.toMatchObject({ code: "resource-exhausted" });
	});
});

describe("verifySignInCode", () => {
	it("returns a custom token for the address's user", async () => {
		const { requestCode, verifyCode, uid } = await createCodeServer();

		const result = await verifyCode(await requestCode());

		expect(decodeJwt(result.value.customToken).uid).toBe(uid);
	});

	it("gives known and unknown addresses the same replies", async () => {
		const { callFunction, verifyCode } = await createCodeServer();
		const collectReplies = async (email: string) => [
			await callFunction("sendSignInCode", { email, language: "en" }),
			await repeatRequest(6, () => verifyCode(WRONG_CODE, email)),
		];

		expect(await collectReplies(UNKNOWN_EMAIL)).toEqual(await collectReplies(EMAIL));
	});

	it("accepts exactly one of 4 simultaneous attempts with the correct code", async () => {
		const { requestCode, callFunction } = await createCodeServer();
		const request = { email: EMAIL, code: await requestCode() };

		const results = await Promise.all(
			[1, 2, 3, 4].map((hostNumber) =>
				callFunction("verifySignInCode", request, { clientAddress: `203.0.113.${hostNumber}` }),
			),
		);

		expect(results.filter(({ ok }) => ok)).toHaveLength(1);
	});

	it.each([
		[599, { ok: true }],
		[600, EXPIRED],
	])(
		"answers the correct code after %i seconds with %j",
		async (elapsedSeconds, expectedResult) => {
			const { requestCode, verifyCode, clock } = await createCodeServer();
			const code = await requestCode();

			clock.now = addSeconds(clock.now, elapsedSeconds);

			expect(await verifyCode(code)).toMatchObject(expectedResult);
		},
	);

	it.each([
		[4, { ok: true }],
		[5, EXPIRED],
	])(
		"answers the correct code after %i wrong attempts with %j",
		async (attemptCount, expectedResult) => {
			const { requestCode, verifyCode } = await createCodeServer();
			const code = await requestCode();

			await repeatRequest(attemptCount, () => verifyCode(WRONG_CODE));

			expect(await verifyCode(code)).toMatchObject(expectedResult);
		},
	);

	it("refuses a code after a newer one was sent", async () => {
		const { requestCode, verifyCode } = await createCodeServer();
		const [firstCode] = await repeatRequest(2, () => requestCode());

		expect(await verifyCode(firstCode)).toEqual({ ok: false, error: "wrongCode" });
	});

	it("refuses a code after its user has changed address", async () => {
		const { requestCode, verifyCode, dependencies, uid } = await createCodeServer();
		const code = await requestCode();

		await dependencies.auth.updateUser(uid, { email: "new@example.com" });

		expect(await verifyCode(code)).toEqual(EXPIRED);
	});

	it("returns isPasswordRemoved only for the first code of an unverified address", async () => {
		const { requestCode, verifyCode } = await createCodeServer({ emailVerified: false });

		const results = await repeatRequest(2, async () => verifyCode(await requestCode()));

		expect(results.map(({ value }) => value.isPasswordRemoved)).toEqual([true, false]);
	});

	it.each([
		[false, 1],
		[true, 0],
	])(
		"with emailVerified %s, revokes the user's sessions %i times",
		async (emailVerified, expectedCount) => {
			const { requestCode, verifyCode, dependencies } = await createCodeServer({ emailVerified });
			const revokeRefreshTokens = jest.spyOn(dependencies.auth, "revokeRefreshTokens");

			await verifyCode(await requestCode());

			expect(revokeRefreshTokens).toHaveBeenCalledTimes(expectedCount);
		},
	);
});
