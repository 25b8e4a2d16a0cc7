import { act, fireEvent, screen } from "@testing-library/react-native";
import {
	createMenuBlock,
	createMenuItemEdit,
	DEFAULT_CATEGORY_NAME,
	type MenuItem,
} from "@wijha/domain";
import { createTestContent, createTestItem, createTestMenu } from "@wijha/domain/test";
import { pickImage } from "@/services/images/pickImage";
import { dispatchEdits } from "@/stores/pageStore";
import { getPageContent, renderScreen, type ScreenOptions } from "@/test/renderScreen";
import { fillField, pressButton, pressControl, selectOption } from "@/test/userActions";
import { useItemCaption } from "./hooks/useItemCaption";
import { MenuScreen } from "./MenuScreen";

jest.mock("@/services/images/pickImage");
// Each item row calls this hook once per render.
jest.mock("./hooks/useItemCaption", () => ({
	useItemCaption: jest.fn(jest.requireActual("./hooks/useItemCaption").useItemCaption),
}));

function renderMenu(itemCount: number, categoryCount = 1, options: ScreenOptions = {}) {
	return renderScreen(MenuScreen, {
		plan: "pro",
		content: createTestContent(createTestMenu(itemCount, categoryCount)),
		...options,
	});
}

function renderItem(fields: Partial<MenuItem>) {
	return renderScreen(MenuScreen, {
		content: createTestContent({ ...createTestMenu(1), menuItems: [createTestItem(fields)] }),
	});
}

async function pressButtons(...names: (string | RegExp)[]) {
	for (const name of names) await pressButton(name);
}

function fillOptionField(label: string, text: string, optionIndex: number) {
	return fireEvent.changeText(screen.getAllByLabelText(label)[optionIndex], text);
}

function moveRowDown(name: string) {
	return fireEvent(screen.getByLabelText(`Reorder ${name}`), "accessibilityAction", {
		nativeEvent: { actionName: "moveDown" },
	});
}

