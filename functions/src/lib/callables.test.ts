import { difference } from "es-toolkit";
import { createTestServer } from "../test/testServer";

const PUBLIC_CALLABLE_NAMES = [
	"askAssistantAsGuest",
	"reportCrash",
	"sendSignInCode",
	"verifySignInCode",
];

const { functions, callFunction } = createTestServer();
// `__endpoint` is the deployment manifest of a function, so a new callable is covered without being listed.
const callableNames = Object.keys(functions).filter(
	(name) => "callableTrigger" in functions[name].__endpoint,
);

it.each(difference(callableNames, PUBLIC_CALLABLE_NAMES))("%s requires sign-in", async (name) => {
	await expect(callFunction(name, null)).rejects.toMatchObject({ code: "unauthenticated" });
});

it.each(callableNames)("%s refuses malformed data", async (name) => {
	const request = callFunction(name, { pageId: "other" }, { uid: "owner" });

	await expect(request).rejects.toMatchObject({ code: "invalid-argument" });
});

it.each([
	["another owner's id beside valid fields", { handle: "dallah", uid: "other" }],
	["an oversized field", { handle: "x".repeat(1_000_000) }],
])("refuses a request with %s", async (_description, data) => {
	const request = callFunction("claimHandle", data, { uid: "owner" });

	await expect(request).rejects.toMatchObject({ code: "invalid-argument" });
});
