import { orderBy, sumBy } from "es-toolkit";
import type { Block, LinkBlock } from "../page";
import type { AnalyticsReport } from "./analyticsReport";

interface LinkRanking {
	/** By clicks, then by position. A hidden link is listed only if it has clicks. */
	rankedLinks: { link: LinkBlock; clicks: number }[];
	/** The clicks on links that are no longer among the blocks. They stay in the totals. */
	deletedLinkClicks: number;
}

export function rankLinks(
	blocks: readonly Block[],
	linkClicks: AnalyticsReport["links"],
): LinkRanking {
	const clicksByBlockId = new Map(linkClicks.map(({ blockId, clicks }) => [blockId, clicks]));
	const links = blocks
		.filter((block) => block.type === "link")
		.map((link) => ({ link, clicks: clicksByBlockId.get(link.id) ?? 0 }))
		.filter(({ link, clicks }) => clicks > 0 || !link.hidden);
	return {
		rankedLinks: orderBy(links, ["clicks", ({ link }) => link.position], ["desc", "asc"]),
		deletedLinkClicks:
			sumBy(linkClicks, ({ clicks }) => clicks) - sumBy(links, ({ clicks }) => clicks),
	};
}
