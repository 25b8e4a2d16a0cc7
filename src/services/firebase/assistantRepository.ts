import { withTimeout } from "es-toolkit/promise";
import {
	collection,
	deleteField,
	doc,
	type Firestore,
	limitToLast,
	onSnapshot,
	orderBy,
	query,
	type Unsubscribe,
	updateDoc,
} from "firebase/firestore";
import { REQUEST_TIMEOUT_MS } from "../requestErrors";

export interface AssistantRepository {
	/** Calls onMessages with the latest messages, oldest first. */
	subscribeToMessages(
		uid: string,
		onMessages: (messages: unknown[]) => void,
		onError: (error: unknown) => void,
	): Unsubscribe;
	/** A null `status` makes the action pending again. */
	setActionStatus(
		uid: string,
		messageId: string,
		actionIndex: number,
		status: "applied" | "dismissed" | null,
	): Promise<void>;
}

const MAX_LOADED_MESSAGES = 50;

export function createAssistantRepository(firestore: Firestore): AssistantRepository {
	return {
		subscribeToMessages: (uid, onMessages, onError) =>
			onSnapshot(
				query(
					collection(firestore, "pages", uid, "assistantMessages"),
					orderBy("createdAt"),
					limitToLast(MAX_LOADED_MESSAGES),
				),
				({ docs }) => onMessages(docs.map((message) => ({ ...message.data(), id: message.id }))),
				onError,
			),
		setActionStatus: (uid, messageId, actionIndex, status) =>
			withTimeout(
				() =>
					updateDoc(doc(firestore, "pages", uid, "assistantMessages", messageId), {
						[`actionStatuses.${actionIndex}`]: status ?? deleteField(),
					}),
				REQUEST_TIMEOUT_MS,
			),
	};
}
