import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { createTestUser } from "@wijha/domain/test";
import {
	collection,
	deleteDoc,
	deleteField,
	doc,
	getDoc,
	getDocs,
	query,
	setDoc,
	updateDoc,
	where,
} from "firebase/firestore";
import {
	CLIENTS,
	getDatabase,
	NON_OWNERS,
	OWNER_ID,
	PAGE_PATH,
	seedAccount,
	seedDocuments,
} from "./rulesEnvironment";

describe("users", () => {
	const userPath = `users/${OWNER_ID}`;

	beforeAll(() => seedAccount());

	it("allows the owner to read", () => assertSucceeds(getDoc(doc(getDatabase(), userPath))));

	it.each(NON_OWNERS)("denies a read by %s", (client) =>
		assertFails(getDoc(doc(getDatabase(client), userPath))),
	);

	it("denies listing users", () => assertFails(getDocs(collection(getDatabase(), "users"))));

	it.each([{ plan: "pro" }, { planExpiresAt: null }, { role: "admin" }, { aiUsesThisMonth: 0 }])(
		"denies the owner's update of %j",
		(fields) => assertFails(updateDoc(doc(getDatabase(), userPath), fields)),
	);

	it("denies creating one's own document", () =>
		assertFails(setDoc(doc(getDatabase("another user"), "users/other"), createTestUser())));

	it("denies deletion by the owner", () => assertFails(deleteDoc(doc(getDatabase(), userPath))));
});

describe("subscriptions", () => {
	const subscriptionPath = "subscriptions/subscription-1";
	const subscription = { userId: OWNER_ID, state: "expired" };
	const queryOwnerSubscriptions = (client?: (typeof CLIENTS)[number]) =>
		getDocs(
			query(collection(getDatabase(client), "subscriptions"), where("userId", "==", OWNER_ID)),
		);

	beforeAll(() => seedDocuments({ [subscriptionPath]: subscription }));

	it("allows the owner to query by userId", () => assertSucceeds(queryOwnerSubscriptions()));

	it.each(NON_OWNERS)("denies that query to %s", (client) =>
		assertFails(queryOwnerSubscriptions(client)),
	);

	it.each(NON_OWNERS)("denies a read by %s", (client) =>
		assertFails(getDoc(doc(getDatabase(client), subscriptionPath))),
	);

	it("denies a query without a userId filter", () =>
		assertFails(getDocs(collection(getDatabase(), "subscriptions"))));

	it("denies creation by the owner", () =>
		assertFails(setDoc(doc(getDatabase(), "subscriptions/new"), subscription)));

	it("denies an update by the owner", () =>
		assertFails(updateDoc(doc(getDatabase(), subscriptionPath), { state: "active" })));

	it("denies deletion by the owner", () =>
		assertFails(deleteDoc(doc(getDatabase(), subscriptionPath))));
});

describe("assistantMessages", () => {
	const collectionPath = `${PAGE_PATH}/assistantMessages`;
	const messagePath = `${collectionPath}/message-1`;
	const message = { role: "assistant", text: "Hi", actions: [], actionStatuses: { 1: "applied" } };

	beforeAll(() => seedDocuments({ [messagePath]: message }));
	beforeEach(() => seedAccount());

	it("allows the owner to list", () =>
		assertSucceeds(getDocs(collection(getDatabase(), collectionPath))));

	it.each([
		["applying the first action", { "actionStatuses.0": "applied" }],
		["dismissing the last action", { "actionStatuses.11": "dismissed" }],
		["clearing a status", { "actionStatuses.1": deleteField() }],
	])("allows %s", (_description, fields) =>
		assertSucceeds(updateDoc(doc(getDatabase(), messagePath), fields)),
	);

	it.each([
		{ "actionStatuses.12": "applied" },
		{ "actionStatuses.0": "pending" },
		{ actionStatuses: "applied" },
		{ text: "Changed" },
		{ actions: [{ type: "addLink" }] },
	])("denies an update of %j", (fields) =>
		assertFails(updateDoc(doc(getDatabase(), messagePath), fields)),
	);

	it.each(NON_OWNERS)("denies a read by %s", (client) =>
		assertFails(getDocs(collection(getDatabase(client), collectionPath))),
	);

	it.each(NON_OWNERS)("denies a status update by %s", (client) =>
		assertFails(
			updateDoc(doc(getDatabase(client), messagePath), { "actionStatuses.2": "applied" }),
		),
	);

	it("denies a status update while the account is being deleted", async () => {
		await seedAccount({ page: { isDeleting: true } });

		await assertFails(
			updateDoc(doc(getDatabase(), messagePath), { "actionStatuses.2": "applied" }),
		);
	});

	it("denies creation by the owner", () =>
		assertFails(setDoc(doc(getDatabase(), collectionPath, "new"), message)));

	it("denies deletion by the owner", () => assertFails(deleteDoc(doc(getDatabase(), messagePath))));
});

describe.each([
	"handles",
	"media",
	"reports",
	"signInCodes",
	"rateLimits",
	"guestAssistantUses",
	`${PAGE_PATH}/events`,
	`${PAGE_PATH}/dailyStats`,
	`${PAGE_PATH}/unknownCollection`,
	"unknownCollection",
])("the server-only collection %s", (collectionPath) => {
	const documentPath = `${collectionPath}/${OWNER_ID}`;
	const document = { ownerId: OWNER_ID, pageId: OWNER_ID, userId: OWNER_ID };

	beforeAll(() => seedDocuments({ [documentPath]: document }));

	it.each(CLIENTS)("denies a read by %s", (client) =>
		assertFails(getDoc(doc(getDatabase(client), documentPath))),
	);

	it.each(CLIENTS)("denies creation by %s", (client) =>
		assertFails(setDoc(doc(getDatabase(client), collectionPath, "new"), document)),
	);

	it("denies an update by the owner", () =>
		assertFails(setDoc(doc(getDatabase(), documentPath), document)));

	it("denies deletion by the owner", () =>
		assertFails(deleteDoc(doc(getDatabase(), documentPath))));
});
