import { differenceBy, uniqBy } from "es-toolkit";
import { buildLinkUrl, formatLinkTarget } from "../../links";
import {
	createLinkBlock,
	getNextPosition,
	type LinkBlock,
	type PageContent,
	POSITION_STEP,
} from "../../page";
import type { ImportedLink } from "./parseLabelledLink";

/** Returns the blocks that append `links` in order, without those that the page or an earlier link already has. */
export function mergeLinkImport(
	content: PageContent,
	links: readonly ImportedLink[],
	createId: () => string,
): LinkBlock[] {
	const existingLinks = content.blocks.flatMap((block) =>
		block.type === "link" && block.target !== null ? [{ ...block, target: block.target }] : [],
	);
	const firstPosition = getNextPosition(content.blocks);
	return differenceBy(uniqBy(links, getDestinationKey), existingLinks, getDestinationKey).map(
		(link, index) =>
			createLinkBlock({ ...link, id: createId(), position: firstPosition + index * POSITION_STEP }),
	);
}

/** Ignores the scheme, "www.", a trailing slash and the case of a username. Other paths are case-sensitive. */
function getDestinationKey({ linkKind, target }: ImportedLink): string {
	const url = buildLinkUrl(linkKind, target).replace(/^https?:\/\/(?:www\.)?|\/$/g, "");
	return formatLinkTarget(linkKind, target).startsWith("@") ? url.toLowerCase() : url;
}
