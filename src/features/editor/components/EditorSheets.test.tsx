import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { WEEKDAYS } from "@wijha/domain";
import { createTestContent, createTestLink, createTestSection } from "@wijha/domain/test";
import { Platform } from "react-native";
import { pickImage } from "@/services/images/pickImage";
import { getPageContent, renderScreen } from "@/test/renderScreen";
import { fillField, pressButton, pressControl, selectOption } from "@/test/userActions";
import { EditorScreen } from "../EditorScreen";
import { DEFAULT_OPENING_HOURS } from "../hours/shifts";

jest.mock("@/services/images/pickImage");
jest.mock("expo-clipboard", () => ({
	getStringAsync: async () => "https://youtube.com/@dallah?si=a",
}));

async function openSheet(buttonNames, content = {}, options = {}) {
	const result = await renderScreen(EditorScreen, {
		content: createTestContent(content),
		...options,
	});
	for (const buttonName of buttonNames) await pressButton(buttonName);
	return result;
}

async function pickTime(buttonName: RegExp, pickerLabel: string, isoTime: string) {
	await pressButton(buttonName);
	await fireEvent(
		screen.getByLabelText(pickerLabel, { includeHiddenElements: true }),
		"change",
		new Date(isoTime),
	);
	if (Platform.OS === "ios") await pressButton("Done");
}

describe("the sheet of a new link", () => {
	beforeEach(() => openSheet(["Add", /^Link/]));

	it("adds a featured WhatsApp link with its message", async () => {
		await selectOption("WhatsApp");
		await fillField("WhatsApp number", "٠٥١٢٣٤٥٦٧٨");
		await selectOption("Featured");
		await pressButton(/^Ready-made message/);
		await fillField("Message in Arabic", "مرحباً ");
		await pressButton("Add link");
		expect(getPageContent().blocks).toMatchObject([
			{ target: "+966512345678", displayStyle: "featured", whatsappMessage: { ar: "مرحباً" } },
		]);
	});

	it("reads a number in the picked country", async () => {
		await selectOption("WhatsApp");
		await fillField("WhatsApp number", "50012345");
		await pressButton("Country code SA +966");
		await fillField("Search", "kuw");
		await selectOption(/^Kuwait/);
		expect(screen.getByText(/wa\.me\/96550012345/)).toBeOnTheScreen();
	});

	it("detects the kind of a pasted link", async () => {
		await pressButton("Paste");
		expect(await screen.findByRole("radio", { name: "YouTube" })).toBeChecked();
	});

	it("names the cause of an invalid address", async () => {
		await fillField("Web address", "javascript:alert(1)");
		await pressButton("Add link");
		expect(screen.getByRole("alert")).toHaveTextContent("Only http and https links work here.");
	});

	it("asks before discarding typed text", async () => {
		await fillField("Label in English", "Menu");
		await pressButton("Close");
		expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
	});
});

describe("the sheet of an existing link", () => {
	beforeEach(() => openSheet([/^Link 1/], { blocks: [createTestLink()] }));

	it("saves as the user types", async () => {
		await fillField("Label in English", "Catering");
		expect(getPageContent().blocks[0].label.en).toBe("Catering");
	});

	it("saves a start", async () => {
		await pickTime(/^Starts/, "Starts", "2099-02-08T15:00Z");
		expect(getPageContent().blocks[0].startsAtMs).toBe(Date.UTC(2099, 1, 8, 15));
	});

	it("refuses an end before the start", async () => {
		await pickTime(/^Starts/, "Starts", "2099-02-08T15:00Z");
		await pickTime(/^Ends/, "Ends", "2099-02-07T15:00Z");
		expect(screen.getByRole("alert")).toHaveTextContent("The end must be after the start.");
	});

	it.each([
		["Delete", 0],
		["Cancel", 1],
	])("after Delete and then %s, leaves %i links", async (buttonName, expectedCount) => {
		await pressButton("Delete");
		await pressButton(buttonName);
		expect(getPageContent().blocks).toHaveLength(expectedCount);
	});
});

