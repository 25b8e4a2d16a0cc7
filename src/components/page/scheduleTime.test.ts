import { formatScheduleTime } from "./scheduleTime";

const NOW = new Date("2027-06-01T00:00:00Z");

describe("formatScheduleTime", () => {
	it.each([
		["2027-02-08T22:30:00Z", "Asia/Riyadh", "en", /^9 Feb.* 1:30 AM$/],
		["2027-02-08T22:30:00Z", "America/New_York", "en", /^8 Feb.* 5:30 PM$/],
		["2028-02-08T12:00:00Z", "UTC", "en", /^8 Feb 2028.* 12:00 PM$/],
		["2027-02-08T22:30:00Z", "Asia/Riyadh", "ar", /^9 فبراير.* 1:30\sص$/],
	])("formats %s in %s and %s", (isoTime, timeZone, language, expectedPattern) => {
		expect(formatScheduleTime(Date.parse(isoTime), timeZone, language, NOW)).toMatch(
			expectedPattern,
		);
	});
});
