import type { LocalizedText } from "@wijha/domain";
import { createTestLink } from "@wijha/domain/test";
import { createAnalyticsResponse } from "@/components/page/traffic/test/testReport";
import { i18n } from "@/i18n";
import { formatReportCsv } from "./formatReportCsv";

const { value: REPORT } = createAnalyticsResponse(
	[
		{
			views: 80,
			clicks: 23,
			clicksByBlockId: { "link-1": 20, deleted: 3 },
			viewsBySource: { qr: 80 },
			viewsByLanguage: { ar: 50, en: 30 },
		},
	],
	2,
);

function formatRows(label: LocalizedText, language = "en") {
	return formatReportCsv(REPORT, [createTestLink({ label })], i18n.getFixedT(language)).split(
		"\r\n",
	);
}

describe("formatReportCsv", () => {
	it("lists days, links, sources and languages", () => {
		expect(formatRows({ en: "Order, now", ar: "اطلب الآن" })).toEqual([
			"\ufeffDate,Views,Clicks,Click rate (%)",
			"2027-01-07,0,0,0",
			"2027-01-08,80,23,28.8",
			"Total,80,23,28.8",
			"",
			"Link (English),Link (Arabic),Clicks",
			'"Order, now",اطلب الآن,20',
			"Deleted links,روابط محذوفة,3",
			"",
			"Source,Views",
			"QR code,80",
			"Instagram,0",
			"TikTok,0",
			"Snapchat,0",
			"Other sites,0",
			"Direct,0",
			"",
			"Language,Views",
			"English,30",
			"Arabic,50",
			"",
		]);
	});

	it("starts Arabic headers with the byte order mark that Excel needs", () => {
		expect(formatRows({ en: "Order", ar: "" }, "ar")[0]).toBe(
			"\ufeffالتاريخ,المشاهدات,النقرات,معدل النقر (%)",
		);
	});

	it.each(["=1+1", "+966", "-50%", "@cafe"])(
		"escapes the label %s, which Excel would evaluate",
		(text) => {
			expect(formatRows({ en: text, ar: "رابط" })).toContain(`"'${text}",رابط,20`);
		},
	);
});
