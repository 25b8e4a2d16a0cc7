import { act, fireEvent, screen } from "@testing-library/react-native";
import { createBlockEdit } from "@wijha/domain";
import {
	createTestContent,
	createTestLink,
	createTestLinks,
	createTestMenu,
} from "@wijha/domain/test";
import { dispatchEdits } from "@/stores/pageStore";
import { mockPageController } from "@/test/pageController";
import { getPageContent, renderScreen } from "@/test/renderScreen";
import { pressButton, pressControl, selectOption } from "@/test/userActions";
import { BlockRow } from "./blocks/BlockRow";
import { EditorScreen } from "./EditorScreen";

jest.mock("./blocks/BlockRow", () => ({
	BlockRow: jest.fn(jest.requireActual("./blocks/BlockRow").BlockRow),
}));

const ENGLISH_LINK = createTestLink({ label: { en: "Jobs", ar: "" } });

function renderEditor(blocks, options = {}) {
	return renderScreen(EditorScreen, { content: createTestContent({ blocks }), ...options });
}

function createRejectedState(documentId: string) {
	return {
		pageState: {
			rejectedDocumentIds: new Set([documentId]),
			rejectionReasons: new Map([[documentId, "refused"]]),
		},
	};
}

describe("EditorScreen", () => {
	it("shows a skeleton while the page loads", async () => {
		await renderEditor([], { pageState: { loadStatus: "loading" } });
		expect(screen.getByRole("progressbar")).toBeOnTheScreen();
	});

	it("offers Retry when the page did not load", async () => {
		const controller = mockPageController();
		await renderEditor([], { pageState: { loadStatus: "failed" } });
		await pressButton("Retry");
		expect(controller.resumeSync).toHaveBeenCalled();
	});

	it.each([
		["en", "Start with one link"],
		["ar", "ابدأ برابط واحد"],
	])("invites the first link in %s", async (language, name) => {
		await renderEditor([], { language });
		expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
	});

	it.each([
		["draft", "Preview", "Preview"],
		["draft", "Publish", "Share"],
		["published", "Share", "Share"],
	])("on a %s page, %s opens %s", async (status, buttonName, expectedRouteName) => {
		const { getCurrentRoute } = await renderEditor([], {
			pageState: { publication: { handle: "dallah", status } },
		});
		await pressButton(buttonName);
		expect(getCurrentRoute().name).toBe(expectedRouteName);
	});

	it.each([
		[/^Menu/, { name: "Menu" }],
		[/^Paste links/, { name: "Import", params: { kind: "links" } }],
		[/^Link/, { name: "Plans", params: { limit: "links" } }],
	])("with 5 links on Free, the Add sheet's %s opens %j", async (rowName, expectedRoute) => {
		const { getCurrentRoute } = await renderEditor(createTestLinks(5));
		await pressButton("Add");
		await pressButton(rowName);
		expect(getCurrentRoute()).toMatchObject(expectedRoute);
	});

	it.each([
		[{ sheet: "profile" }, "Profile"],
		[{ blockId: "link-1" }, "Edit link"],
	])("opens the sheet that the route parameters %j name", async (params, name) => {
		await renderEditor(createTestLinks(1), { params });
		expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
	});

	it("offers the assistant's translation when a slot is empty", async () => {
		const { getCurrentRoute } = await renderEditor([ENGLISH_LINK]);
		await pressButton("Translate");
		expect(getCurrentRoute().params).toEqual({
			screen: "Assistant",
			params: { request: "translateMissingText" },
		});
	});

	it("switches the Save contact button on", async () => {
		await renderEditor([]);
		await pressControl("switch", "Save contact button");
		expect(getPageContent().page.showContactCard).toBe(true);
	});
});

