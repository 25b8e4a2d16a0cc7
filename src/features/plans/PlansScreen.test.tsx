import { act, screen } from "@testing-library/react-native";
import { createTestContent, createTestLinks, createTestUser } from "@wijha/domain/test";
import { noop } from "es-toolkit";
import { useAccountStore } from "@/stores/accountStore";
import { createTestBillingService, TEST_RECEIPT } from "@/test/billingService";
import { renderScreen } from "@/test/renderScreen";
import { pressButton, selectOption } from "@/test/userActions";
import { PlansScreen } from "./PlansScreen";

const GRANTED_RESPONSE = { ok: true, value: { productId: "wijha.starter.year", state: "active" } };
const createPendingPromise = () => new Promise(() => {});

async function renderPlans({
	billing = {},
	callFunction = jest.fn().mockResolvedValue(GRANTED_RESPONSE),
	...options
} = {}) {
	return renderScreen(PlansScreen, {
		...options,
		services: { billing: createTestBillingService(billing), callFunction },
	});
}

function renderSubscribedPlans(fields) {
	const subscription = {
		productId: "wijha.pro.year",
		period: "year",
		state: "active",
		willRenew: true,
		expiresAt: new Date(2027, 5, 3),
		...fields,
	};
	const subscribeToSubscriptions = (_uid, onSubscriptions) => onSubscriptions([subscription]);
	return renderScreen(PlansScreen, {
		plan: "pro",
		services: { subscriptionRepository: { subscribeToSubscriptions } },
	});
}

describe("PlansScreen", () => {
	it("names the limit that opened it", async () => {
		await renderPlans({ params: { limit: "links" } });
		expect(screen.getByText("You have used all 5 links on Free.")).toBeOnTheScreen();
	});

	it.each(["5 روابط وقسمان و10 أصناف", "25 رابطاً و10 أقسام و50 صنفاً"])(
		"lists the limits with Arabic plural forms: %s",
		async (expectedText) => {
			await renderPlans({ language: "ar" });
			expect(screen.getByText(expectedText)).toBeOnTheScreen();
		},
	);

	it("selects the lowest plan that raises the limit", async () => {
		await renderPlans({ params: { limit: "badgeRemoval" } });
		expect(screen.getByRole("button", { name: "Purchase Pro" })).toBeOnTheScreen();
	});

	it("skips a plan that would hide part of the page", async () => {
		const content = createTestContent({ blocks: createTestLinks(26) });
		await renderPlans({ content, params: { limit: "links" } });
		expect(screen.getByRole("radio", { name: /^Pro/ })).toBeChecked();
	});

	it("selects the subscriber's plan when the account loads after it has opened", async () => {
		await renderPlans();
		await act(() => useAccountStore.setState({ user: createTestUser({ plan: "pro" }) }));
		expect(screen.getByRole("radio", { name: /^Pro/ })).toBeChecked();
	});

	it("describes each row of the comparison to screen readers", async () => {
		await renderPlans();
		expect(
			screen.getByLabelText("Visible links. Free: 5. Starter: 25. Pro: Unlimited"),
		).toBeOnTheScreen();
	});

	it("shows the store's price and renewal terms for the selected period", async () => {
		await renderPlans();
		await selectOption("Monthly");
		expect(await screen.findByText(/\$2\.99. a month\. Renews until you cancel/)).toBeOnTheScreen();
	});

	it("calculates the yearly saving from the store's prices", async () => {
		await renderPlans();
		expect(await screen.findByRole("radio", { name: "Yearly · save 33%" })).toBeOnTheScreen();
	});

	it("shows a skeleton for each price while products load", async () => {
		let resolveProducts = noop;
		const products = new Promise((resolve) => {
			resolveProducts = resolve;
		});
		await renderPlans({ billing: { getProducts: () => products } });
		expect(screen.getAllByRole("progressbar")).toHaveLength(2);
		// A pending request's timeout would keep the Jest process alive.
		await act(() => resolveProducts([]));
	});

	it("purchases with the user's appAccountToken", async () => {
		const { services } = await renderPlans();
		await pressButton("Purchase Starter");
		expect(services.billing.purchase).toHaveBeenCalledWith(
			"wijha.starter.year",
			createTestUser().appAccountToken,
		);
	});

	it("confirms a purchase after the server verifies its receipt", async () => {
		const { services } = await renderPlans();
		await pressButton("Purchase Starter");
		await screen.findByText("Your plan is active");
		expect(services.callFunction).toHaveBeenCalledWith("verifyPurchase", TEST_RECEIPT);
	});

	it("marks Purchase as busy while the store is open", async () => {
		await renderPlans({ billing: { purchase: createPendingPromise } });
		await pressButton("Purchase Starter");
		expect(screen.getByRole("button", { name: "Purchase Starter" })).toBeBusy();
	});

	it.each([
		["the user cancels", { billing: { purchase: async () => "cancelled" } }, /Purchase cancelled/],
		[
			"the store fails",
			{ billing: { purchase: () => Promise.reject(new Error("store error")) } },
			"Needs connection",
		],
		[
			"the server is unreachable",
			{ callFunction: () => Promise.reject(new Error("network error")) },
			/couldn't confirm your purchase/,
		],
		[
			"another account owns the subscription",
			{ callFunction: async () => ({ ok: false, error: "otherAccount" }) },
			/another Wijha account/,
		],
	])("explains the outcome when %s", async (_description, options, expectedText) => {
		await renderPlans(options);
		await pressButton("Purchase Starter");
		expect(await screen.findByText(expectedText)).toBeOnTheScreen();
	});

	it.each([
		[[], "No active subscription to restore."],
		[[TEST_RECEIPT], "Your plan is active"],
	])("reports the outcome of restoring %j", async (receipts, expectedText) => {
		await renderPlans({ billing: { restore: async () => receipts } });
		await pressButton("Restore purchases");
		expect(await screen.findByText(expectedText)).toBeOnTheScreen();
	});

	it.each([
		["Needs connection", { isOnline: false }],
		["The store isn't available on this device.", { billing: { getProducts: async () => [] } }],
	])("disables Purchase with the message %s", async (expectedText, options) => {
		await renderPlans(options);
		await screen.findByText(expectedText);
		expect(screen.getByRole("button", { name: "Purchase Starter" })).toBeDisabled();
	});

	it("sends a guest to Create account", async () => {
		const { getCurrentRoute } = await renderPlans({ session: "guest" });
		await pressButton("Create account to subscribe");
		expect(getCurrentRoute().name).toBe("CreateAccount");
	});

	it.each([
		[{}, "Your plan renews on 3 June 2027."],
		[{ willRenew: false }, "Your plan ends on 3 June 2027."],
		[{ state: "grace" }, /last payment didn't go through/],
	])("shows the status of a subscription with %j", async (fields, expectedText) => {
		await renderSubscribedPlans(fields);
		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});

	it("opens the store's subscription management", async () => {
		const { services } = await renderSubscribedPlans({});
		await pressButton("Manage subscription");
		expect(services.billing.openSubscriptionManagement).toHaveBeenCalled();
	});
});
