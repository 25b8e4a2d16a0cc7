import type { AssistantMessage } from "@wijha/domain";
import { createTestContent } from "@wijha/domain/test";
import { type Exchange, hasPendingTranslation } from "./conversation";

const ENGLISH_TEXT = { en: "Coffee", ar: "" };

function createExchange(actionStatuses: AssistantMessage["actionStatuses"]): Exchange {
	const translation = {
		path: "page/bio",
		sourceText: "Coffee",
		targetLanguage: "ar",
		targetText: "قهوة",
	} as const;
	const payload = { translations: [translation], untranslatedCount: 0 };
	const reply: AssistantMessage = {
		id: "reply",
		role: "assistant",
		text: "",
		actions: [{ type: "translateMissingText", payload }],
		actionStatuses,
	};
	return { id: "message", text: "Translate", replies: [reply] };
}

describe("hasPendingTranslation", () => {
	it.each([
		[true, "a pending card fills every empty slot", {}, { bio: ENGLISH_TEXT }],
		[false, "the card is dismissed", { 0: "dismissed" }, { bio: ENGLISH_TEXT }],
		[false, "another slot is empty", {}, { bio: ENGLISH_TEXT, displayName: ENGLISH_TEXT }],
		[false, "no slot is empty", {}, {}],
	] as const)("returns %s when %s", (expectedResult, _description, actionStatuses, page) => {
		expect(hasPendingTranslation(createExchange(actionStatuses), createTestContent({ page }))).toBe(
			expectedResult,
		);
	});
});
