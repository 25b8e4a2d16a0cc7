import { type User, userSchema } from "@wijha/domain";
import { doc, type Firestore, onSnapshot, type Unsubscribe } from "firebase/firestore";

export interface UserRepository {
	subscribeToUser(
		uid: string,
		onUser: (user: User) => void,
		onError: (error: unknown) => void,
	): Unsubscribe;
}

export function createUserRepository(firestore: Firestore): UserRepository {
	return {
		subscribeToUser: (uid, onUser, onError) =>
			onSnapshot(
				doc(firestore, "users", uid),
				(snapshot) => {
					// Offline, the SDK reports a document that it has not cached as missing.
					if (!snapshot.exists()) return;
					const user = userSchema.safeParse(snapshot.data());
					if (user.success) onUser(user.data);
					else onError(user.error);
				},
				onError,
			),
	};
}