describe("MenuScreen", () => {
	it.each([
		[{ calories: 120, allergens: ["milk"] }, "120 kcal · Milk"],
		[{ soldOut: true }, "Sold out"],
		[{ hidden: true }, "Hidden"],
		[{ name: { en: "", ar: "شاي" } }, "Add the English text"],
	])("captions an item with %j", async (fields, expectedCaption) => {
		await renderItem(fields);
		expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
	});

	it("re-renders only the row of an edited item", async () => {
		await renderMenu(3);
		jest.mocked(useItemCaption).mockClear();
		await act(() => dispatchEdits([createMenuItemEdit(createTestItem({ soldOut: true }))]));
		expect(jest.mocked(useItemCaption).mock.calls.map(([row]) => row.id)).toEqual(["item-1"]);
	});

	it("offers Retry for a rejected item", async () => {
		await renderMenu(1, 1, {
			pageState: {
				rejectedDocumentIds: new Set(["item-1"]),
				rejectionReasons: new Map([["item-1", "refused"]]),
			},
		});
		await pressButtons(/^Item 1/);
		expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
	});

	it("shows a hidden menu again from its notice", async () => {
		await renderScreen(MenuScreen, {
			content: createTestContent({
				...createTestMenu(1),
				blocks: [createMenuBlock({ position: 1, hidden: true })],
			}),
		});
		await pressButtons("Show");
		expect(getPageContent().blocks).toMatchObject([{ hidden: false }]);
	});

	it("renames the menu before it has an item", async () => {
		await renderScreen(MenuScreen);
		await pressButtons("Menu options", /^Rename menu/);
		await selectOption("Services");
		await pressButtons("Save");
		expect(getPageContent().blocks).toMatchObject([{ label: { en: "Services", ar: "الخدمات" } }]);
	});

	it("deletes the whole menu after confirmation", async () => {
		await renderMenu(2, 2);
		await pressButtons("Menu options", "Delete menu", "Delete");
		expect(getPageContent()).toEqual(createTestContent());
	});

	it("says when the export fails", async () => {
		const { services } = await renderMenu(1, 1, {
			services: { shareFile: jest.fn().mockRejectedValue(new Error("ENOSPC")) },
		});
		await pressButtons("Menu options", /^Export as CSV/);
		expect(services.showToast).toHaveBeenCalledWith(expect.stringMatching(/^Couldn't export/));
	});
});

describe("items", () => {
	it("creates the menu block and a category with a guest's first item", async () => {
		await renderScreen(MenuScreen, { session: "guest" });
		await pressButtons("Add your first item");
		await fillField("Name in Arabic", " كرك ");
		await fillField("Price", "١٢٫٥");
		await pressButtons("Save");
		expect(getPageContent()).toMatchObject({
			blocks: [{ type: "menu" }],
			menuCategories: [{ name: DEFAULT_CATEGORY_NAME }],
			menuItems: [{ name: { ar: "كرك" }, price: "12.50", currency: "SAR" }],
		});
	});

	it("opens an empty form after Save and add another", async () => {
		await renderMenu(0);
		await pressButtons("Add item to Category 1");
		await fillField("Name in English", "Tea");
		await pressButtons("Save and add another");
		expect(getPageContent().menuItems).toHaveLength(1);
		expect(screen.getByLabelText("Name in English")).toHaveDisplayValue("");
	});

	it("closes an untouched form on Save", async () => {
		await renderMenu(0);
		await pressButtons("Add item to Category 1", "Save");
		expect(screen.queryByLabelText("Name in English")).toBeNull();
	});

	it("names the price options in both languages from a suggestion", async () => {
		await renderMenu(1);
		await pressButtons(/^Item 1/, "Add sizes or durations", "Small · Large");
		await fillOptionField("Price", "15", 1);
		await pressButtons("Save");
		expect(getPageContent().menuItems[0].priceOptions).toEqual([
			{ name: { en: "Small", ar: "صغير" }, price: "12.00" },
			{ name: { en: "Large", ar: "كبير" }, price: "15.00" },
		]);
	});

	it("names the cause of a refused price", async () => {
		await renderMenu(1);
		await pressButtons(/^Item 1/);
		await fillField("Price", "7.125");
		await pressButtons("Save");
		expect(screen.getByRole("alert")).toHaveTextContent("SAR prices have up to 2 decimal places.");
	});

	it("turns the price into the first price option", async () => {
		await renderMenu(1);
		await pressButtons(/^Item 1/, "Add sizes or durations");
		await fillOptionField("Option in English", "Small", 0);
		await fillOptionField("Option in Arabic", "كبير", 1);
		await fillOptionField("Price", "15", 1);
		await pressButtons("Save");
		expect(getPageContent().menuItems[0].priceOptions).toEqual([
			{ name: { en: "Small", ar: "" }, price: "12.00" },
			{ name: { en: "", ar: "كبير" }, price: "15.00" },
		]);
	});

	it("saves availability and nutrition", async () => {
		await renderMenu(1);
		await pressButtons(/^Item 1/);
		await pressControl("switch", "Sold out");
		await pressControl("switch", "Show on page");
		await pressControl("checkbox", "Milk");
		await fillField("Calories", "120");
		await pressButtons("Save");
		expect(getPageContent().menuItems).toMatchObject([
			{ soldOut: true, hidden: true, allergens: ["milk"], calories: 120 },
		]);
	});

	it("deletes the picked photo of a discarded form", async () => {
		jest.mocked(pickImage).mockResolvedValue({ ok: true, value: "local:a.jpg" });
		const { services } = await renderMenu(1);
		await pressButtons(/^Item 1/, "Add photo");
		await screen.findByRole("button", { name: "Change photo" });
		await pressButtons("Close", "Discard");
		expect(services.localImages.deleteImage).toHaveBeenCalledWith("a.jpg");
	});

	it("moves an item to the end of the picked category", async () => {
		await renderMenu(2, 2);
		await pressButtons(/^Item 1/, /^Category/);
		await selectOption("Category 2");
		await pressButtons("Save");
		expect(getPageContent().menuItems).toMatchObject([
			{ id: "item-2" },
			{ id: "item-1", categoryId: "category-2" },
		]);
	});

	it("moves the last item of a category down into the next one", async () => {
		await renderMenu(2, 2);
		await moveRowDown("Item 1");
		expect(getPageContent().menuItems).toMatchObject([
			{ id: "item-1", categoryId: "category-2" },
			{ id: "item-2" },
		]);
	});

	it("deletes an item after confirmation", async () => {
		await renderMenu(2);
		await pressButtons(/^Item 1/, "Delete item", "Delete");
		expect(getPageContent().menuItems).toMatchObject([{ id: "item-2" }]);
	});
});

describe("categories", () => {
	it("appends a category", async () => {
		await renderMenu(0);
		await pressButtons("Add category");
		await fillField("Name in English", "Teas");
		await pressButtons("Save");
		expect(getPageContent().menuCategories.map(({ name }) => name.en)).toEqual([
			"Category 1",
			"Teas",
		]);
	});

	it("reorders categories", async () => {
		await renderMenu(0, 2);
		await pressButtons("Options for Category 1", "Reorder categories");
		await moveRowDown("Category 1");
		expect(getPageContent().menuCategories.map(({ id }) => id)).toEqual([
			"category-2",
			"category-1",
		]);
	});

	it("deletes a category with its items", async () => {
		await renderMenu(2, 2);
		await pressButtons("Options for Category 1", "Delete category", "Delete");
		expect(getPageContent()).toMatchObject({
			menuCategories: [{ id: "category-2" }],
			menuItems: [{ id: "item-2" }],
		});
	});
});

describe("the Free plan", () => {
	it("marks the rows that it hides", async () => {
		await renderMenu(2, 2, { plan: "free" });
		expect(screen.getByRole("button", { name: /^Item 2/ })).toHaveTextContent(
			/Hidden by your plan/,
		);
	});

	it("keeps the typed changes of an item that it cannot show", async () => {
		const menu = createTestMenu(11);
		menu.menuItems[0].hidden = true;
		await renderScreen(MenuScreen, { session: "guest", content: createTestContent(menu) });
		await pressButtons(/^Item 1 ?Hidden/);
		await fillField("Name in English", "Karak");
		await pressControl("switch", "Show on page");
		await pressButtons("Save");
		expect(getPageContent().menuItems[0]).toMatchObject({ name: { en: "Karak" }, hidden: true });
	});

	it.each([
		[["Add category"], "menuCategories"],
		[["Options for Category 1", "Add item"], "menuItems"],
	])("opens Plans instead of the form for %j", async (buttonNames, limit) => {
		const { getCurrentRoute } = await renderMenu(10, 1, { plan: "free" });
		await pressButtons(...buttonNames);
		expect(getCurrentRoute()).toMatchObject({ name: "Plans", params: { limit } });
	});
});
