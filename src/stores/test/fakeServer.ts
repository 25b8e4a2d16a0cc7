import { applyPageEdits, type PageContent, type PageEdit, type User } from "@wijha/domain";
import { createTestContent, createTestUser } from "@wijha/domain/test";
import { cloneDeep, delay } from "es-toolkit";
import type { EditBatch, PageRepository, PageSnapshot } from "@/services/firebase/pageRepository";
import type { UserRepository } from "@/services/firebase/userRepository";
import type { MediaStore } from "@/services/media/mediaStore";
import { createMemoryMediaStore } from "../../../dev/services/memoryMediaStore";

/** The fake-timer delay of one request or one response. */
export const LATENCY_MS = 50;

export type FakeServer = ReturnType<typeof createFakeServer>;

export interface Network {
	fault: "none" | "requestLost" | "responseLost";
	snapshotLatencyMs: number;
}

export function createFirebaseError(code: string): Error {
	return Object.assign(new Error(code), { code });
}

/** One account's page, with the commit semantics that tests/sync verifies for the real repository. */
export function createFakeServer(content: PageContent = createTestContent()) {
	const userListeners = new Set<(user: User) => void>();
	const server = {
		page: {
			content,
			publication: { handle: null, status: "draft" },
			revision: 0,
			appliedSequenceNumbers: {},
		} as PageSnapshot,
		user: createTestUser(),
		appliedBatches: [] as EditBatch[],
		media: createMemoryMediaStore(),
		isEditDenied: (_edit: PageEdit) => false,
		setUser,
		createConnection,
	};

	function setUser(user: User): void {
		server.user = user;
		for (const onUser of userListeners) onUser(user);
	}

	function applyBatch(batch: EditBatch): number {
		const { deviceId, sequenceNumber, edits } = batch;
		const { content, revision, appliedSequenceNumbers } = server.page;
		if (sequenceNumber <= (appliedSequenceNumbers[deviceId] ?? 0)) return revision;
		if (edits.some(server.isEditDenied)) throw createFirebaseError("permission-denied");
		server.appliedBatches.push(batch);
		server.page = {
			...server.page,
			content: applyPageEdits(content, edits),
			revision: revision + 1,
			appliedSequenceNumbers: { ...appliedSequenceNumbers, [deviceId]: sequenceNumber },
		};
		return revision + 1;
	}

	function createConnection(network: Network) {
		async function sendRequest<Response>(handleRequest: () => Response): Promise<Response> {
			await delay(LATENCY_MS);
			if (network.fault === "requestLost") throw createFirebaseError("unavailable");
			const response = await handleRequest();
			await delay(LATENCY_MS);
			if (network.fault === "responseLost") throw createFirebaseError("unavailable");
			return response;
		}

		const pageRepository: PageRepository = {
			commitBatch: (_uid, batch) => sendRequest(() => applyBatch(batch)),
			restartConnection: async () => {},
			subscribeToPage: (_uid, onPage) => {
				let deliveredPage: PageSnapshot | undefined;
				let timer: ReturnType<typeof setTimeout>;
				// Each snapshot shows the page as it was snapshotLatencyMs earlier.
				const scheduleDelivery = (page: PageSnapshot) => {
					timer = setTimeout(() => {
						scheduleDelivery(server.page);
						if (network.fault !== "none" || page === deliveredPage) return;
						deliveredPage = page;
						onPage(cloneDeep(page));
					}, network.snapshotLatencyMs);
				};
				scheduleDelivery(server.page);
				return () => clearTimeout(timer);
			},
		};
		const userRepository: UserRepository = {
			subscribeToUser: (_uid, onUser) => {
				userListeners.add(onUser);
				if (network.fault === "none") onUser(server.user);
				return () => userListeners.delete(onUser);
			},
		};
		const mediaStore: MediaStore = {
			upload: (file, kind) => sendRequest(() => server.media.upload(file, kind)),
			remove: (url) => sendRequest(() => server.media.remove(url)),
		};
		const callFunction = jest.fn(() => sendRequest(() => null));
		return { pageRepository, userRepository, mediaStore, callFunction };
	}

	return server;
}
