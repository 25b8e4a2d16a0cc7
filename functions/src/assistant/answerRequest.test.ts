import { createTestContent, createTestLinks, createTestMenu } from "@wijha/domain/test";
import type { Suggestion } from "./chatTask";
import { askModel } from "./test/fixtures";

jest.mock("firebase-functions/logger");

const TEXT = { en: "Latte", ar: "لاتيه" };

function createModel(...actions: Suggestion[]) {
	return {
		createCompletion: jest
			.fn()
			.mockResolvedValue({ ok: true, value: JSON.stringify({ text: "Try this.", actions }) }),
	};
}

function createMenuSuggestion(price: string | null, categoryName = TEXT): Suggestion {
	return {
		type: "addMenuItems",
		menuLabel: TEXT,
		categoryName,
		items: [{ name: TEXT, description: TEXT, price }],
	};
}

describe("answerRequest", () => {
	it("returns the user's message and a reply without actions", async () => {
		const { messages } = await askModel(createModel(), { text: "Hello" });

		expect(messages).toMatchObject([
			{ role: "user", text: "Hello" },
			{ role: "assistant", text: "Try this.", actions: [] },
		]);
	});

	it.each([
		["واتساب ٠٥٠١٢٣٤٥٦٧", "whatsapp", "[PHONE_1]", "+966501234567"],
		["Call me (0501234567)", "phone", "[PHONE_1]", "+966501234567"],
		["Email Hello@Dallah.sa.", "email", "[EMAIL_1]", "hello@dallah.sa"],
		["My site is dallah.sa.", "website", "https://dallah.sa", "https://dallah.sa/"],
		[
			"Instagram: @dallah.coffee, please",
			"instagram",
			"https://instagram.com/dallah.coffee",
			"https://www.instagram.com/dallah.coffee",
		],
	] as const)("keeps the destination in %j", async (text, linkKind, target, expectedTarget) => {
		const { actions } = await askModel(
			createModel({ type: "addLink", linkKind, target, label: TEXT }),
			{ text },
		);

		expect(actions).toMatchObject([{ payload: { target: expectedTarget } }]);
	});

	it.each([
		["My cafe is Dallah", "instagram", "@Dallah"],
		["My site is dallah.sa", "website", "https://dallah.sa/menu"],
		["Write to noura@gmail.com", "instagram", "@gmail.com"],
		["Add my phone", "phone", "+966501234567"],
		["Add javascript:alert(1)", "website", "javascript:alert(1)"],
	] as const)("after %j, removes the %s target %s", async (text, linkKind, target) => {
		const { actions } = await askModel(
			createModel({ type: "addLink", linkKind, target, label: TEXT }),
			{ text },
		);

		expect(actions).toMatchObject([{ payload: { target: null } }]);
	});

	it.each([
		["لاتيه ١٥٫٥", "15.50"],
		["Add a latte", null],
	])("after %j, resolves the suggested price 15.5 to %j", async (text, expectedPrice) => {
		const { actions } = await askModel(createModel(createMenuSuggestion("15.5")), { text });

		expect(actions).toMatchObject([
			{ payload: { items: [{ price: expectedPrice, currency: "SAR" }] } },
		]);
	});

	it("adds items to the existing category of the same name", async () => {
		const model = createModel(createMenuSuggestion(null, { en: "category 1", ar: "" }));

		const { actions } = await askModel(model, { content: createTestContent(createTestMenu(1)) });

		expect(actions).toMatchObject([{ payload: { categoryId: "category-1", menuLabel: null } }]);
	});

	it("orders every block once when blockIndexes has repeated, unknown and missing indexes", async () => {
		const model = createModel({ type: "reorder", blockIndexes: [2, 2, 9] });

		const { actions } = await askModel(model, {
			content: createTestContent({ blocks: createTestLinks(3) }),
		});

		expect(actions).toMatchObject([{ payload: { blockIds: ["link-3", "link-1", "link-2"] } }]);
	});

	it("omits a suggestion that changes nothing", async () => {
		const { actions } = await askModel(
			createModel({ type: "applyPreset", themeId: "palm" }, { type: "addSection", label: TEXT }),
		);

		expect(actions).toMatchObject([{ type: "addSection" }]);
	});

	it.each<[string, Suggestion]>([
		["a label of 61 characters", { type: "addSection", label: { en: "a".repeat(61), ar: "" } }],
		["a blank heading", { type: "addSection", label: { en: " ", ar: "" } }],
		["an unknown placeholder", { type: "writeBio", bio: { en: "Call [PHONE_9]", ar: "" } }],
		["only a suggestion that changes nothing", { type: "applyPreset", themeId: "palm" }],
	])("refuses a reply with %s", async (_description, suggestion) => {
		expect((await askModel(createModel(suggestion))).error).toBe("invalidReply");
	});

	it("bounds the input for a page of 500 blocks and 2,000 items", async () => {
		const model = createModel();

		await askModel(model, {
			content: createTestContent({ ...createTestMenu(2000, 100), blocks: createTestLinks(500) }),
		});

		expect(model.createCompletion.mock.calls[0][0].input.length).toBeLessThan(10_000);
	});
});
