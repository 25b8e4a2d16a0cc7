import { fireEvent, screen } from "@testing-library/react-native";
import { createTestContent, createTestLinks } from "@wijha/domain/test";
import { Image } from "expo-image";
import { Linking } from "react-native";
import { renderScreen, type ScreenOptions } from "@/test/renderScreen";
import { selectOption } from "@/test/userActions";
import { PreviewScreen } from "./PreviewScreen";

jest.mock("expo-image", () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock("expo-image-manipulator", () => ({
	SaveFormat: { WEBP: "webp" },
	ImageManipulator: {
		manipulate: () => ({
			renderAsync: async () => ({ saveAsync: async () => ({ base64: "BBBB" }) }),
		}),
	},
}));

const MEDIA_URL = `https://wijha.example/media/${"a".repeat(32)}`;

function getPreviewHtml(): string {
	return screen.getByLabelText("Page preview").props.html;
}

async function renderPreviewHtml(options?: ScreenOptions): Promise<string> {
	await renderScreen(PreviewScreen, options);
	return getPreviewHtml();
}

describe("PreviewScreen", () => {
	it("renders the language of the switch", async () => {
		await renderScreen(PreviewScreen);
		await selectOption("العربية");
		expect(getPreviewHtml()).toContain('<html lang="ar" dir="rtl">');
	});

	it("applies the plan's limits", async () => {
		const html = await renderPreviewHtml({
			content: createTestContent({ blocks: createTestLinks(6) }),
		});
		expect(html.match(/Link \d/g)).toHaveLength(5);
	});

	it("inlines two weights of both fonts", async () => {
		expect((await renderPreviewHtml()).match(/data:font\/ttf;base64,AAAA/g)).toHaveLength(4);
	});

	it("uses the system font when a font file is unreadable", async () => {
		const html = await renderPreviewHtml({
			services: { readFileBase64: jest.fn().mockRejectedValue(new Error("ENOENT")) },
		});
		expect(html).not.toContain("@font-face");
	});

	it("shows a skeleton while the fonts load", async () => {
		await renderScreen(PreviewScreen, {
			services: { readFileBase64: () => new Promise(() => {}) },
		});
		expect(screen.getByRole("progressbar")).toBeOnTheScreen();
	});

	it("sends no analytics events for a published page", async () => {
		const html = await renderPreviewHtml({
			pageState: { publication: { handle: "dallah", status: "published" } },
		});
		expect(html).not.toContain("sendBeacon");
	});

	it("applies unsaved themeFields on Free", async () => {
		expect(await renderPreviewHtml({ params: { themeFields: { bgColor: "#17181C" } } })).toContain(
			"--background:#17181C",
		);
	});

	it.each([
		["a local image", "local:avatar.jpg", true, "data:image/webp;base64,BBBB"],
		["an uploaded image while online", MEDIA_URL, true, `${MEDIA_URL}/thumbnail`],
		["a cached image while offline", MEDIA_URL, false, "data:image/webp;base64,BBBB"],
	])("shows %s", async (_description, avatarUrl, isOnline, expectedSource) => {
		const html = await renderPreviewHtml({
			isOnline,
			content: createTestContent({ page: { avatarUrl } }),
		});
		expect(html).toContain(`src="${expectedSource}"`);
	});

	it("leaves out an uncached image while offline", async () => {
		jest.mocked(Image.loadAsync).mockRejectedValueOnce(new Error("Network request failed"));
		const html = await renderPreviewHtml({
			isOnline: false,
			content: createTestContent({ page: { avatarUrl: MEDIA_URL } }),
		});
		expect(html).not.toContain("<img");
	});

	it("shows a toast when no app opens a pressed link", async () => {
		jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("No activity found"));
		const { services } = await renderScreen(PreviewScreen);
		await fireEvent(screen.getByLabelText("Page preview"), "linkPress", "tel:+966512345678");
		expect(services.showToast).toHaveBeenCalledWith("No app on this phone can open that link.");
	});
});
