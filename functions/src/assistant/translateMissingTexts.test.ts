import { createTestContent, createTestLinks } from "@wijha/domain/test";
import { askModel, createEnglishMenu, createTranslationCompletion } from "./test/fixtures";

const intent = "translateMissingText";

function createModel() {
	return { createCompletion: jest.fn(createTranslationCompletion) };
}

describe("translateMissingText", () => {
	it("sends a 2,000-item menu in batches of about 5 kB", async () => {
		const model = createModel();

		await askModel(model, { intent, content: createEnglishMenu(2000) });

		const inputSizes = model.createCompletion.mock.calls.map(([{ input }]) =>
			Buffer.byteLength(input),
		);
		expect(inputSizes.length).toBeGreaterThan(50);
		expect(Math.max(...inputSizes)).toBeLessThan(5500);
	});

	it("translates a repeated text once", async () => {
		const model = createModel();
		const blocks = createTestLinks(2).map((link) => ({ ...link, label: { en: "Order", ar: "" } }));

		const { actions } = await askModel(model, { intent, content: createTestContent({ blocks }) });

		expect(model.createCompletion.mock.calls[0]?.[0].input.match(/Order/g)).toHaveLength(1);
		expect(actions).toMatchObject([
			{ payload: { translations: [{ targetText: "ععععع" }, { targetText: "ععععع" }] } },
		]);
	});

	it("omits a translation that exceeds its field's maximum length", async () => {
		const model = createModel();
		const translations = [
			{ id: 0, text: "ع".repeat(61) },
			{ id: 1, text: "وصف" },
		];
		model.createCompletion.mockResolvedValue({ ok: true, value: JSON.stringify({ translations }) });

		const { actions } = await askModel(model, { intent, content: createEnglishMenu(1) });

		expect(actions).toMatchObject([
			{ payload: { translations: [{ targetText: "وصف" }], untranslatedCount: 1 } },
		]);
	});

	it("offers the other batches when one fails, and counts its texts as untranslated", async () => {
		const model = createModel();
		model.createCompletion.mockResolvedValueOnce({ ok: false, error: "modelBusy" });

		const { actions } = await askModel(model, { intent, content: createEnglishMenu(300) });

		const failedBatch = JSON.parse(model.createCompletion.mock.calls[0]?.[0].input ?? "").texts;
		expect(actions).toMatchObject([{ payload: { untranslatedCount: failedBatch.length } }]);
	});

	it("stops after 8 concurrent batches return modelUnavailable", async () => {
		const model = createModel();
		model.createCompletion.mockResolvedValue({ ok: false, error: "modelUnavailable" });

		const { error } = await askModel(model, { intent, content: createEnglishMenu(500) });

		expect(error).toBe("modelUnavailable");
		expect(model.createCompletion).toHaveBeenCalledTimes(8);
	});

	it("starts no batch after 3 minutes", async () => {
		const model = createModel();
		const getCurrentTime = () => new Date(model.createCompletion.mock.calls.length * 100_000);

		await askModel(model, { intent, content: createEnglishMenu(500), getCurrentTime });

		expect(model.createCompletion).toHaveBeenCalledTimes(2);
	});

	it("refuses a page that has no empty slot", async () => {
		expect((await askModel(createModel(), { intent })).error).toBe("nothingToTranslate");
	});
});
