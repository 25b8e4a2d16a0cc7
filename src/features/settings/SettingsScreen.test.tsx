import { act, screen, waitFor } from "@testing-library/react-native";
import { createTestContent, createTestLinks, createTestUser } from "@wijha/domain/test";
import { Linking } from "react-native";
import { useAccountStore } from "@/stores/accountStore";
import { createFirebaseError } from "@/stores/test/fakeServer";
import { createTestBackendServices } from "@/test/backendServices";
import { renderScreen, type ScreenOptions } from "@/test/renderScreen";
import { fillField, pressButton } from "@/test/userActions";
import { SettingsScreen } from "./SettingsScreen";

const DELETED = { ok: true, value: null };
const SIGN_IN_REQUIRED = { ok: false, error: "recentSignInRequired" };

async function renderSettings({
	isEmailVerified = true,
	...options
}: ScreenOptions & { isEmailVerified?: boolean } = {}) {
	const { auth } = createTestBackendServices();
	auth.reloadUser.mockResolvedValue({ isEmailVerified });
	const { services, getCurrentRoute } = await renderScreen(SettingsScreen, {
		...options,
		services: { auth },
	});
	return { ...services, getCurrentRoute };
}

function getSessionStatus() {
	return useAccountStore.getState().session.status;
}

describe("links", () => {
	it("opens Plans from the row that names the plan", async () => {
		const { getCurrentRoute } = await renderSettings({ plan: "starter" });
		await pressButton(/^Plan\s*Starter$/);
		expect(getCurrentRoute().name).toBe("Plans");
	});

	it.each([
		["المساعدة", "help"],
		["سياسة الخصوصية", "privacy"],
		["شروط الاستخدام", "terms"],
	])("opens %s at /%s in the app's language", async (buttonName, route) => {
		const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(undefined);
		await renderSettings({ language: "ar" });
		await pressButton(buttonName);
		expect(openUrl).toHaveBeenLastCalledWith(`https://wijha.example/${route}?lang=ar`);
	});
});

describe("guest", () => {
	it("offers an account in place of the account's rows", async () => {
		await renderSettings({ session: "guest" });
		expect(screen.getByRole("button", { name: "Create account" })).toBeOnTheScreen();
		expect(
			screen.queryByRole("button", { name: /Change password|Sign out|Delete account/ }),
		).toBeNull();
	});

	it("exports the draft from the device", async () => {
		const content = createTestContent({ blocks: createTestLinks(2) });
		const { shareFile } = await renderSettings({ session: "guest", content });
		await pressButton(/^Export my data/);
		expect(JSON.parse(shareFile.mock.lastCall[0].content)).toEqual(content);
	});
});

describe("account", () => {
	it("resends the verification email for an unverified address", async () => {
		const { auth } = await renderSettings({ isEmailVerified: false });
		await pressButton("Resend");
		expect(auth.sendVerificationEmail).toHaveBeenCalledWith("en");
	});

	it("names the cause of a failed export", async () => {
		const { callFunction, showToast } = await renderSettings();
		callFunction.mockRejectedValue(createFirebaseError("functions/internal"));
		await pressButton(/^Export my data/);
		expect(showToast).toHaveBeenCalledWith(expect.stringMatching(/^Couldn't reach Wijha/));
	});

	it("signs out at once without pending edits", async () => {
		await renderSettings();
		await pressButton("Sign out");
		expect(getSessionStatus()).toBe("signedOut");
	});

	it("signs out with pending edits only after a warning", async () => {
		await renderSettings({ pageState: { hasPendingEdits: true } });
		await pressButton("Sign out");
		expect(getSessionStatus()).toBe("signedIn");
		await pressButton("Sign out anyway");
		expect(getSessionStatus()).toBe("signedOut");
	});
});

describe("Change password", () => {
	it("refuses a wrong current password", async () => {
		const { auth } = await renderSettings();
		auth.reauthenticate.mockRejectedValue(createFirebaseError("auth/invalid-credential"));
		await pressButton("Change password");
		await fillField("Current password", "wrong");
		await pressButton("Continue");
		expect(screen.getByRole("alert")).toHaveTextContent("That isn't your current password.");
	});

	it("accepts an emailed code in place of the current password", async () => {
		const { callFunction } = await renderSettings();
		callFunction.mockResolvedValueOnce(null).mockResolvedValueOnce({
			ok: true,
			value: { customToken: "token", isPasswordRemoved: false },
		});
		await pressButton("Change password");
		await pressButton("Email me a code instead");
		await fillField("Code", "012345");
		expect(screen.getByLabelText("New password")).toBeOnTheScreen();
	});
});

describe("Delete account", () => {
	async function confirmDeletion() {
		await pressButton("Delete account");
		await pressButton("Delete my account");
	}

	it("warns that store billing continues before any request", async () => {
		const { callFunction } = await renderSettings();
		await pressButton("Delete account");
		expect(screen.getByRole("alert")).toHaveTextContent(/^Store billing continues/);
		expect(callFunction).not.toHaveBeenCalled();
	});

	it("continues after the password when the sign-in is not recent", async () => {
		const { callFunction } = await renderSettings();
		callFunction.mockResolvedValueOnce(SIGN_IN_REQUIRED).mockResolvedValueOnce(DELETED);
		await confirmDeletion();
		await fillField("Current password", "long enough");
		await pressButton("Delete my account");
		await waitFor(() => expect(getSessionStatus()).toBe("signedOut"));
	});

	it("deletes nothing when its sheet is closed during the password check", async () => {
		const { auth, callFunction } = await renderSettings();
		let acceptPassword: () => void;
		auth.reauthenticate.mockReturnValue(
			new Promise((resolve) => {
				acceptPassword = resolve;
			}),
		);
		callFunction.mockResolvedValueOnce(SIGN_IN_REQUIRED);
		await confirmDeletion();
		await fillField("Current password", "long enough");
		await pressButton("Delete my account");
		await pressButton("Close");
		await act(() => acceptPassword());
		expect(callFunction).toHaveBeenCalledTimes(1);
	});

	it("stays signed in and names the cause when the request fails", async () => {
		const { callFunction } = await renderSettings();
		callFunction.mockRejectedValue(createFirebaseError("functions/internal"));
		await confirmDeletion();
		expect(screen.getByText(/^Couldn't reach Wijha/)).toBeOnTheScreen();
		expect(getSessionStatus()).toBe("signedIn");
	});

	it("offers to finish an interrupted deletion", async () => {
		const { callFunction } = await renderSettings();
		callFunction.mockResolvedValue(DELETED);
		await act(() => useAccountStore.setState({ user: createTestUser({ isDeleting: true }) }));
		await pressButton("Finish deleting");
		await waitFor(() => expect(getSessionStatus()).toBe("signedOut"));
	});
});
