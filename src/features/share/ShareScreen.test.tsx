import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { PageStatus } from "@wijha/domain";
import { createTestContent, createTestMenu } from "@wijha/domain/test";
import { setStringAsync } from "expo-clipboard";
import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";
import { mockPageController } from "@/test/pageController";
import { renderScreen, type ScreenOptions } from "@/test/renderScreen";
import { pressButton, selectOption } from "@/test/userActions";
import { ShareScreen } from "./ShareScreen";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));
jest.mock("@/components/page/qr/QrCode", () => ({
	...jest.requireActual("@/components/page/qr/QrCode"),
	rasterizeQrCode: async () => "data:image/png;base64,AAAA",
}));

const PNG_BASE64 =
	"iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==";

beforeEach(() => {
	jest.mocked(captureRef).mockReset().mockResolvedValue(PNG_BASE64);
	jest.mocked(setStringAsync).mockResolvedValue(true);
});

function renderWithStatus(status: PageStatus, { pageState, ...options }: ScreenOptions = {}) {
	return renderScreen(ShareScreen, {
		...options,
		pageState: { publication: { handle: "dallah", status }, ...pageState },
	});
}

function findQrImage() {
	return waitFor(() => {
		const [qrImage] = screen.container.queryAll(({ props }) => props.onDisplay);
		expect(qrImage).toBeDefined();
		return qrImage;
	});
}

async function exportImage(buttonName: string) {
	await pressButton(buttonName);
	await fireEvent(await findQrImage(), "display");
}

describe("before publishing", () => {
	it("asks a guest to sign up", async () => {
		const { getCurrentRoute } = await renderScreen(ShareScreen, { session: "guest" });
		await pressButton("Create account");
		expect(getCurrentRoute()?.name).toBe("CreateAccount");
	});

	it("asks for a handle when the page has none", async () => {
		await renderScreen(ShareScreen);
		expect(screen.getByRole("button", { name: "Claim handle" })).toBeOnTheScreen();
	});

	it("explains a suspension instead of offering Publish", async () => {
		await renderWithStatus("suspended");
		expect(screen.getByRole("heading", { name: "Your page is suspended" })).toBeOnTheScreen();
		expect(screen.queryByRole("button", { name: "Publish" })).toBeNull();
	});
});

