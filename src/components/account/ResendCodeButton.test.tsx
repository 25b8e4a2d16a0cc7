import { act, screen } from "@testing-library/react-native";
import { renderScreen } from "@/test/renderScreen";
import { pressButton } from "@/test/userActions";
import { ResendCodeButton } from "./ResendCodeButton";

const EMAIL = "owner@example.com";

jest.useFakeTimers({ doNotFake: ["queueMicrotask"] });

async function renderButtonAfter(elapsedMs: number) {
	const callFunction = jest.fn().mockResolvedValue(null);
	await renderScreen(() => <ResendCodeButton email={EMAIL} onSent={jest.fn()} />, {
		services: { callFunction },
	});
	// The clock moves without timers, as it does while the user is in the mail app.
	jest.setSystemTime(Date.now() + elapsedMs - 1000);
	await act(() => jest.advanceTimersByTime(1000));
	return { callFunction };
}

it("is disabled after 29 seconds", async () => {
	await renderButtonAfter(29_000);
	expect(screen.getByRole("button", { name: "Send a new code in 0:01" })).toBeDisabled();
});

it("sends a new code after 30 seconds", async () => {
	const { callFunction } = await renderButtonAfter(30_000);
	await pressButton("Send a new code");
	expect(callFunction).toHaveBeenCalledWith("sendSignInCode", { email: EMAIL, language: "en" });
});

it("restarts its countdown after sending", async () => {
	await renderButtonAfter(30_000);
	await pressButton("Send a new code");
	expect(screen.getByRole("button", { name: "Send a new code in 0:30" })).toBeDisabled();
});
