import { createLinkBlock, type PageContent, POSITION_STEP } from "@wijha/domain";

const SAMPLE_LINKS = (["whatsapp", "instagram", "maps"] as const).map((linkKind, index) =>
	createLinkBlock({
		id: linkKind,
		position: index * POSITION_STEP,
		linkKind,
		target: "",
		displayStyle: index === 0 ? "featured" : "button",
	}),
);

/** Gives a page without blocks three buttons, so that the mini preview shows the theme's button style. They are never saved. */
export function addSampleLinks(content: PageContent): PageContent {
	return content.blocks.length === 0 ? { ...content, blocks: SAMPLE_LINKS } : content;
}
