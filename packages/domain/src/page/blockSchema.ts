import * as z from "zod";
import { LINK_DISPLAY_STYLES, LINK_KINDS } from "../links/linkKinds";
import { isWellFormedTarget } from "../links/linkUrl";
import { createLocalizedTextSchema, createTextSchema } from "../text";
import { documentIdSchema, MAX_LENGTHS, positionSchema } from "./fieldSchemas";

/** A fixed id keeps a page at one menu block, even when two devices add it. */
export const MENU_BLOCK_ID = "menu";

const baseBlockSchema = z.object({
	id: documentIdSchema,
	position: positionSchema,
	hidden: z.boolean(),
	label: createLocalizedTextSchema(MAX_LENGTHS.label),
});

const linkBlockSchema = baseBlockSchema
	.extend({
		type: z.literal("link"),
		linkKind: z.enum(LINK_KINDS),
		/** The value of `parseLinkTarget`, or null while the link still needs its address. */
		target: createTextSchema(MAX_LENGTHS.url).nullable(),
		displayStyle: z.enum(LINK_DISPLAY_STYLES),
		whatsappMessage: createLocalizedTextSchema(MAX_LENGTHS.whatsappMessage),
		startsAtMs: z.int().nonnegative().nullable(),
		endsAtMs: z.int().nonnegative().nullable(),
	})
	.refine(({ linkKind, target }) => target === null || isWellFormedTarget(linkKind, target), {
		path: ["target"],
	});

const sectionBlockSchema = baseBlockSchema.extend({ type: z.literal("section") });

const menuBlockSchema = baseBlockSchema.extend({
	type: z.literal("menu"),
	id: z.literal(MENU_BLOCK_ID),
});

export const blockSchema = z.discriminatedUnion("type", [
	linkBlockSchema,
	sectionBlockSchema,
	menuBlockSchema,
]);

export type LinkBlock = z.infer<typeof linkBlockSchema>;
export type SectionBlock = z.infer<typeof sectionBlockSchema>;
export type MenuBlock = z.infer<typeof menuBlockSchema>;
export type Block = z.infer<typeof blockSchema>;
