import { MAX_CRASH_STACK_LENGTH } from "@wijha/domain";
import * as logger from "firebase-functions/logger";
import { createTestServer } from "../test/testServer";

jest.mock("firebase-functions/logger");

const CRASH = { stack: "TypeError: x is undefined", platform: "ios", appVersion: "1.0.0" };

beforeEach(() => jest.clearAllMocks());

it("logs a report from a signed-out app, without its address", async () => {
	await createTestServer().callFunction("reportCrash", CRASH);

	expect(logger.write).toHaveBeenCalledWith({
		severity: "ERROR",
		message: "App crash",
		crash: CRASH,
	});
});

it("refuses an oversized stack", async () => {
	const stack = "x".repeat(MAX_CRASH_STACK_LENGTH + 1);

	const request = createTestServer().callFunction("reportCrash", { ...CRASH, stack });

	await expect(request).rejects.toMatchObject({ code: "invalid-argument" });
});

it("logs at most 20 reports an hour from one address", async () => {
	const { callFunction } = createTestServer();
	for (let count = 0; count < 20; count += 1) await callFunction("reportCrash", CRASH);

	await expect(callFunction("reportCrash", CRASH)).rejects.toMatchObject({
		code: "resource-exhausted",
	});

	expect(logger.write).toHaveBeenCalledTimes(20);
});
