import { randomUUID } from "node:crypto";
import {
	CONTENT_COLLECTIONS,
	type PageContent,
	type PageLocale,
	type PageStatus,
	type Plan,
	type ProductId,
} from "@wijha/domain";
import { chunk } from "es-toolkit";
import type { Firestore } from "firebase-admin/firestore";
import { initializeAccount } from "../../functions/src/accounts/initializeAccount";
import { syncSubscription } from "../../functions/src/billing/syncSubscription";
import type { Dependencies } from "../../functions/src/dependencies";
import { getHandleRef, getPageRef, getUserRef } from "../../functions/src/lib/references";
import { createFakeReceipt, createFakeSubscription } from "../billing/fakeReceipts";

export const TEST_PASSWORD = "wijha-test-1";

const DEFAULT_LOCALE: PageLocale = {
	defaultLang: "en",
	countryCode: "SA",
	timeZone: "Asia/Riyadh",
};
const BATCH_SIZE = 500;

export interface AccountOptions {
	email?: string;
	plan?: Plan;
	content?: PageContent;
	handle?: string;
	/** Applies only with `handle`. Defaults to "published". */
	status?: PageStatus;
}

export interface SeededAccount {
	uid: string;
	email: string;
	password: string;
}

/** Creates an Auth user with a verified address, and its user and page documents. */
export async function createAccount(
	dependencies: Dependencies,
	{
		email = `${randomUUID()}@wijha.test`,
		plan = "free",
		content,
		handle,
		status = "published",
	}: AccountOptions = {},
): Promise<SeededAccount> {
	const { auth, firestore } = dependencies;
	const now = dependencies.getCurrentTime();
	const { uid } = await auth.createUser({ email, password: TEST_PASSWORD, emailVerified: true });
	await initializeAccount(dependencies, { uid, data: DEFAULT_LOCALE, signedInAt: now });

	if (plan !== "free") await purchaseProduct(dependencies, uid, `wijha.${plan}.year`);
	if (content) await writePageContent(firestore, uid, content);
	if (handle) {
		await getHandleRef(firestore, handle).create({ ownerId: uid });
		await getPageRef(firestore, uid).update({
			handle,
			status,
			publishedAt: status === "draft" ? null : now,
		});
	}
	return { uid, email, password: TEST_PASSWORD };
}

/** Writes `content` with admin credentials. The page document is written last, because its update time keys the page cache. */
export async function writePageContent(
	firestore: Firestore,
	pageId: string,
	content: PageContent,
): Promise<void> {
	const pageRef = getPageRef(firestore, pageId);
	for (const collection of CONTENT_COLLECTIONS) {
		for (const documents of chunk<{ id: string }>(content[collection], BATCH_SIZE)) {
			const batch = firestore.batch();
			for (const document of documents)
				batch.set(pageRef.collection(collection).doc(document.id), { ...document, pageId });
			await batch.commit();
		}
	}
	await pageRef.update({ ...content.page, updatedAt: new Date() });
}

async function purchaseProduct(
	dependencies: Dependencies,
	uid: string,
	productId: ProductId,
): Promise<void> {
	const user = await getUserRef(dependencies.firestore, uid).get();
	const subscription = createFakeSubscription(
		productId,
		user.get("appAccountToken"),
		dependencies.getCurrentTime(),
	);
	await syncSubscription(dependencies, createFakeReceipt(subscription), uid);
}