describe("the section sheet", () => {
	it("adds a section with one heading", async () => {
		await openSheet(["Add", /^Section/]);
		await fillField("Heading in Arabic", "اعمل معنا");
		await pressButton("Add section");
		expect(getPageContent().blocks).toMatchObject([
			{ type: "section", label: { ar: "اعمل معنا" } },
		]);
	});

	it("requires a heading", async () => {
		await openSheet(["Add", /^Section/, "Add section"]);
		expect(screen.getByRole("alert")).toHaveTextContent(/at least one language/);
	});

	it("keeps the original heading when both slots are erased", async () => {
		await openSheet([/^Jobs/], { blocks: [createTestSection({ label: { en: "Jobs", ar: "" } })] });
		await fillField("Heading in English", "J");
		await fillField("Heading in English", "");
		expect(getPageContent().blocks[0].label.en).toBe("Jobs");
	});
});

describe("the profile sheet", () => {
	it("saves as the user types", async () => {
		await openSheet(["Edit profile"]);
		await fillField("Name in English", "Dallah ");
		await fillField("Name in Arabic", "دلّة");
		expect(getPageContent().page.displayName).toEqual({ en: "Dallah", ar: "دلّة" });
	});

	it("asks before discarding a bio that is too long to save", async () => {
		await openSheet(["Edit profile"]);
		await fillField("Bio in English", "a".repeat(301));
		await pressButton("Close");
		expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
	});

	it("changes the default language", async () => {
		await openSheet(["Edit profile"]);
		await selectOption("العربية");
		expect(getPageContent().page.defaultLang).toBe("ar");
	});

	it.each([
		[/^Country/, { countryCode: "EG" }],
		[/^Time zone/, { timeZone: "Africa/Cairo" }],
	])("changes %s", async (rowName, expectedFields) => {
		await openSheet(["Edit profile", rowName]);
		await fillField("Search", "egypt");
		await selectOption(/^Egypt/);
		expect(getPageContent().page).toMatchObject(expectedFields);
	});

	it("changes the handle", async () => {
		const callFunction = jest.fn().mockResolvedValue({ ok: true, value: "finjan" });
		const pageState = { publication: { handle: "dallah", status: "published" } };
		await openSheet(["Edit profile", /^Handle/], {}, { pageState, services: { callFunction } });
		await fillField("Handle", "Finjan");
		await pressButton("Change handle");
		expect(callFunction).toHaveBeenCalledWith("claimHandle", { handle: "finjan" });
	});

	it("sets the picked avatar while offline", async () => {
		pickImage.mockResolvedValue({ ok: true, value: "local:a.jpeg" });
		await openSheet(["Edit profile", "Add photo"], {}, { isOnline: false });
		await waitFor(() => expect(getPageContent().page.avatarUrl).toBe("local:a.jpeg"));
	});

	it("opens the system settings when photo access is denied", async () => {
		pickImage.mockResolvedValue({ ok: false, error: "permissionDenied" });
		const { services } = await openSheet(["Edit profile", "Add photo", "Open settings"]);
		expect(services.openSystemSettings).toHaveBeenCalled();
	});
});

describe("the opening hours sheet", () => {
	const openingHours = { ...DEFAULT_OPENING_HOURS, friday: ["16:00-23:00"] };

	it("saves nothing until new hours are added", async () => {
		await openSheet([/^Opening hours/, "Add a shift on Sunday"]);
		expect(getPageContent().page.openingHours).toBeNull();
	});

	it("copies a split shift that passes midnight to all days", async () => {
		await openSheet([/^Opening hours/, "Add a shift on Thursday"]);
		await pickTime(/closes at 10 PM/, "Closes at", "2000-01-01T03:00Z");
		await pressButton("Copy to all days");
		await pressButton("Add hours");
		expect(Object.values(getPageContent().page.openingHours)).toEqual(
			WEEKDAYS.map(() => ["09:00-17:00", "18:00-03:00"]),
		);
	});

	it("undoes a copy to all days", async () => {
		await openSheet([/^Opening hours/, "Copy to all days", "Undo"], { page: { openingHours } });
		expect(getPageContent().page.openingHours).toEqual(openingHours);
	});

	it("closes a day", async () => {
		await openSheet([/^Opening hours/], { page: { openingHours } });
		await pressControl("switch", "Open on Friday");
		expect(getPageContent().page.openingHours.friday).toEqual([]);
	});

	it("removes the hours after confirmation", async () => {
		await openSheet([/^Opening hours/, "Remove hours", "Remove hours"], { page: { openingHours } });
		expect(getPageContent().page.openingHours).toBeNull();
	});
});
