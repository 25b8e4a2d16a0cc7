import { screen, waitFor } from "@testing-library/react-native";
import type { PageStatus } from "@wijha/domain";
import { createTestContent, createTestLink, createTestLinks } from "@wijha/domain/test";
import { createAnalyticsResponse } from "@/components/page/traffic/test/testReport";
import { renderScreen, type ScreenOptions } from "@/test/renderScreen";
import { fillField, pressButton } from "@/test/userActions";
import { DashboardScreen } from "./DashboardScreen";

const TAKEN = { ok: false, error: "taken" };
const DEFAULT_RESPONSES = {
	checkHandle: { ok: true, value: "cafe" },
	claimHandle: { ok: true, value: "cafe" },
	setPageStatus: { ok: true, value: { handle: "cafe", status: "published" } },
	getAnalytics: createAnalyticsResponse([
		{ views: 1284, clicks: 612, clicksByBlockId: { "link-1": 612 } },
	]),
};

interface DashboardOptions extends ScreenOptions {
	/** Without `status` the page has no handle. */
	status?: PageStatus;
	/** By callable name. An Error rejects the call. */
	responses?: Record<string, unknown>;
}

function renderDashboard({ status, responses, ...options }: DashboardOptions = {}) {
	const callFunction = jest.fn().mockImplementation(async (name) => {
		const response = { ...DEFAULT_RESPONSES, ...responses }[name];
		if (response instanceof Error) throw response;
		return response;
	});
	return renderScreen(DashboardScreen, {
		pageState: status && { publication: { handle: "cafe", status } },
		services: { callFunction },
		...options,
	});
}

describe("without a handle", () => {
	it.each([
		["Admin", "Reserved"],
		["cafe", /Available: .wijha.example\/cafe/],
		["قهوة", /only English letters/],
		["a".repeat(31), /30 characters or fewer/],
	])("for the input %s shows %s", async (input, expectedText) => {
		await renderDashboard();
		await fillField("Handle", input);
		expect(await screen.findByText(expectedText)).toBeOnTheScreen();
	});

	it("suggests a handle from the page's English name", async () => {
		await renderDashboard({
			content: createTestContent({ page: { displayName: { en: "Noor's Café", ar: "" } } }),
		});
		expect(screen.getByLabelText("Handle")).toHaveDisplayValue("noors-cafe");
	});

	it("shows no error for a short handle while it is being typed", async () => {
		await renderDashboard();
		await fillField("Handle", "ab");
		expect(screen.queryByRole("alert")).toBeNull();
	});

	it("names the minimum length when a short handle is submitted", async () => {
		await renderDashboard();
		await fillField("Handle", "ab");
		await pressButton("Claim handle");
		expect(await screen.findByRole("alert")).toHaveTextContent("Use at least 3 characters.");
	});

	it("claims the normalized handle", async () => {
		const { services } = await renderDashboard();
		await fillField("Handle", " @Cafe ");
		await pressButton("Claim handle");
		await waitFor(() =>
			expect(services.callFunction).toHaveBeenCalledWith("claimHandle", { handle: "cafe" }),
		);
	});

	it("shows Taken when someone else claims the handle after its check", async () => {
		await renderDashboard({ responses: { claimHandle: TAKEN } });
		await fillField("Handle", "cafe");
		await screen.findByText(/Available/);
		await pressButton("Claim handle");
		expect(await screen.findByText("Taken")).toBeOnTheScreen();
	});

	it("needs a connection to check a handle", async () => {
		await renderDashboard({ isOnline: false });
		await fillField("Handle", "cafe");
		expect(screen.getByText("Needs connection")).toBeOnTheScreen();
	});
});

