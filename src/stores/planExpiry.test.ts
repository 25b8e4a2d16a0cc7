import { createTestUser } from "@wijha/domain/test";
import { selectPlan, useAccountStore } from "./accountStore";
import { watchPlanExpiry } from "./planExpiry";

const EXPIRY_MS = 150_000;
const onPlan = jest.fn();
let stopFunctions: (() => void)[];

function setProUser(expiryMs: number): void {
	useAccountStore.setState({
		user: createTestUser({ plan: "pro", planExpiresAt: new Date(expiryMs) }),
	});
}

beforeEach(() => {
	jest.useFakeTimers({ now: 0 });
	onPlan.mockClear();
	stopFunctions = [
		watchPlanExpiry(),
		useAccountStore.subscribe((state) => onPlan(selectPlan(state))),
	];
	setProUser(EXPIRY_MS);
});

afterEach(() => {
	for (const stop of stopFunctions) stop();
});

it("notifies subscribers of the Free plan at planExpiresAt", () => {
	jest.advanceTimersByTime(EXPIRY_MS);

	expect(onPlan.mock.calls).toEqual([["pro"], ["free"]]);
});

it("does not notify at the old planExpiresAt after a renewal", () => {
	setProUser(2 * EXPIRY_MS);

	jest.advanceTimersByTime(EXPIRY_MS);

	expect(onPlan.mock.calls).toEqual([["pro"], ["pro"]]);
});
