import { createTestLink, createTestLinks, createTestSection } from "../test";
import { rankLinks } from "./linkRanking";

function listRankedIds(...parameters: Parameters<typeof rankLinks>) {
	return rankLinks(...parameters).rankedLinks.map(({ link }) => link.id);
}

describe("rankLinks", () => {
	it("sorts by clicks, then by position", () => {
		const linkClicks = [
			{ blockId: "link-4", clicks: 2 },
			{ blockId: "link-3", clicks: 9 },
			{ blockId: "link-2", clicks: 2 },
		];
		expect(listRankedIds(createTestLinks(4), linkClicks)).toEqual([
			"link-3",
			"link-2",
			"link-4",
			"link-1",
		]);
	});

	it("lists a hidden link only when it has clicks", () => {
		const blocks = ["clicked", "unclicked"].map((id) => createTestLink({ id, hidden: true }));
		expect(listRankedIds(blocks, [{ blockId: "clicked", clicks: 1 }])).toEqual(["clicked"]);
	});

	it("omits blocks that are not links", () => {
		expect(listRankedIds([createTestSection()], [])).toEqual([]);
	});

	it("sums the clicks on deleted links", () => {
		const linkClicks = ["link-1", "deleted-1", "deleted-2"].map((blockId) => ({
			blockId,
			clicks: 3,
		}));
		expect(rankLinks(createTestLinks(1), linkClicks).deletedLinkClicks).toBe(6);
	});
});
