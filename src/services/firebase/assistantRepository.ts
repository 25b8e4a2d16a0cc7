import {
	type ActionReference,
	type ActionStatus,
	type AssistantMessage,
	assistantMessageSchema,
} from "@wijha/domain";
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
import { getRequestErrorReason, type RequestErrorReason } from "../requestErrors";

export interface AssistantRepository {
	/** Calls onMessages with the latest messages, oldest first. After "unreachable" it resumes by itself. */
	subscribeToMessages(
		uid: string,
		onMessages: (messages: AssistantMessage[]) => void,
		onError: (reason: RequestErrorReason) => void,
	): Unsubscribe;
	/** A null `status` makes the action pending again. While offline, the write waits in memory. */
	setActionStatus(uid: string, action: ActionReference, status: ActionStatus | null): Promise<void>;
}

const MAX_LOADED_MESSAGES = 50;

export function createAssistantRepository(firestore: Firestore): AssistantRepository {
	return {
		subscribeToMessages(uid, onMessages, onError) {
			// A translation can be hundreds of kilobytes, so only changed documents are parsed.
			const messagesById = new Map<string, AssistantMessage | undefined>();
			return onSnapshot(
				query(
					collection(firestore, "pages", uid, "assistantMessages"),
					orderBy("createdAt"),
					limitToLast(MAX_LOADED_MESSAGES),
				),
				{ includeMetadataChanges: true },
				(snapshot) => {
					// Without a connection the SDK reports its empty cache, which is not an empty history.
					if (snapshot.empty && snapshot.metadata.fromCache) return onError("unreachable");
					for (const change of snapshot.docChanges()) {
						messagesById.set(
							change.doc.id,
							assistantMessageSchema.safeParse(change.doc.data()).data,
						);
					}
					onMessages(snapshot.docs.flatMap(({ id }) => messagesById.get(id) ?? []));
				},
				(error) => onError(getRequestErrorReason(error)),
			);
		},
		setActionStatus: (uid, { messageId, actionIndex }, status) =>
			updateDoc(doc(firestore, "pages", uid, "assistantMessages", messageId), {
				[`actionStatuses.${actionIndex}`]: status ?? deleteField(),
			}),
	};
}
