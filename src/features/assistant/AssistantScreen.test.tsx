import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import type { AssistantAction, AssistantMessage } from "@wijha/domain";
import { formatUtcMonth } from "@wijha/domain";
import { createTestContent, createTestLinks, createTestUser } from "@wijha/domain/test";
import { TimeoutError } from "es-toolkit";
import { REQUEST_TIMEOUT_MS } from "@/services/requestErrors";
import { useAccountStore } from "@/stores/accountStore";
import { acknowledgeNotice } from "@/stores/settingsStore";
import { getPageContent, renderScreen, type ScreenOptions } from "@/test/renderScreen";
import { fillField, pressButton } from "@/test/userActions";
import { AssistantScreen } from "./AssistantScreen";

const LABEL = { en: "Get directions", ar: "موقعنا" };
const ENGLISH_BIO = { en: "Coffee", ar: "" };
const BILINGUAL_BIO = { en: "Coffee", ar: "قهوة" };
const ADD_LINK: AssistantAction = {
	type: "addLink",
	payload: { linkKind: "maps", target: null, label: LABEL },
};
const TRANSLATE_BIO: AssistantAction = {
	type: "translateBio",
	payload: { previousBio: ENGLISH_BIO, bio: BILINGUAL_BIO, targetLanguage: "ar" },
};

function createMessages(action: AssistantAction, messageId = "message"): AssistantMessage[] {
	return [
		{ id: messageId, role: "user", text: "Hello", actions: [], actionStatuses: {} },
		{ id: "reply", role: "assistant", text: "Try this.", actions: [action], actionStatuses: {} },
	];
}

async function renderChat(
	messages: AssistantMessage[] | undefined,
	options: ScreenOptions & { hasConsent?: boolean } = {},
) {
	if (options.hasConsent ?? true)
		acknowledgeNotice(`assistantConsent:${options.session ?? "owner"}`);
	const callFunction = jest.fn().mockReturnValue(new Promise(() => {}));
	const assistantRepository = {
		subscribeToMessages: jest.fn(),
		setActionStatus: jest.fn().mockResolvedValue(undefined),
	};
	const result = await renderScreen(AssistantScreen, {
		...options,
		services: { callFunction, assistantRepository },
	});
	const [, emitMessages, emitError] = assistantRepository.subscribeToMessages.mock.lastCall ?? [];
	await act(async () => emitMessages?.(messages));
	return { ...result, ...assistantRepository, callFunction, emitMessages, emitError };
}

async function sendMessage(text = "Hello") {
	await fillField("Message", text);
	await pressButton("Send");
}

jest.useFakeTimers();
beforeEach(() => AsyncStorage.clear());

describe("the history", () => {
	it("shows a skeleton while it loads", async () => {
		await renderChat(undefined);

		expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
	});

	it("loads again on Retry", async () => {
		const { emitError, subscribeToMessages } = await renderChat(undefined);
		await act(() => emitError("unreachable"));

		await pressButton("Retry");

		expect(subscribeToMessages).toHaveBeenCalledTimes(2);
	});
});

describe("sending", () => {
	it("sends nothing and keeps the text when consent is declined", async () => {
		const { callFunction } = await renderChat([], { hasConsent: false });

		await sendMessage();
		await pressButton("Not now");

		expect(callFunction).not.toHaveBeenCalled();
		expect(screen.getByLabelText("Message")).toHaveDisplayValue("Hello");
	});

	it("shows a starter prompt as pending after consent", async () => {
		await renderChat([], { hasConsent: false, language: "ar" });

		await pressButton("مقهى");
		await pressButton("موافقة وإرسال");

		expect(await screen.findByRole("progressbar", { name: "جارٍ التفكير…" })).toBeOnTheScreen();
	});

	it("repeats the same request on Retry after an invalid reply", async () => {
		const { callFunction } = await renderChat([]);
		callFunction.mockResolvedValueOnce({ ok: false, error: "invalidReply" });
		await sendMessage();
		await screen.findByRole("alert", { name: "Couldn't use that suggestion" });

		await pressButton("Retry");

		expect(callFunction.mock.calls).toEqual([
			callFunction.mock.lastCall,
			callFunction.mock.lastCall,
		]);
	});

	it("returns a failed message to the composer on Edit", async () => {
		const { callFunction } = await renderChat([]);
		callFunction.mockRejectedValue(new TimeoutError());
		await sendMessage();

		await pressButton("Edit");

		expect(screen.getByLabelText("Message")).toHaveDisplayValue("Hello");
	});

	it("keeps a failed message above the reply to a later one", async () => {
		const { callFunction, emitMessages } = await renderChat([]);
		callFunction.mockResolvedValueOnce({ ok: false, error: "modelBusy" });
		await sendMessage("I run a cafe");
		await screen.findByRole("alert");

		await sendMessage("Hello");
		await act(() =>
			emitMessages(createMessages(ADD_LINK, callFunction.mock.lastCall[1].messageId)),
		);

		const texts = screen.getAllByText(/^(I run a cafe|Retry|Hello)$/);
		expect(texts.flatMap(({ children }) => children)).toEqual(["I run a cafe", "Retry", "Hello"]);
	});

	it("offers Retry when a reply does not reach the history in time", async () => {
		const { callFunction } = await renderChat([]);
		callFunction.mockResolvedValue({ ok: true });
		await sendMessage();

		await act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS));

		expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
	});

	it("replaces a timeout with the reply that arrives later", async () => {
		const { callFunction, emitMessages } = await renderChat([]);
		callFunction.mockRejectedValue(new TimeoutError());
		await sendMessage();
		await screen.findByRole("alert");

		await act(() =>
			emitMessages(createMessages(ADD_LINK, callFunction.mock.lastCall[1].messageId)),
		);

		expect(screen.queryByRole("alert")).toBeNull();
	});

	it("refuses a text of 2,001 characters", async () => {
		await renderChat([]);

		await fillField("Message", "a".repeat(2001));

		expect(screen.getByRole("alert")).toHaveTextContent("Use 2,000 characters or fewer.");
		expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
	});

	it("needs a connection", async () => {
		await renderChat([], { isOnline: false });

		await fillField("Message", "Hello");

		expect(screen.getByRole("alert")).toHaveTextContent("Needs connection");
		expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
	});

	it("starts the translation that the route requests, once", async () => {
		const { callFunction } = await renderChat([], { params: { request: "translateMissingText" } });

		expect(callFunction.mock.calls).toMatchObject([
			["askAssistant", { intent: "translateMissingText" }, {}],
		]);
	});
});

