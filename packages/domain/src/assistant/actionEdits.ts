import {
	createPageFieldsEdit,
	type PageContent,
	type PageEdit,
	type PageFields,
	pickChangedFields,
} from "../page";
import { getPresetFields } from "../theme";
import type { ActionEdits, AssistantAction } from "./actionSchema";
import { getAddLinkEdits, getAddSectionEdits, getReorderEdits } from "./blockActions";
import { getAddMenuItemsEdits } from "./menuAction";
import type { ActionReference } from "./messages";
import { getTranslationEdits } from "./translationAction";

/** The ids of an action's new documents derive from this id, so no device adds them a second time. */
export function getActionId({ messageId, actionIndex }: ActionReference): string {
	return `${messageId}-${actionIndex}`;
}

/** Computes the edits that apply and undo `action` on `content`. */
export function getActionEdits(
	content: PageContent,
	{ type, payload }: AssistantAction,
	actionId: string,
): ActionEdits {
	switch (type) {
		case "addLink":
			return getAddLinkEdits(content, payload, actionId);
		case "addSection":
			return getAddSectionEdits(content, payload, actionId);
		case "addMenuItems":
			return getAddMenuItemsEdits(content, payload, actionId);
		case "reorder":
			return getReorderEdits(content, payload);
		case "writeBio":
		case "translateBio":
			return getPageFieldEdits(content.page, { bio: payload.previousBio }, { bio: payload.bio });
		case "applyPreset":
			return getPageFieldEdits(
				content.page,
				payload.previousTheme,
				getPresetFields(payload.themeId),
			);
		case "translateMissingText":
			return getTranslationEdits(content, payload.translations);
	}
}

function getPageFieldEdits(
	page: PageFields,
	previousFields: Partial<PageFields>,
	fields: Partial<PageFields>,
): ActionEdits {
	return {
		applyEdits: compareAndSetFields(page, previousFields, fields),
		undoEdits: compareAndSetFields(page, fields, previousFields),
	};
}

function compareAndSetFields(
	page: PageFields,
	expectedFields: Partial<PageFields>,
	fields: Partial<PageFields>,
): PageEdit[] {
	const canSet = hasFields(page, expectedFields) && !hasFields(page, fields);
	return canSet ? [createPageFieldsEdit(pickChangedFields(page, fields))] : [];
}

function hasFields(page: PageFields, fields: Partial<PageFields>): boolean {
	return Object.keys(pickChangedFields(page, fields)).length === 0;
}
