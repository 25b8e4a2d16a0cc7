import AsyncStorage from "@react-native-async-storage/async-storage";
import { render, screen } from "@testing-library/react-native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { renderScreen } from "@/test/renderScreen";
import { createTestServices } from "@/test/testServices";
import { pressButton, pressControl, selectOption } from "@/test/userActions";
import { DARK_THEME } from "@/theme";
import { App } from "./App";

jest.mock("expo-splash-screen", () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

beforeEach(() => AsyncStorage.clear());

async function renderAppAsGuest() {
	const services = createTestServices();
	await render(<App services={services} />);
	await pressButton("Try as guest");
	await screen.findByRole("button", { name: "Add" });
	return services;
}

async function changeSetting(optionName: string) {
	await pressControl("tab", "Home");
	await pressButton("Settings");
	await selectOption(optionName);
}

describe("start-up", () => {
	it("hides the splash screen when Welcome is ready", async () => {
		await render(<App services={createTestServices()} />);
		await screen.findByRole("button", { name: "Try as guest" });
		expect(hideSplashScreen).toHaveBeenCalled();
	});

	it("opens a guest in the Editor", async () => {
		await renderAppAsGuest();
		expect(screen.getByRole("tab", { name: "Editor" })).toBeSelected();
	});
});

it.each(["Theme", "Analytics", "Assistant"])("shows %s from its tab", async (name) => {
	await renderAppAsGuest();
	await pressControl("tab", name);
	expect(await screen.findByRole("heading", { name })).toBeOnTheScreen();
});

describe("without a restart", () => {
	it("translates the open screens to Arabic", async () => {
		await renderAppAsGuest();
		await changeSetting("العربية");
		await pressButton("رجوع");
		expect(screen.getByRole("tab", { name: "الرئيسية" })).toBeSelected();
	});

	it("mirrors the layout for Arabic", async () => {
		await renderAppAsGuest();
		await changeSetting("العربية");
		const [rootScope] = screen.container.queryAll(({ props }) => "dir" in props);
		expect(rootScope).toHaveStyle({ direction: "rtl" });
	});

	it("applies the dark palette to the open screens", async () => {
		await renderAppAsGuest();
		await changeSetting("Dark");
		await pressButton("Back");
		expect(screen.getByText("Assistant")).toHaveStyle({ color: DARK_THEME.colors.textSecondary });
	});

	it("applies the appearance to native views", async () => {
		const { setNativeAppearance } = await renderAppAsGuest();
		await changeSetting("Dark");
		expect(setNativeAppearance).toHaveBeenLastCalledWith("dark");
	});
});

describe("a render error", () => {
	const renderError = new Error("Screen failed to render");
	const FailingScreen = jest.fn();

	beforeEach(() => {
		jest.spyOn(console, "error").mockImplementation();
		FailingScreen.mockImplementation(() => {
			throw renderError;
		});
	});
	afterEach(() => jest.mocked(console.error).mockRestore());

	it("is sent to the CrashReporter", async () => {
		const { services } = await renderScreen(() => <FailingScreen />);
		expect(services.crashReporter.reportError).toHaveBeenCalledWith(renderError);
	});

	it("is cleared by Retry", async () => {
		await renderScreen(() => <FailingScreen />);
		FailingScreen.mockReturnValue(null);
		await pressButton("Retry");
		expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
	});
});
