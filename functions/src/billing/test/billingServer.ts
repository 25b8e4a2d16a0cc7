import { getEffectivePlan, userSchema } from "@wijha/domain";
import { createFakeSubscription } from "../../../../dev/billing/fakeReceipts";
import { createTestServer } from "../../test/testServer";

const RECEIPT = { store: "googlePlay", transactionId: "token-1" };

/** Creates a Free owner, and a store that reports an active monthly Pro subscription of that owner. */
export async function createBillingServer() {
	const verifyReceipt = jest.fn();
	const server = createTestServer({ receiptVerifier: { verifyReceipt } });
	const { uid } = await server.createOwner();
	const readUser = async (userId = uid) =>
		userSchema.parse(await server.readDocument(`users/${userId}`));
	const subscription = createFakeSubscription(
		"wijha.pro.month",
		(await readUser()).appAccountToken,
		server.clock.now,
	);
	const setStoreStatus = (changes) =>
		verifyReceipt.mockResolvedValue({ ...subscription, ...changes });
	setStoreStatus({});

	return {
		...server,
		uid,
		subscription,
		verifyReceipt,
		setStoreStatus,
		readUser,
		readPlan: async (userId = uid) => getEffectivePlan(await readUser(userId), server.clock.now),
		verifyPurchase: (userId = uid) =>
			server.callFunction("verifyPurchase", RECEIPT, { uid: userId }),
		runScheduledCheck: () => server.functions.recheckSubscriptions.run({}),
	};
}
