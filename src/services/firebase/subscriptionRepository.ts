import { type Subscription, subscriptionSchema } from "@wijha/domain";
import {
	collection,
	type Firestore,
	onSnapshot,
	query,
	type Unsubscribe,
	where,
} from "firebase/firestore";

export interface SubscriptionRepository {
	subscribeToSubscriptions(
		uid: string,
		onSubscriptions: (subscriptions: Subscription[]) => void,
		onError: (error: unknown) => void,
	): Unsubscribe;
}

export function createSubscriptionRepository(firestore: Firestore): SubscriptionRepository {
	return {
		subscribeToSubscriptions: (uid, onSubscriptions, onError) =>
			onSnapshot(
				query(collection(firestore, "subscriptions"), where("userId", "==", uid)),
				// A product that this version of the app does not know is skipped.
				({ docs }) =>
					onSubscriptions(
						docs.flatMap((document) => subscriptionSchema.safeParse(document.data()).data ?? []),
					),
				onError,
			),
	};
}
