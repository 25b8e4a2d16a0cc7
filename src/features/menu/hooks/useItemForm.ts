import { useForm, useSelector } from "@tanstack/react-form";
import { findLocalImageFileName, type MenuItem } from "@wijha/domain";
import { isEqual } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { playHaptic } from "@/lib/haptics";
import { useServices } from "@/services/services";
import {
	createItemFormValues,
	type ItemFormErrors,
	type ItemFormValues,
	parseItemForm,
	resolvePhotoUrl,
} from "../itemForm";

export type SaveIntent = "close" | "addAnother";

export interface ItemForm {
	values: ItemFormValues;
	/** Undefined until the first attempt to save. */
	errors: ItemFormErrors | undefined;
	photoUrl: string | null;
	hasChanges: boolean;
	setValues(values: Partial<ItemFormValues>): void;
	setPhotoUrl(photoUrl: string | null): void;
	/** Deletes the file of a photo that was picked and not saved. */
	deleteUnsavedPhoto(): void;
	submitForm(intent: SaveIntent): void;
}

export function useItemForm(
	item: MenuItem,
	onSave: (item: MenuItem, intent: SaveIntent) => void,
): ItemForm {
	const { t } = useTranslation();
	const { localImages, showToast } = useServices();
	const [initialValues] = useState(() => createItemFormValues(item));
	const onSubmitMeta: { intent: SaveIntent } = { intent: "close" };

	// The values are one field, because they are validated together: each price depends on the currency.
	const form = useForm({
		defaultValues: { item: initialValues },
		onSubmitMeta,
		onSubmit: ({ value, meta }) => {
			const parsedItem = parseItemForm(value.item, item).item;
			if (parsedItem) {
				onSave(parsedItem, meta.intent);
			} else {
				playHaptic("error");
				showToast(t("menu.item.checkFields"));
			}
		},
	});
	const values = useSelector(form.store, (state) => state.values.item);
	const wasSubmitted = useSelector(form.store, (state) => state.submissionAttempts > 0);

	function setValues(changedValues: Partial<ItemFormValues>): void {
		form.setFieldValue("item", (currentValues) => ({ ...currentValues, ...changedValues }));
	}

	function deleteUnsavedPhoto(): void {
		const fileName = findLocalImageFileName(values.newPhotoUrl ?? "");
		if (fileName) localImages.deleteImage(fileName);
	}

	return {
		values,
		errors: wasSubmitted ? parseItemForm(values, item).errors : undefined,
		photoUrl: resolvePhotoUrl(values, item),
		hasChanges: !isEqual(values, initialValues),
		setValues,
		setPhotoUrl: (newPhotoUrl) => {
			deleteUnsavedPhoto();
			setValues({ newPhotoUrl });
		},
		deleteUnsavedPhoto,
		submitForm: (intent) => void form.handleSubmit({ intent }),
	};
}