describe("a block's row", () => {
	it.each([
		[{}, /example\.com\/1/],
		[{ hidden: true }, "Hidden"],
		[{ target: null }, "Add its address"],
		[{ startsAtMs: Date.UTC(2099, 1, 8, 15) }, /^Shows 8 Feb 2099.* 6:00 PM$/],
		[{ endsAtMs: Date.UTC(2099, 1, 8, 15) }, /^Until 8 Feb 2099/],
		[{ endsAtMs: Date.UTC(2020, 1, 8, 15) }, /^Ended 8 Feb 2020/],
	])("for a link with %j reads %s", async (fields, expectedCaption) => {
		await renderEditor([createTestLink(fields)]);
		expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
	});

	it("says when the editing language is missing", async () => {
		await renderEditor([ENGLISH_LINK]);
		await selectOption("العربية");
		expect(screen.getByRole("button", { name: /^Jobs.*Add the Arabic text/ })).toBeOnTheScreen();
	});

	it("counts the menu's content and opens the Menu screen", async () => {
		const { getCurrentRoute } = await renderEditor([], {
			content: createTestContent(createTestMenu(3)),
		});
		await pressButton(/1 category · 3 items/);
		expect(getCurrentRoute().name).toBe("Menu");
	});

	it("marks only the links beyond the plan", async () => {
		await renderEditor(createTestLinks(6));
		expect(screen.getByRole("button", { name: /Hidden by your plan/ })).toHaveTextContent(
			/^Link 6/,
		);
	});

	it("hides its block", async () => {
		await renderEditor(createTestLinks(1));
		await pressControl("switch", "Show Link 1");
		expect(getPageContent().blocks[0].hidden).toBe(true);
	});

	it("opens Plans instead of showing a sixth link on Free", async () => {
		const { getCurrentRoute } = await renderEditor([
			{ ...ENGLISH_LINK, id: "jobs", position: 0, hidden: true },
			...createTestLinks(5),
		]);
		await pressControl("switch", "Show Jobs");
		expect(getCurrentRoute().name).toBe("Plans");
	});

	it.each([
		["Link 2", "moveUp", ["link-2", "link-1", "link-3"]],
		["Link 2", "moveDown", ["link-1", "link-3", "link-2"]],
		["Link 1", "moveUp", ["link-1", "link-2", "link-3"]],
	])(
		"%s with the accessibility action %s gives the order %j",
		async (label, actionName, expectedIds) => {
			await renderEditor(createTestLinks(3));
			await fireEvent(screen.getByLabelText(`Reorder ${label}`), "accessibilityAction", {
				nativeEvent: { actionName },
			});
			expect(getPageContent().blocks.map(({ id }) => id)).toEqual(expectedIds);
		},
	);

	it.each([
		["Retry", "retryRejectedEdit"],
		["Discard change", "discardRejectedEdit"],
	])("offers %s for a rejected edit", async (buttonName, methodName) => {
		const controller = mockPageController();
		await renderEditor(createTestLinks(1), createRejectedState("link-1"));
		await pressButton(/Not synced/);
		await pressButton(buttonName);
		expect(controller[methodName]).toHaveBeenCalledWith("link-1");
	});

	it("is replaced by a banner when its deletion was rejected", async () => {
		const controller = mockPageController();
		await renderEditor([], createRejectedState("link-1"));
		await pressButton("Review");
		await pressButton("Retry");
		expect(controller.retryRejectedEdit).toHaveBeenCalledWith("link-1");
	});

	it.each([
		[10, "pro"],
		[500, "pro"],
		[500, "free"],
	])("is the only one of %i on %s that an edit re-renders", async (blockCount, plan) => {
		const links = createTestLinks(blockCount);
		await renderEditor(links, { plan });
		BlockRow.mockClear();
		await act(() =>
			dispatchEdits([createBlockEdit({ ...links[1], label: { en: "Edited", ar: "" } })]),
		);
		expect(BlockRow.mock.calls.map(([{ block }]) => block.id)).toEqual(["link-2"]);
	});
});
