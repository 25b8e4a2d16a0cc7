import { act, screen } from "@testing-library/react-native";
import { createTestContent, createTestLinks, createTestUser } from "@wijha/domain/test";
import { AppState } from "react-native";
import { useAccountStore } from "@/stores/accountStore";
import { createFirebaseError } from "@/stores/test/fakeServer";
import { mockPageController } from "@/test/pageController";
import { renderScreen } from "@/test/renderScreen";
import { fillField, pressButton } from "@/test/userActions";
import { AccountPrompts } from "./AccountPrompts";
import { ForgotPasswordScreen } from "./ForgotPasswordScreen";
import { setNewPasswordOffer, useNewPasswordOffer } from "./newPasswordOffer";
import { SignInWithCodeScreen } from "./SignInWithCodeScreen";

const EMAIL = "owner@example.com";

beforeEach(() => setNewPasswordOffer(null));

/** Renders Screen after its code was sent. The server accepts any code. */
async function renderCodeStep(Screen = SignInWithCodeScreen, isPasswordRemoved = false) {
	const callFunction = jest
		.fn()
		.mockResolvedValueOnce(null)
		.mockResolvedValue({ ok: true, value: { customToken: "token", isPasswordRemoved } });
	const { services } = await renderScreen(Screen, {
		session: "signedOut",
		params: { email: EMAIL },
		services: { callFunction },
	});
	await pressButton("Send code");
	return services;
}

describe("code sign-in", () => {
	it("signs in after the sixth digit, typed in Arabic-Indic digits", async () => {
		const { auth, callFunction } = await renderCodeStep();
		await fillField("Code", "٠١٢٣٤٥");
		expect(callFunction).toHaveBeenLastCalledWith("verifySignInCode", {
			email: EMAIL,
			code: "012345",
		});
		expect(auth.signInWithCustomToken).toHaveBeenCalledWith("token");
	});

	it.each([
		["wrongCode", /isn't right/],
		["expiredCode", /no longer works/],
	])("explains %s and empties the field", async (error, expectedMessage) => {
		const { callFunction } = await renderCodeStep();
		callFunction.mockResolvedValue({ ok: false, error });
		await fillField("Code", "012345");
		expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
		expect(screen.getByLabelText("Code")).toHaveDisplayValue("");
	});

	it("retries a failed sign-in without verifying the used code again", async () => {
		const { auth, callFunction } = await renderCodeStep();
		auth.signInWithCustomToken.mockRejectedValueOnce(
			createFirebaseError("auth/network-request-failed"),
		);
		await fillField("Code", "012345");
		callFunction.mockClear();
		await pressButton("Retry");
		expect(auth.signInWithCustomToken).toHaveBeenNthCalledWith(2, "token");
		expect(callFunction).not.toHaveBeenCalled();
	});

	it("returns to the typed address on Change email", async () => {
		await renderCodeStep();
		await pressButton("Change email");
		expect(screen.getByLabelText("Email")).toHaveDisplayValue(EMAIL);
	});

	it.each([
		["none after a plain sign-in", SignInWithCodeScreen, false, null],
		["one after the old one was removed", SignInWithCodeScreen, true, { isPasswordRemoved: true }],
		["one after Forgot password", ForgotPasswordScreen, false, { isPasswordRemoved: false }],
	])("new password: offers %s", async (_name, Screen, isPasswordRemoved, expectedOffer) => {
		await renderCodeStep(Screen, isPasswordRemoved);
		await fillField("Code", "012345");
		expect(useNewPasswordOffer.getState()).toEqual(expectedOffer);
	});
});

describe("AccountPrompts", () => {
	const pageState = { waitingGuestDraft: createTestContent({ blocks: createTestLinks(2) }) };

	it("saves the offered new password and closes", async () => {
		setNewPasswordOffer({ isPasswordRemoved: true });
		const { services } = await renderScreen(AccountPrompts);
		await fillField("New password", "long enough");
		await pressButton("Save password");
		expect(services.auth.updatePassword).toHaveBeenCalledWith("long enough");
		expect(screen.queryByLabelText("New password")).toBeNull();
	});

	it.each([
		["Add to my page", 1, 0],
		["Discard draft", 0, 1],
		["Close", 0, 0],
	])(
		"on %j, adds the guest draft %i times and discards it %i times",
		async (buttonName, addCount, discardCount) => {
			const { addGuestDraft, discardGuestDraft } = mockPageController();
			await renderScreen(AccountPrompts, { pageState });
			await pressButton(buttonName);
			expect(addGuestDraft).toHaveBeenCalledTimes(addCount);
			expect(discardGuestDraft).toHaveBeenCalledTimes(discardCount);
		},
	);

	it("opens Settings for an account whose deletion has started", async () => {
		const { getCurrentRoute } = await renderScreen(AccountPrompts);
		await act(() => useAccountStore.setState({ user: createTestUser({ isDeleting: true }) }));
		expect(getCurrentRoute().name).toBe("Settings");
	});

	it("checks the session when the app returns to the foreground", async () => {
		const addEventListener = jest.spyOn(AppState, "addEventListener").mockClear();
		const { services } = await renderScreen(AccountPrompts);
		for (const [, handleChange] of addEventListener.mock.calls)
			await act(() => handleChange("active"));
		expect(services.auth.reloadUser).toHaveBeenCalledTimes(1);
	});
});
