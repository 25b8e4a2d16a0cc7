import { useForm, useSelector } from "@tanstack/react-form";
import { findLocalImageFileName, type MenuItem } from "@wijha/domain";
import { isEqual } from "es-toolkit";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextFieldRef } from "@/components/ui/TextField";
import { playHaptic } from "@/lib/haptics";
import { useServices } from "@/services/services";
import {
	createItemFormValues,
	findFirstInvalidField,
	type ItemField,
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
	getFieldRef(field: ItemField): (input: TextFieldRef) => void;
	focusField(field: ItemField): void;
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
	const inputsRef = useRef(new Map<ItemField, TextFieldRef>());

	function focusField(field: ItemField): void {
		inputsRef.current.get(field)?.focus();
	}

	// Focusing a field scrolls it and its error into view.
	function reportErrors(errors: ItemFormErrors): void {
		playHaptic("error");
		const invalidField = findFirstInvalidField(errors);
		if (invalidField) focusField(invalidField);
		else showToast(t("menu.item.checkFields"));
	}

	// The values are one field, because they are validated together: each price depends on the currency.
	const form = useForm({
		defaultValues: { item: initialValues },
		onSubmitMeta,
		onSubmit: ({ value, meta }) => {
			const parsedForm = parseItemForm(value.item, item);
			if (parsedForm.item) onSave(parsedForm.item, meta.intent);
			else reportErrors(parsedForm.errors);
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
		getFieldRef: (field) => (input) => {
			inputsRef.current.set(field, input);
		},
		focusField,
		submitForm: (intent) => void form.handleSubmit({ intent }),
	};
}