describe("the quota", () => {
	it("shows the remaining count of the plan", async () => {
		await renderChat([], { plan: "starter" });

		expect(screen.getByText("50 of 50 left")).toBeOnTheScreen();
	});

	it("opens Plans for an owner at the limit", async () => {
		const { getCurrentRoute } = await renderChat([]);
		const user = createTestUser({ aiUsesThisMonth: 5, aiMonth: formatUtcMonth(new Date()) });
		await act(() => useAccountStore.setState({ user }));

		await sendMessage();

		expect(getCurrentRoute()).toMatchObject({
			name: "Plans",
			params: { limit: "assistantRequests" },
		});
	});

	it("opens sign-up for a guest whom the server refuses", async () => {
		const { callFunction, getCurrentRoute } = await renderChat([], { session: "guest" });
		callFunction.mockResolvedValue({ ok: false, error: "quotaExceeded" });

		await sendMessage();

		await waitFor(() => expect(getCurrentRoute()?.name).toBe("CreateAccount"));
	});
});

describe("a card", () => {
	it("changes only its status on Dismiss", async () => {
		const { setActionStatus } = await renderChat(createMessages(ADD_LINK));

		await pressButton("Dismiss");

		expect(getPageContent()).toEqual(createTestContent());
		expect(setActionStatus).toHaveBeenCalledWith(
			"owner",
			{ messageId: "reply", actionIndex: 0 },
			"dismissed",
		);
	});

	it("adds one block when the second tap of a double tap hits Undo", async () => {
		await renderChat(createMessages(ADD_LINK));

		await pressButton("Apply");
		await pressButton("Undo");

		expect(getPageContent().blocks).toMatchObject([{ id: "reply-0", label: LABEL }]);
	});

	it("offers Undo for an action whose status was lost", async () => {
		await renderChat(createMessages(TRANSLATE_BIO), {
			content: createTestContent({ page: { bio: BILINGUAL_BIO } }),
		});

		await pressButton("Undo");

		expect(getPageContent().page.bio).toEqual(ENGLISH_BIO);
	});

	it("opens Plans and stays pending at a plan limit", async () => {
		const { getCurrentRoute, setActionStatus } = await renderChat(createMessages(ADD_LINK), {
			content: createTestContent({ blocks: createTestLinks(5) }),
		});

		await pressButton("Apply");

		expect(getCurrentRoute()).toMatchObject({ name: "Plans", params: { limit: "links" } });
		expect(setActionStatus).not.toHaveBeenCalled();
	});

	it("shows the end of a long order on Review all", async () => {
		const blocks = createTestLinks(13);
		const previousBlockIds = blocks.map(({ id }) => id);
		const payload = { previousBlockIds, blockIds: previousBlockIds.toReversed() };
		await renderChat(createMessages({ type: "reorder", payload }), {
			content: createTestContent({ blocks }),
		});

		await pressButton("Review all");

		expect(screen.getByText("Link 1")).toBeOnTheScreen();
	});

	it("is marked stale and offers no Apply after a later edit", async () => {
		await renderChat(createMessages(TRANSLATE_BIO), {
			content: createTestContent({ page: { bio: { en: "Tea", ar: "" } } }),
		});

		expect(await screen.findByText("Out of date")).toBeOnTheScreen();
		expect(screen.queryByRole("button", { name: "Apply" })).toBeNull();
	});
});
