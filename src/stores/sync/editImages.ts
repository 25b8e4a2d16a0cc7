import { findLocalImageFileName, type PageEdit } from "@wijha/domain";

/** Returns the avatarUrl or photoUrl that `edit` sets. */
export function findEditImageUrl(edit: PageEdit): string | undefined {
	if (edit.type === "updatePage") return edit.fields.avatarUrl ?? undefined;
	if (edit.type === "setDocument" && edit.collection === "menuItems") {
		return edit.document.photoUrl ?? undefined;
	}
	return undefined;
}

/** Returns the file name of the local image that must be uploaded before `edit` is sent. */
export function findEditImageFileName(edit: PageEdit): string | undefined {
	const imageUrl = findEditImageUrl(edit);
	return imageUrl === undefined ? undefined : findLocalImageFileName(imageUrl);
}

/** Returns `edit` with imageUrl in place of the image that it sets. */
export function replaceEditImageUrl(edit: PageEdit, imageUrl: string | null): PageEdit {
	if (edit.type === "updatePage")
		return { ...edit, fields: { ...edit.fields, avatarUrl: imageUrl } };
	if (edit.type === "setDocument" && edit.collection === "menuItems") {
		return { ...edit, document: { ...edit.document, photoUrl: imageUrl } };
	}
	return edit;
}
