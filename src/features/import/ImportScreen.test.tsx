import { screen } from "@testing-library/react-native";
import { createTestContent, createTestLinks, createTestMenu } from "@wijha/domain/test";
import { getStringAsync } from "expo-clipboard";
import { getDocumentAsync } from "expo-document-picker";
import { getPageContent, renderScreen, type ScreenOptions } from "@/test/renderScreen";
import { fillField, pressButton, selectOption } from "@/test/userActions";
import { ImportScreen } from "./ImportScreen";
import type { ImportKind } from "./importPreview";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

async function pasteText(kind: ImportKind, text: string, options: ScreenOptions = {}) {
	jest.mocked(getStringAsync).mockResolvedValue(text);
	const rendered = await renderScreen(ImportScreen, { params: { kind }, ...options });
	await pressButton("Paste");
	return rendered;
}

async function pickFile(readFileBytes: () => Promise<Uint8Array>, size = 100) {
	jest.mocked(getDocumentAsync).mockResolvedValue({
		canceled: false,
		assets: [{ uri: "file:///menu.csv", name: "menu.csv", size, lastModified: 0 }],
	});
	await renderScreen(ImportScreen, { params: { kind: "menu" }, services: { readFileBytes } });
	await pressButton("Choose a CSV file");
}

describe("the input step", () => {
	it("reviews a picked file", async () => {
		await pickFile(async () => Buffer.from("Name,Price\nكرك,6"));
		expect(screen.getByText("كرك")).toBeOnTheScreen();
	});

	it.each([
		["a workbook", async () => Buffer.from("PK\x03\x04"), /workbook.*CSV UTF-8/],
		["another encoding", async () => Buffer.from([0xde, 0xe5]), /isn't UTF-8/],
		["a failed read", () => Promise.reject(new Error("EACCES")), /Couldn't open/],
	])("explains %s", async (_description, readFileBytes, expectedMessage) => {
		await pickFile(readFileBytes);
		expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
	});

	it("refuses a file over 2 MB without reading it", async () => {
		const readFileBytes = jest.fn();
		await pickFile(readFileBytes, 3_000_000);
		expect(screen.getByRole("alert")).toHaveTextContent(/over 2 MB/);
		expect(readFileBytes).not.toHaveBeenCalled();
	});

	it("says when the clipboard is empty", async () => {
		await pasteText("links", "");
		expect(screen.getByRole("alert")).toHaveTextContent(/nothing to paste/);
	});

	it("closes with unsaved text only after Discard", async () => {
		const { getCurrentRoute } = await pasteText("links", "no link yet");
		await pressButton("Close");
		await pressButton("Discard");
		expect(getCurrentRoute()?.name).toBe("Tabs");
	});
});

describe("the review step", () => {
	it("changes nothing before Confirm", async () => {
		await pasteText("menu", "Tea 5");
		expect(screen.getByLabelText("New: 1")).toBeOnTheScreen();
		expect(getPageContent()).toEqual(createTestContent());
	});

	it("lists an unreadable row by number and cause", async () => {
		await pasteText("menu", "Name,Price\nTea,5\nCake,ask us");
		expect(screen.getByText("Row 3")).toBeOnTheScreen();
		expect(screen.getByText(/^Write the price as a number/)).toBeOnTheScreen();
	});

	it("reads a corrected row again", async () => {
		await pasteText("menu", "Tea 5\nMocha 12/15");
		await pressButton(/^Row 2/);
		await fillField("Text", "Mocha 12");
		await pressButton("Save");
		expect(screen.getByLabelText("New: 2")).toBeOnTheScreen();
	});

	it("removes a row that is left out from the pasted text", async () => {
		await pasteText("menu", "Tea 5\nMocha 12/15\nCake 9");
		await pressButton(/^Row 2/);
		await pressButton("Leave it out");
		await pressButton("Back");
		expect(screen.getByLabelText("Or paste your menu")).toHaveProp("value", "Tea 5\nCake 9");
	});

	it("does not offer Plans to a guest before Confirm", async () => {
		await pasteText("menu", "Tea 5\n".repeat(12), { session: "guest" });
		expect(screen.queryByRole("button", { name: "See plans" })).toBeNull();
	});

	it("shows the previous price of an updated item", async () => {
		await pasteText("menu", "Item 1: 14", { content: createTestContent(createTestMenu(1)) });
		expect(screen.getByLabelText("Was SAR 12.00")).toBeOnTheScreen();
	});

	it("says how many items the plan shows", async () => {
		await pasteText("menu", "Tea 5\n".repeat(12));
		expect(screen.getByRole("alert")).toHaveTextContent(/shows 10 of your 12 items/);
	});

	it("reads the prices again in a picked currency", async () => {
		await pasteText("menu", "Tea 5 dirhams");
		await pressButton("Prices in SAR");
		await selectOption(/AED/);
		expect(screen.getByText("AED 5.00")).toBeOnTheScreen();
	});

	it("counts duplicate links", async () => {
		await pasteText("links", "example.com/1\nexample.com/2", {
			content: createTestContent({ blocks: createTestLinks(1) }),
		});
		expect(screen.getByLabelText("Duplicates: 1")).toBeOnTheScreen();
	});

	it("disables Confirm beyond the page's technical maximum", async () => {
		await pasteText("links", "example.org", {
			content: createTestContent({ blocks: createTestLinks(500) }),
		});
		expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
	});

	it("goes back to the pasted text", async () => {
		await pasteText("menu", "Tea 5");
		await pressButton("Back");
		expect(screen.getByLabelText("Or paste your menu")).toHaveDisplayValue("Tea 5");
	});
});

describe("a confirmed import", () => {
	it("keeps the rows beyond the plan of an offline guest", async () => {
		await pasteText("menu", "Tea 5\n".repeat(12), { session: "guest", isOnline: false });
		await pressButton("Confirm");
		expect(getPageContent().menuItems).toHaveLength(12);
	});

	it.each([
		["menu", "Item 1: 14\n\nTeas:\nMint 5"],
		["links", "example.com\nhello@example.com"],
	] as const)("of %s is reverted by one Undo", async (kind, text) => {
		const content = createTestContent(createTestMenu(1));
		await pasteText(kind, text, { content });
		await pressButton("Confirm");
		await pressButton("Undo");
		expect(getPageContent()).toEqual(content);
	});
});
