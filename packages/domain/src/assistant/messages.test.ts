import { range } from "es-toolkit";
import { type AssistantMessage, createChatHistory } from "./messages";

function createMessage(fields: Partial<AssistantMessage>): AssistantMessage {
	return { id: "message", role: "user", text: "", actions: [], actionStatuses: {}, ...fields };
}

describe("createChatHistory", () => {
	it("keeps the latest 8 messages", () => {
		const history = createChatHistory(
			range(10).map((index) => createMessage({ text: String(index) })),
		);

		expect(history.map(({ text }) => text).join("")).toBe("23456789");
	});

	it("drops whole messages, oldest first, beyond 6,000 characters", () => {
		const texts = ["a", "b", "c", "d"].map((letter) => letter.repeat(2000));

		const history = createChatHistory(texts.map((text) => createMessage({ text })));

		expect(history.map(({ text }) => text)).toEqual(texts.slice(1));
	});

	it("describes each action with its status", () => {
		const message = createMessage({
			role: "assistant",
			text: "Try this.",
			actions: [{ type: "addSection", payload: { label: { en: "Visit", ar: "زورونا" } } }],
			actionStatuses: { 0: "dismissed" },
		});

		expect(createChatHistory([message])).toEqual([
			{ role: "assistant", text: "Try this.\n(addSection, dismissed) Visit زورونا" },
		]);
	});
});
