import * as z from "zod";
import { LINK_KINDS } from "../links";
import {
	documentIdSchema,
	MAX_LENGTHS,
	menuCategorySchema,
	menuItemSchema,
	type PageEdit,
	pageFieldsSchema,
} from "../page";
import {
	createLocalizedTextSchema,
	createTextSchema,
	hasLocalizedText,
	languageSchema,
} from "../text";

const labelSchema = createLocalizedTextSchema(MAX_LENGTHS.label);
const bioChangeSchema = z.object({
	previousBio: pageFieldsSchema.shape.bio,
	bio: pageFieldsSchema.shape.bio.refine(hasLocalizedText),
});

const translationSchema = z.object({
	path: z.string(),
	sourceText: z.string(),
	targetLanguage: languageSchema,
	targetText: z.string(),
});
export type Translation = z.infer<typeof translationSchema>;

/** One suggestion. A `previous…` field is the value that the suggestion replaces: it detects later edits and allows Undo. */
export const assistantActionSchema = z.discriminatedUnion("type", [
	z.object({
		type: z.literal("addLink"),
		payload: z.object({
			linkKind: z.enum(LINK_KINDS),
			/** Null when the owner has not named the destination. */
			target: createTextSchema(MAX_LENGTHS.url).nullable(),
			label: labelSchema,
		}),
	}),
	z.object({
		type: z.literal("addSection"),
		payload: z.object({ label: labelSchema.refine(hasLocalizedText) }),
	}),
	z.object({
		type: z.literal("addMenuItems"),
		payload: z.object({
			/** The label of the menu block to add, or null when the page has one. */
			menuLabel: labelSchema.refine(hasLocalizedText).nullable(),
			/** An existing category, or null to add one named categoryName. */
			categoryId: documentIdSchema.nullable(),
			categoryName: menuCategorySchema.shape.name.refine(hasLocalizedText),
			items: z
				.array(
					menuItemSchema
						.pick({ name: true, description: true, price: true, currency: true })
						.refine(({ name }) => hasLocalizedText(name)),
				)
				.min(1),
		}),
	}),
	z.object({
		type: z.literal("reorder"),
		payload: z.object({
			previousBlockIds: z.array(documentIdSchema),
			blockIds: z.array(documentIdSchema),
		}),
	}),
	z.object({ type: z.literal("writeBio"), payload: bioChangeSchema }),
	z.object({
		type: z.literal("translateBio"),
		payload: bioChangeSchema.extend({ targetLanguage: languageSchema }),
	}),
	z.object({
		type: z.literal("applyPreset"),
		payload: z.object({
			previousTheme: pageFieldsSchema.pick({
				themeId: true,
				bgColor: true,
				accentColor: true,
				buttonStyle: true,
				fontAr: true,
				fontEn: true,
			}),
			themeId: pageFieldsSchema.shape.themeId,
		}),
	}),
	z.object({
		type: z.literal("translateMissingText"),
		payload: z.object({
			translations: z.array(translationSchema),
			/** The number of empty slots for which the model gave no usable translation. */
			untranslatedCount: z.int(),
		}),
	}),
]);

export type AssistantAction = z.infer<typeof assistantActionSchema>;
export type ActionPayload<Type extends AssistantAction["type"]> = Extract<
	AssistantAction,
	{ type: Type }
>["payload"];

/** What an action can do to the page as it is now. A list is empty when it would repeat itself or overwrite a later edit. */
export interface ActionEdits {
	applyEdits: PageEdit[];
	undoEdits: PageEdit[];
}
