import {
	eraseGuestMessages,
	type GuestConversation,
	readGuestConversation,
	writeGuestConversation,
} from "./guestConversation";
import { createMemoryStorage } from "./test/memoryStorage";

const CONVERSATION: GuestConversation = {
	messages: [
		{ id: "message", role: "user", text: "I run a cafe", actions: [], actionStatuses: {} },
	],
	remainingUses: 2,
};

function createDependencies() {
	return { storage: createMemoryStorage(), crashReporter: { reportError: jest.fn() } };
}

describe("a guest's conversation", () => {
	it("starts with no messages and 3 uses", async () => {
		expect(await readGuestConversation(createDependencies())).toEqual({
			messages: [],
			remainingUses: 3,
		});
	});

	it("holds the last of two concurrent writes", async () => {
		const dependencies = createDependencies();

		await Promise.all([
			writeGuestConversation(dependencies, { messages: [], remainingUses: 3 }),
			writeGuestConversation(dependencies, CONVERSATION),
		]);

		expect(await readGuestConversation(dependencies)).toEqual(CONVERSATION);
	});

	it("keeps remainingUses when its messages are erased", async () => {
		const dependencies = createDependencies();
		await writeGuestConversation(dependencies, CONVERSATION);

		await eraseGuestMessages(dependencies);

		expect(await readGuestConversation(dependencies)).toEqual({ messages: [], remainingUses: 2 });
	});
});
