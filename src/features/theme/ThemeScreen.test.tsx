import { act, fireEvent, screen, within } from "@testing-library/react-native";
import {
	createTestContent,
	createTestLink,
	createTestLinks,
	createTestUser,
} from "@wijha/domain/test";
import { useAccountStore } from "@/stores/accountStore";
import { getPageContent, renderScreen } from "@/test/renderScreen";
import { fillField, pressButton, pressControl, selectOption } from "@/test/userActions";
import { ThemeScreen } from "./ThemeScreen";

const CUSTOMIZED_CONTENT = createTestContent({
	page: { themeId: "palm", accentColor: "#112233", fontEn: "lora" },
});

function queryMiniPreviewText(text: string) {
	return screen.queryByText(text, { includeHiddenElements: true });
}

async function selectFont(name: string) {
	await selectOption("Fonts");
	await selectOption(name);
}

async function submitAccentHex(input: string) {
	await selectOption("Colours");
	await pressButton(/^Accent/);
	await fillField("Hex code", input);
	await pressButton("Use this colour");
}

describe("presets and buttons", () => {
	it("saves a preset with its button style on Free", async () => {
		await renderScreen(ThemeScreen);
		await selectOption("Oud");
		expect(getPageContent().page).toMatchObject({ themeId: "oud", buttonStyle: "square" });
	});

	it("clears custom values when a preset is selected", async () => {
		await renderScreen(ThemeScreen, { plan: "starter", content: CUSTOMIZED_CONTENT });
		await selectOption("Oud");
		expect(getPageContent().page).toMatchObject({ accentColor: null, fontEn: null });
	});

	it("restores the custom theme on Undo, also after several presets", async () => {
		await renderScreen(ThemeScreen, { plan: "starter", content: CUSTOMIZED_CONTENT });
		await selectOption("Oud");
		await selectOption("Rose");
		await pressButton("Undo");
		expect(getPageContent().page).toEqual(CUSTOMIZED_CONTENT.page);
	});

	it("saves a button style on Free", async () => {
		await renderScreen(ThemeScreen);
		await selectOption("Buttons");
		await selectOption("Pill");
		expect(getPageContent().page.buttonStyle).toBe("pill");
	});
});

describe("colours and fonts on Starter", () => {
	it("saves a typed hex colour", async () => {
		await renderScreen(ThemeScreen, { plan: "starter" });
		await submitAccentHex("1f6f8b");
		expect(getPageContent().page.accentColor).toBe("#1F6F8B");
	});

	it("explains the format of an invalid hex colour", async () => {
		await renderScreen(ThemeScreen, { plan: "starter" });
		await submitAccentHex("teal");
		expect(screen.getByRole("alert")).toHaveTextContent(/^Use 6 characters/);
	});

	it("lets a screen reader adjust a colour by Arabic channel names", async () => {
		await renderScreen(ThemeScreen, {
			plan: "starter",
			language: "ar",
			content: createTestContent({ page: { accentColor: "#660000" } }),
		});
		await selectOption("الألوان");
		await pressButton(/^اللون الرئيسي/);
		await fireEvent(screen.getByRole("adjustable", { name: "السطوع" }), "accessibilityAction", {
			nativeEvent: { actionName: "increment" },
		});
		expect(screen.getByDisplayValue("#730000")).toBeOnTheScreen();
	});

	it("lists only Arabic fonts for the Arabic slot", async () => {
		await renderScreen(ThemeScreen, { plan: "starter" });
		await selectOption("Fonts");
		const arabicFonts = within(screen.getByLabelText("Arabic font"));
		expect(arabicFonts.getByRole("radio", { name: "Tajawal" })).toBeOnTheScreen();
		expect(arabicFonts.queryByRole("radio", { name: "Lora" })).toBeNull();
	});

	it("stores null for the preset's own font", async () => {
		await renderScreen(ThemeScreen, { plan: "starter", content: CUSTOMIZED_CONTENT });
		await selectFont("Outfit");
		expect(getPageContent().page).toMatchObject({ fontEn: null, accentColor: "#112233" });
	});
});

describe("a paid font on Free", () => {
	it("shows in the mini preview, in its own language", async () => {
		await renderScreen(ThemeScreen, { content: createTestContent({ blocks: [createTestLink()] }) });
		await selectFont("Alexandria");
		expect(queryMiniPreviewText("رابط 1")).toHaveStyle({ fontFamily: "page-alexandria-bold" });
	});

	it("is not saved", async () => {
		await renderScreen(ThemeScreen);
		await selectFont("Lora");
		expect(getPageContent().page.fontEn).toBeNull();
	});

	it.each([
		["Unlock", { name: "Plans", params: { limit: "customTheme" } }],
		["Preview", { name: "Preview", params: { themeFields: { fontEn: "lora" } } }],
	])("is passed to the screen that %s opens", async (buttonName, expectedRoute) => {
		const { getCurrentRoute } = await renderScreen(ThemeScreen);
		await selectFont("Lora");
		await pressButton(buttonName);
		expect(getCurrentRoute()).toMatchObject(expectedRoute);
	});

	it("can be saved after an upgrade", async () => {
		await renderScreen(ThemeScreen);
		await selectFont("Lora");
		await act(() => useAccountStore.setState({ user: createTestUser({ plan: "starter" }) }));
		await pressButton("Save");
		expect(getPageContent().page.fontEn).toBe("lora");
	});

	it("can be discarded", async () => {
		await renderScreen(ThemeScreen);
		await selectFont("Lora");
		await pressButton("Back to my preset");
		expect(screen.getByRole("radio", { name: "Outfit" })).toBeChecked();
	});
});

describe("badge switch", () => {
	it("hides the badge on Pro", async () => {
		await renderScreen(ThemeScreen, { plan: "pro" });
		await pressControl("switch", "Hide the Wijha badge");
		expect(getPageContent().page.hideBadge).toBe(true);
	});

	it.each([false, true])(
		"opens Plans on Starter when the stored hideBadge is %s",
		async (hideBadge) => {
			const { getCurrentRoute } = await renderScreen(ThemeScreen, {
				plan: "starter",
				content: createTestContent({ page: { hideBadge } }),
			});
			await pressControl("switch", "Hide the Wijha badge");
			expect(getCurrentRoute()).toMatchObject({ name: "Plans", params: { limit: "badgeRemoval" } });
		},
	);
});

describe("mini preview", () => {
	it("leaves out links beyond the plan's limit", async () => {
		await renderScreen(ThemeScreen, { content: createTestContent({ blocks: createTestLinks(6) }) });
		expect(queryMiniPreviewText("Link 5")).toBeOnTheScreen();
		expect(queryMiniPreviewText("Link 6")).toBeNull();
	});

	it("shows sample buttons for an empty page", async () => {
		await renderScreen(ThemeScreen, { session: "guest" });
		expect(queryMiniPreviewText("WhatsApp")).toBeOnTheScreen();
	});

	it("is a skeleton while the page loads", async () => {
		await renderScreen(ThemeScreen, { pageState: { loadStatus: "loading" } });
		expect(screen.getByRole("progressbar")).toBeOnTheScreen();
	});
});
