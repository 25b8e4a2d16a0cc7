import type { LinkBlock, SectionBlock } from "@wijha/domain";

/** The sheet that the Editor shows. `block` is the block as it was when its sheet opened. */
export type EditorSheet =
	| { type: "add" | "profile" | "hours" }
	| { type: "block"; block: LinkBlock | SectionBlock; isNew: boolean }
	| { type: "rejectedEdit"; documentId: string };
