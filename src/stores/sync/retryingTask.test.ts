import { delay, TimeoutError } from "es-toolkit";
import { createRetryingTask } from "./retryingTask";

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.restoreAllMocks());

function createTask(runAttempt: () => Promise<void>) {
	const attemptTimesMs: number[] = [];
	const reportError = jest.fn();
	const task = createRetryingTask({
		runAttempt: () => {
			attemptTimesMs.push(Date.now());
			return runAttempt();
		},
		crashReporter: { reportError },
	});
	return { task, attemptTimesMs, reportError };
}

it.each([
	[1, [0, 1000, 3000, 7000, 15_000, 31_000, 61_000]],
	[0, [0, 500, 1500, 3500, 7500, 15_500, 30_500, 45_500, 60_500]],
])("doubles the delay up to its maximum when the jitter is %i", async (jitter, expectedTimesMs) => {
	jest.spyOn(Math, "random").mockReturnValue(jitter);
	const error = new TimeoutError();
	const { task, attemptTimesMs } = createTask(() => Promise.reject(error));

	task.requestRun();
	await jest.advanceTimersByTimeAsync(61_000);

	expect(attemptTimesMs).toEqual(expectedTimesMs);
});

it("merges the runs requested during an attempt into one later attempt", async () => {
	const { task, attemptTimesMs } = createTask(() => delay(100));
	task.requestRun();
	await jest.advanceTimersByTimeAsync(50);

	task.requestRun();
	task.requestRun();
	await jest.runAllTimersAsync();

	expect(attemptTimesMs).toEqual([0, 100]);
});

it("cancels its retry when stopped", async () => {
	const { task, attemptTimesMs } = createTask(() => Promise.reject(new TimeoutError()));
	await task.requestRun();

	task.stop();
	await jest.runAllTimersAsync();

	expect(attemptTimesMs).toEqual([0]);
});

it.each([
	["an unexpected error once", new TypeError("undefined is not a function"), 1],
	["no timeout", new TimeoutError(), 0],
])("reports %s", async (_description, error, expectedReportCount) => {
	const { task, reportError } = createTask(() => Promise.reject(error));

	task.requestRun();
	await jest.advanceTimersByTimeAsync(60_000);

	expect(reportError).toHaveBeenCalledTimes(expectedReportCount);
});
