import type { Receipt } from "@wijha/domain";
import type { Config } from "../config";
import { createAppStoreVerifier } from "./appStoreVerifier";
import { createGooglePlayVerifier, getServiceAccountToken } from "./googlePlayVerifier";
import type { ReceiptVerifier } from "./receiptVerifier";

/** Sends each receipt to the store that issued it. */
export function createStoreReceiptVerifier(config: Config): ReceiptVerifier {
	const verifiersByStore: Record<Receipt["store"], ReceiptVerifier> = {
		appStore: createAppStoreVerifier({
			bundleId: config.APP_BUNDLE_ID,
			issuerId: config.APP_STORE_ISSUER_ID,
			keyId: config.APP_STORE_KEY_ID,
			privateKey: config.APP_STORE_PRIVATE_KEY,
		}),
		googlePlay: createGooglePlayVerifier({
			packageName: config.APP_BUNDLE_ID,
			getAccessToken: getServiceAccountToken,
			getCurrentTime: () => new Date(),
		}),
	};
	return { verifyReceipt: (receipt) => verifiersByStore[receipt.store].verifyReceipt(receipt) };
}
