import { act, fireEvent, screen, within } from "@testing-library/react-native";
import type { DailyStat } from "@wijha/domain";
import { createTestContent, createTestLinks, createTestUser } from "@wijha/domain/test";
import { createAnalyticsResponse } from "@/components/page/traffic/test/testReport";
import { useAccountStore } from "@/stores/accountStore";
import { useConnectionStore } from "@/stores/connectionStore";
import { renderScreen, type ScreenOptions } from "@/test/renderScreen";
import { pressButton, selectOption } from "@/test/userActions";
import { AnalyticsScreen } from "./AnalyticsScreen";

const DAILY_STATS: Partial<DailyStat>[] = [
	{ date: "2027-01-01", views: 64, clicks: 46 },
	{
		date: "2027-01-02",
		views: 20,
		clicks: 3,
		clicksByBlockId: { "link-1": 3 },
		viewsBySource: { direct: 20 },
		viewsByLanguage: { en: 20 },
	},
	{
		views: 60,
		clicks: 20,
		clicksByBlockId: { "link-2": 20 },
		viewsBySource: { qr: 60 },
		viewsByLanguage: { ar: 60 },
	},
];

function mockGetAnalytics(dailyStats = DAILY_STATS) {
	return jest
		.fn()
		.mockImplementation(async (_name, { rangeDays }) =>
			createAnalyticsResponse(dailyStats, rangeDays),
		);
}

function renderAnalytics(options: ScreenOptions = {}, callFunction = mockGetAnalytics()) {
	return renderScreen(AnalyticsScreen, {
		plan: "pro",
		content: createTestContent({ blocks: createTestLinks(2) }),
		pageState: { publication: { handle: "cafe", status: "published" } },
		services: { callFunction },
		...options,
	});
}

async function findRowLabels(listLabel: string) {
	const rows = within(await screen.findByLabelText(listLabel)).getAllByRole("listitem");
	return rows.map((row) => row.props["aria-label"]);
}

async function selectFirstBar() {
	await fireEvent(await screen.findByRole("adjustable"), "accessibilityAction", {
		nativeEvent: { actionName: "increment" },
	});
}

describe("report", () => {
	it.each(["Views: 80. Up 25%", "Clicks: 23. Down 50%", "Click rate: 28.8%. Down 43.1 pts"])(
		"shows %s",
		async (expectedLabel) => {
			await renderAnalytics();
			expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
		},
	);

	it("ranks links by clicks", async () => {
		await renderAnalytics();
		expect(await findRowLabels("Top links")).toEqual(["Link 2: 20", "Link 1: 3"]);
	});

	it("shows links beyond the fifth on request", async () => {
		await renderAnalytics({ content: createTestContent({ blocks: createTestLinks(7) }) });
		await pressButton("Show more");
		expect(await findRowLabels("Top links")).toHaveLength(7);
	});

	it("ranks the sources that had views", async () => {
		await renderAnalytics();
		expect(await findRowLabels("Where visitors came from")).toEqual(["QR code: 60", "Direct: 20"]);
	});

	it("shows the share of Arabic views", async () => {
		await renderAnalytics();
		expect(await screen.findByLabelText("Arabic: 75%")).toBeOnTheScreen();
	});

	it("loads new figures on a pull", async () => {
		const callFunction = mockGetAnalytics();
		await renderAnalytics({}, callFunction);
		await screen.findByRole("adjustable");
		callFunction.mockResolvedValue(createAnalyticsResponse([{ views: 81 }]));

		const [scrollView] = screen.container.queryAll(({ props }) => props.refreshControl);
		await act(() => scrollView?.props.refreshControl.props.onRefresh());

		expect(await screen.findByLabelText("Views: 81")).toBeOnTheScreen();
	});

	it("exports a CSV file through the share sheet", async () => {
		const { services } = await renderAnalytics();
		await pressButton("Export CSV");
		expect(services.shareFile).toHaveBeenCalledWith({
			fileName: "cafe-analytics-2027-01-02-to-2027-01-08.csv",
			mimeType: "text/csv",
			encoding: "utf8",
			content: expect.stringContaining("Total,80,23,28.8"),
		});
	});
});

describe("chart", () => {
	it("reads the selected day to a screen reader", async () => {
		await renderAnalytics();
		await selectFirstBar();
		expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({
			text: "Saturday 2 Jan. Views: 20. Clicks: 3.",
		});
	});

	it("replaces the totals with the selected day's figures", async () => {
		await renderAnalytics();
		await selectFirstBar();
		expect(screen.getByLabelText("Views: 20")).toBeOnTheScreen();
	});

	it("shows the totals again once the selection is cleared", async () => {
		await renderAnalytics();
		await selectFirstBar();
		await pressButton(/Show totals/);
		expect(screen.getByLabelText(/^Views: 80/)).toBeOnTheScreen();
	});

	it("groups a year by month", async () => {
		await renderAnalytics();
		await selectOption("365 days");
		expect(
			await screen.findByRole("adjustable", { name: /from 9–31 Jan 2026 to 1–8 Jan 2027/ }),
		).toBeOnTheScreen();
	});
});

describe("range", () => {
	it("opens Plans for a locked range", async () => {
		const { getCurrentRoute } = await renderAnalytics({ plan: "free" });
		await selectOption("30 days");
		expect(getCurrentRoute()).toMatchObject({ name: "Plans", params: { limit: "analyticsDays" } });
	});

	it("returns to 7 days when the plan ends", async () => {
		await renderAnalytics();
		await selectOption("30 days");
		await act(() => useAccountStore.setState({ user: createTestUser({ plan: "free" }) }));
		expect(screen.getByRole("radio", { name: "7 days" })).toBeChecked();
	});

	it("offers Plans when the server refuses the range", async () => {
		await renderAnalytics({}, jest.fn().mockResolvedValue({ ok: false, error: "rangeLocked" }));
		expect(await screen.findByRole("button", { name: "See plans" })).toBeOnTheScreen();
	});
});

describe("states", () => {
	it("shows a skeleton while loading", async () => {
		await renderAnalytics({}, jest.fn().mockReturnValue(new Promise(() => {})));
		expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
	});

	it("suggests sharing the QR code when there are no visits", async () => {
		await renderAnalytics({}, mockGetAnalytics([]));
		expect(await screen.findByText("No visits yet – share your QR")).toBeOnTheScreen();
	});

	it("leads a page without a handle to publishing", async () => {
		const { getCurrentRoute } = await renderAnalytics({ pageState: {} });
		await pressButton("Publish your page");
		expect(getCurrentRoute()?.name).toBe("Share");
	});

	it("loads the report on Retry after a failure", async () => {
		await renderAnalytics(
			{},
			mockGetAnalytics().mockRejectedValueOnce(new Error("Request failed")),
		);
		await pressButton("Retry");
		expect(await screen.findByRole("adjustable")).toBeOnTheScreen();
	});

	it("needs a connection while offline", async () => {
		await renderAnalytics({ isOnline: false });
		expect(screen.getByText("Needs connection")).toBeOnTheScreen();
	});

	it("loads the report when the connection returns", async () => {
		await renderAnalytics({ isOnline: false });
		await act(() => useConnectionStore.setState({ isOnline: true }));
		expect(await screen.findByRole("adjustable")).toBeOnTheScreen();
	});

	it("asks a guest to sign up", async () => {
		await renderAnalytics({ session: "guest" });
		expect(screen.getByRole("button", { name: "Create account" })).toBeOnTheScreen();
	});
});
