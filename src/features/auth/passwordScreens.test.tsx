import { fireEvent, screen } from "@testing-library/react-native";
import { TimeoutError } from "es-toolkit";
import { Linking } from "react-native";
import { useAccountStore } from "@/stores/accountStore";
import { createFirebaseError } from "@/stores/test/fakeServer";
import { renderScreen } from "@/test/renderScreen";
import { fillField, pressButton } from "@/test/userActions";
import { CreateAccountScreen } from "./CreateAccountScreen";
import { SignInScreen } from "./SignInScreen";
import { WelcomeScreen } from "./WelcomeScreen";

const SIGNED_OUT = { session: "signedOut" } as const;
const EMAIL = "owner@example.com";
const PASSWORD = "long enough";

async function submitCredentials(buttonName: string, email = EMAIL, password = PASSWORD) {
	await fillField("Email", email);
	await fillField("Password", password);
	await pressButton(buttonName);
}

describe("WelcomeScreen", () => {
	it.each([
		["Create account", "CreateAccount"],
		["Sign in", "SignIn"],
	])("opens %s", async (buttonName, expectedRoute) => {
		const { getCurrentRoute } = await renderScreen(WelcomeScreen, SIGNED_OUT);
		await pressButton(buttonName);
		expect(getCurrentRoute().name).toBe(expectedRoute);
	});

	it("enters guest mode while offline", async () => {
		await renderScreen(WelcomeScreen, { ...SIGNED_OUT, isOnline: false });
		await pressButton("Try as guest");
		expect(useAccountStore.getState().session.status).toBe("guest");
	});

	it("switches to Arabic", async () => {
		await renderScreen(WelcomeScreen, SIGNED_OUT);
		await pressButton("العربية");
		expect(screen.getByRole("button", { name: "إنشاء حساب" })).toBeOnTheScreen();
	});
});

describe("CreateAccountScreen", () => {
	it("sends the cleaned address and the password as typed", async () => {
		const { services } = await renderScreen(CreateAccountScreen, SIGNED_OUT);
		await submitCredentials("Create account", " Owner@Example.com ", " spaces count ");
		expect(services.auth.createAccount).toHaveBeenCalledWith(EMAIL, " spaces count ", "en");
	});

	it.each([
		["", PASSWORD, "Enter your email address."],
		["owner@example", PASSWORD, "Enter an address like name@example.com."],
		[EMAIL, "short", "Use at least 8 characters."],
	])("refuses %j with %j before any request", async (email, password, expectedMessage) => {
		const { services } = await renderScreen(CreateAccountScreen, SIGNED_OUT);
		await submitCredentials("Create account", email, password);
		expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
		expect(services.auth.createAccount).not.toHaveBeenCalled();
	});

	it("removes a field's error once it is corrected", async () => {
		await renderScreen(CreateAccountScreen, SIGNED_OUT);
		await submitCredentials("Create account", EMAIL, "short");
		await fillField("Password", PASSWORD);
		expect(screen.queryByRole("alert")).toBeNull();
	});

	it("offers to sign in with an address that has an account", async () => {
		const { services, getCurrentRoute } = await renderScreen(CreateAccountScreen, SIGNED_OUT);
		services.auth.createAccount.mockRejectedValue(createFirebaseError("auth/email-already-in-use"));
		await submitCredentials("Create account");
		const [, bannerAction] = screen.getAllByRole("button", { name: "Sign in" });
		await fireEvent.press(bannerAction);
		expect(getCurrentRoute()).toMatchObject({ name: "SignIn", params: { email: EMAIL } });
	});

	it("links to the terms", async () => {
		const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(undefined);
		await renderScreen(CreateAccountScreen, SIGNED_OUT);
		await fireEvent.press(screen.getByRole("link", { name: "Terms of use" }));
		expect(openUrl).toHaveBeenCalledWith("https://wijha.example/terms?lang=en");
	});
});

describe("SignInScreen", () => {
	it.each([
		["auth/invalid-credential", "That email and password don't match."],
		["auth/user-not-found", "That email and password don't match."],
		["auth/user-disabled", /has been disabled/],
		["auth/too-many-requests", /^Too many attempts/],
		["auth/network-request-failed", /^Couldn't reach Wijha/],
	])("explains %s inline", async (errorCode, expectedMessage) => {
		const { services } = await renderScreen(SignInScreen, SIGNED_OUT);
		services.auth.signInWithPassword.mockRejectedValue(createFirebaseError(errorCode));
		await submitCredentials("Sign in");
		expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
	});

	it("repeats the request on Retry after a timeout", async () => {
		const { services } = await renderScreen(SignInScreen, SIGNED_OUT);
		services.auth.signInWithPassword.mockRejectedValueOnce(new TimeoutError());
		await submitCredentials("Sign in");
		await pressButton("Retry");
		expect(services.auth.signInWithPassword).toHaveBeenNthCalledWith(2, EMAIL, PASSWORD);
	});

	it("ignores the return key while a request is in flight", async () => {
		const { services } = await renderScreen(SignInScreen, SIGNED_OUT);
		services.auth.signInWithPassword.mockReturnValue(new Promise(() => {}));
		await submitCredentials("Sign in");
		await fireEvent(screen.getByLabelText("Password"), "submitEditing");
		expect(services.auth.signInWithPassword).toHaveBeenCalledTimes(1);
	});

	it("reveals the password", async () => {
		await renderScreen(SignInScreen, SIGNED_OUT);
		await pressButton("Show password");
		expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
	});

	it.each([
		["Sign in with a code", "SignInWithCode"],
		["Forgot password?", "ForgotPassword"],
	])("passes the typed address to %j", async (buttonName, expectedRoute) => {
		const { getCurrentRoute } = await renderScreen(SignInScreen, SIGNED_OUT);
		await fillField("Email", EMAIL);
		await pressButton(buttonName);
		expect(getCurrentRoute()).toMatchObject({ name: expectedRoute, params: { email: EMAIL } });
	});
});