describe("a draft", () => {
	it("is published by Publish", async () => {
		const callFunction = jest.fn().mockResolvedValue({ ok: true });
		await renderWithStatus("draft", { services: { callFunction } });
		await pressButton("Publish");
		expect(callFunction).toHaveBeenCalledWith("setPageStatus", { status: "published" });
	});

	it("records the publication without waiting for a snapshot", async () => {
		const publication = { handle: "dallah", status: "published" };
		const controller = mockPageController();
		await renderWithStatus("draft", {
			services: { callFunction: jest.fn().mockResolvedValue({ ok: true, value: publication }) },
		});
		await pressButton("Publish");
		expect(controller.recordPublication).toHaveBeenCalledWith(publication);
	});

	it("is not published while edits are unsaved", async () => {
		const { services } = await renderWithStatus("draft", { pageState: { hasPendingEdits: true } });
		await pressButton("Publish");
		expect(services.callFunction).not.toHaveBeenCalled();
		expect(services.showToast).toHaveBeenCalledWith(expect.stringMatching(/haven't been saved/));
	});

	it.each([
		["a refusal", async () => ({ ok: false, error: "suspended" }), /suspended/],
		["a failed request", () => Promise.reject(new Error("HTTP 500")), /went wrong/],
	])("names the cause of %s", async (_description, respond, expectedMessage) => {
		const { services } = await renderWithStatus("draft", {
			services: { callFunction: jest.fn().mockImplementation(respond) },
		});
		await pressButton("Publish");
		expect(services.showToast).toHaveBeenCalledWith(expect.stringMatching(expectedMessage));
	});
});

describe("offline", () => {
	it.each([
		["draft", "Publish"],
		["published", "Share QR image"],
	] as const)('a %s page shows "Needs connection" and disables %s', async (status, buttonName) => {
		await renderWithStatus(status, { isOnline: false });
		expect(screen.getByRole("alert")).toHaveTextContent("Needs connection");
		expect(screen.getByRole("button", { name: buttonName })).toBeDisabled();
	});
});

describe("a published page", () => {
	it("copies its URL without the QR source parameter", async () => {
		await renderWithStatus("published");
		await pressButton("Copy link");
		expect(setStringAsync).toHaveBeenCalledWith("https://wijha.example/dallah");
	});

	it("shares a PNG named after the handle", async () => {
		const { services } = await renderWithStatus("published");
		await exportImage("Share QR image");
		expect(services.shareFile).toHaveBeenCalledWith(
			expect.objectContaining({ fileName: "dallah-qr.png", mimeType: "image/png" }),
		);
	});

	it.each([
		["QR code", 1024, 1024],
		["Table card", 1240, 1748],
		["Story", 1080, 1920],
	])("captures the %s at %d x %d pixels", async (formatName, widthPx, heightPx) => {
		const outputScale = Platform.OS === "ios" ? PixelRatio.get() : 1;
		await renderWithStatus("published");
		await selectOption(formatName);
		await exportImage("Save to photos");
		expect(jest.mocked(captureRef).mock.lastCall?.[1]).toMatchObject({
			width: widthPx / outputScale,
			height: heightPx / outputScale,
		});
	});

	it.each([
		["saved", "Saved to your photos"],
		["denied", "Photo access is off. Allow it in Settings, or use Share."],
	])("shows a toast when saving to photos ends as %s", async (outcome, expectedMessage) => {
		const { services } = await renderWithStatus("published", {
			services: { saveToPhotos: jest.fn().mockResolvedValue(outcome) },
		});
		await exportImage("Save to photos");
		expect(services.showToast).toHaveBeenCalledWith(expectedMessage);
	});

	it("still shares after photo access was denied", async () => {
		const { services } = await renderWithStatus("published", {
			services: { saveToPhotos: async () => "denied" },
		});
		await exportImage("Save to photos");
		await exportImage("Share QR image");
		expect(services.shareFile).toHaveBeenCalledTimes(1);
	});

	it("captures nothing when the QR image fails to load", async () => {
		await renderWithStatus("published");
		await pressButton("Share QR image");
		await fireEvent(await findQrImage(), "error", { nativeEvent: { error: "Out of memory" } });
		expect(captureRef).not.toHaveBeenCalled();
	});

	it("reports a failed capture", async () => {
		jest.mocked(captureRef).mockRejectedValue(new Error("Failed to capture view snapshot"));
		const { services } = await renderWithStatus("published");
		await exportImage("Share QR image");
		expect(services.showToast).toHaveBeenCalledWith("Couldn't export the image. Please try again.");
	});

	it.each(["Scan for our menu", "امسح الرمز لتصفّح القائمة"])(
		'prints "%s" on the table card of a page with a menu',
		async (caption) => {
			await renderWithStatus("published", { content: createTestContent(createTestMenu(1)) });
			await selectOption("Table card");
			expect(screen.queryAllByText(caption, { includeHiddenElements: true })).not.toEqual([]);
		},
	);

	it("is unpublished only after confirmation", async () => {
		const callFunction = jest.fn().mockResolvedValue({ ok: true });
		await renderWithStatus("published", { services: { callFunction } });
		await pressButton("Unpublish");
		expect(callFunction).not.toHaveBeenCalled();
		await pressButton("Unpublish page");
		expect(callFunction).toHaveBeenCalledWith("setPageStatus", { status: "draft" });
	});

	it("shows a failed unpublish request in the confirmation sheet", async () => {
		await renderWithStatus("published");
		await pressButton("Unpublish");
		await pressButton("Unpublish page");
		expect(screen.getByRole("alert")).toHaveTextContent(/went wrong/);
	});
});
