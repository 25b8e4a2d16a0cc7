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
		onSubscriptions: (subscriptions: unknown[]) => void,
		onError: (error: unknown) => void,
	): Unsubscribe;
}

export function createSubscriptionRepository(firestore: Firestore): SubscriptionRepository {
	return {
		subscribeToSubscriptions: (uid, onSubscriptions, onError) =>
			onSnapshot(
				query(collection(firestore, "subscriptions"), where("userId", "==", uid)),
				({ docs }) => onSubscriptions(docs.map((subscription) => subscription.data())),
				onError,
			),
	};
}
