import {
	type AnalyticsReport,
	type Block,
	calculateClickThroughRate,
	type EventCounts,
	formatCsv,
	rankLinks,
	resolveLinkLabel,
} from "@wijha/domain";
import type { TFunction } from "i18next";

/** Formats `report` as four tables with an empty row between them: days, links, sources and languages. */
export function formatReportCsv(
	report: AnalyticsReport,
	blocks: readonly Block[],
	t: TFunction,
): string {
	const { rankedLinks, deletedLinkClicks } = rankLinks(blocks, report.links);
	const deletedLinksRow = [
		t("analytics.deletedLinks", { lng: "en" }),
		t("analytics.deletedLinks", { lng: "ar" }),
		deletedLinkClicks,
	];
	return formatCsv([
		[
			t("analytics.export.date"),
			t("analytics.views"),
			t("analytics.clicks"),
			t("analytics.export.clickRate"),
		],
		...report.days.map((day) => buildCountsRow(day.date, day)),
		buildCountsRow(t("analytics.total"), report.totals),
		[],
		[t("analytics.export.linkEn"), t("analytics.export.linkAr"), t("analytics.clicks")],
		...rankedLinks.map(({ link, clicks }) => [
			resolveLinkLabel(link, "en").text,
			resolveLinkLabel(link, "ar").text,
			clicks,
		]),
		...(deletedLinkClicks > 0 ? [deletedLinksRow] : []),
		[],
		[t("analytics.export.source"), t("analytics.views")],
		...report.sources.map(({ source, views }) => [t(`analytics.sources.${source}`), views]),
		[],
		[t("analytics.export.language"), t("analytics.views")],
		...report.languages.map(({ language, views }) => [t(`analytics.languages.${language}`), views]),
	]);
}

function buildCountsRow(label: string, { views, clicks }: EventCounts): (string | number)[] {
	return [label, views, clicks, calculateClickThroughRate(clicks, views)];
}