describe("draft", () => {
	it("opens Share after one tap on Publish", async () => {
		const { getCurrentRoute } = await renderDashboard({ status: "draft" });
		await pressButton("Publish");
		await waitFor(() => expect(getCurrentRoute()?.name).toBe("Share"));
	});

	it.each([
		[/Name your page/, "profile"],
		[/Add a link or a menu/, "add"],
	])("leads from the step %s to the Editor's %s sheet", async (stepName, sheet) => {
		const { getCurrentRoute } = await renderDashboard({ status: "draft" });
		await pressButton(stepName);
		expect(getCurrentRoute()?.params).toMatchObject({ screen: "Editor", params: { sheet } });
	});

	it.each([
		[false, "1 of 4 steps done"],
		[true, "0 of 4 steps done"],
	])("with a link whose hidden flag is %s shows %s", async (hidden, expectedLabel) => {
		await renderDashboard({
			status: "draft",
			content: createTestContent({ blocks: [createTestLink({ hidden })] }),
		});
		expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
	});
});

describe("published", () => {
	it.each(["Views: 1,284", "Clicks: 612"])(
		"shows %s for the last 7 days",
		async (expectedLabel) => {
			await renderDashboard({ status: "published" });
			expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
		},
	);

	it.each([
		["Share QR", { name: "Share" }],
		["Preview", { name: "Preview" }],
		["Edit", { params: { screen: "Editor" } }],
		["Analytics", { params: { screen: "Analytics" } }],
	])("navigates on %s", async (buttonName, expectedRoute) => {
		const { getCurrentRoute } = await renderDashboard({ status: "published" });
		await pressButton(buttonName);
		expect(getCurrentRoute()).toMatchObject(expectedRoute);
	});

	it("lists a link with its clicks", async () => {
		await renderDashboard({
			status: "published",
			content: createTestContent({ blocks: createTestLinks(1) }),
		});
		expect(await screen.findByRole("button", { name: /Link 1.*612/ })).toBeOnTheScreen();
	});

	it("opens a link in the Editor", async () => {
		const { getCurrentRoute } = await renderDashboard({
			status: "published",
			content: createTestContent({ blocks: createTestLinks(2) }),
		});
		await pressButton(/Link 2/);
		expect(getCurrentRoute()?.params).toMatchObject({
			screen: "Editor",
			params: { blockId: "link-2" },
		});
	});

	it("offers Retry when the figures fail to load", async () => {
		await renderDashboard({
			status: "published",
			responses: { getAnalytics: new Error("Request failed") },
		});
		expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
	});

	it("needs a connection for the figures", async () => {
		await renderDashboard({ status: "published", isOnline: false });
		expect(screen.getByText("Needs connection")).toBeOnTheScreen();
	});
});

describe("after a downgrade", () => {
	const content = createTestContent({
		blocks: createTestLinks(8),
		page: { accentColor: "#14549C" },
	});

	it.each(["3 links", "Your own colours and fonts", /Nothing was deleted/])(
		"shows %s",
		async (expectedText) => {
			await renderDashboard({ status: "published", content });
			expect(screen.getByText(expectedText)).toBeOnTheScreen();
		},
	);

	it("opens Plans at the exceeded limit", async () => {
		const { getCurrentRoute } = await renderDashboard({ status: "published", content });
		await pressButton("See plans");
		expect(getCurrentRoute()).toMatchObject({ name: "Plans", params: { limit: "links" } });
	});

	it("shows no notice while the plan includes everything", async () => {
		await renderDashboard({ status: "published", content, plan: "starter" });
		expect(screen.queryByText("Part of your page is hidden")).toBeNull();
	});
});

describe("suspended", () => {
	it("explains the suspension", async () => {
		await renderDashboard({ status: "suspended" });
		expect(screen.getByRole("alert")).toHaveTextContent(/suspended/);
	});

	it("offers neither Publish nor Share QR", async () => {
		await renderDashboard({ status: "suspended" });
		expect(screen.queryByRole("button", { name: /Publish|Share QR/ })).toBeNull();
	});
});

describe("Settings", () => {
	it.each([
		["a guest", { session: "guest" }],
		["a page that is loading", { pageState: { loadStatus: "loading" } }],
		["a page that failed to load", { pageState: { loadStatus: "failed" } }],
	] as const)("opens for %s", async (_description, options) => {
		const { getCurrentRoute } = await renderDashboard(options);
		await pressButton("Settings");
		expect(getCurrentRoute()?.name).toBe("Settings");
	});
});
