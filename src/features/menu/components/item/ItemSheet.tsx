import { createDeleteEdit, MAX_LENGTHS, type MenuItem } from "@wijha/domain";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CurrencyPickerSheet } from "@/components/page/CurrencyPickerSheet";
import { ImageField } from "@/components/page/ImageField";
import { LocalizedTextFields } from "@/components/page/LocalizedTextFields";
import { useSubmitEdits } from "@/components/page/useSubmitEdits";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { ConfirmSheet } from "@/components/ui/sheets/ConfirmSheet";
import { FormSheet } from "@/components/ui/sheets/FormSheet";
import { PickerSheet } from "@/components/ui/sheets/PickerSheet";
import { isolateText } from "@/lib/bidi";
import { useServices } from "@/services/services";
import { usePageStore } from "@/stores/pageStore";
import { useEditingText } from "../../hooks/useEditingText";
import { type SaveIntent, useItemForm } from "../../hooks/useItemForm";
import { createSaveItemEdits } from "../../menuEdits";
import { ItemSettings } from "./ItemSettings";
import { NutritionFields } from "./NutritionFields";
import { PriceFields } from "./PriceFields";

interface ItemSheetProps {
	initialItem: MenuItem;
	isNew: boolean;
	onAddAnother(categoryId: string): void;
	onClose(): void;
}

export function ItemSheet({
	initialItem,
	isNew,
	onAddAnother,
	onClose,
}: ItemSheetProps): ReactNode {
	const { t } = useTranslation();
	const { showToast } = useServices();
	const { submitEdits } = useSubmitEdits();
	const getText = useEditingText();
	const content = usePageStore((state) => state.content);
	const [nestedSheet, setNestedSheet] = useState<"currency" | "category" | "delete" | null>(null);
	const item = content.menuItems.find(({ id }) => id === initialItem.id) ?? initialItem;

	function handleSave(savedItem: MenuItem, intent: SaveIntent): void {
		if (!submitEdits(createSaveItemEdits(content, savedItem))) {
			// Plans has opened, and signing up there closes this screen. The changes within the plan are kept.
			const itemWithinPlan = { ...savedItem, hidden: item.hidden, categoryId: item.categoryId };
			if (submitEdits(createSaveItemEdits(content, itemWithinPlan))) onClose();
		} else if (intent === "close") {
			onClose();
		} else {
			showToast(t("menu.added", { name: isolateText(getText(savedItem.name)) }));
			onAddAnother(savedItem.categoryId);
		}
	}

	const form = useItemForm(item, handleSave);
	const { values, errors, setValues } = form;

	function handleDiscard(): void {
		form.deleteUnsavedPhoto();
		onClose();
	}

	// After "Save and add another", Save on the untouched form means that the owner has finished.
	function handleSavePress(): void {
		if (form.hasChanges) form.submitForm("close");
		else onClose();
	}

	function handleDelete(): void {
		submitEdits([createDeleteEdit("menuItems", item.id)]);
		handleDiscard();
	}

	return (
		<>
			<FormSheet
				title={t(isNew ? "menu.item.add" : "menu.item.edit")}
				hasUnsavedChanges={form.hasChanges}
				onClose={handleDiscard}
				headerAction={
					!isNew && (
						<IconButton
							icon={Trash}
							label={t("menu.item.delete")}
							onPress={() => setNestedSheet("delete")}
						/>
					)
				}
				footer={
					<View style={styles.footer}>
						{isNew && (
							<Button
								variant="secondary"
								label={t("menu.item.saveAndAddAnother")}
								onPress={() => form.submitForm("addAnother")}
								style={styles.secondaryButton}
							/>
						)}
						<Button
							label={t("common.save")}
							onPress={handleSavePress}
							style={styles.primaryButton}
						/>
					</View>
				}
			>
				<ImageField kind="menuPhoto" imageUrl={form.photoUrl} onChange={form.setPhotoUrl} />
				<LocalizedTextFields
					ref={form.getFieldRef("name")}
					onNext={() => form.focusField(values.priceOptions.length > 0 ? "optionName:0" : "price")}
					label={t("menu.name")}
					value={values.name}
					onChange={(name) => setValues({ name })}
					maxLength={MAX_LENGTHS.menuName}
					error={errors?.isNameMissing ? t("menu.nameRequired") : undefined}
					autoFocus={isNew}
				/>
				<PriceFields form={form} onPickCurrency={() => setNestedSheet("currency")} />
				<ItemSettings form={form} onPickCategory={() => setNestedSheet("category")} />
				<LocalizedTextFields
					label={t("menu.item.description")}
					value={values.description}
					onChange={(description) => setValues({ description })}
					maxLength={MAX_LENGTHS.menuDescription}
					multiline
				/>
				<NutritionFields form={form} />
			</FormSheet>
			{nestedSheet === "currency" && (
				<CurrencyPickerSheet
					value={values.currency}
					onChange={(currency) => setValues({ currency })}
					onClose={() => setNestedSheet(null)}
				/>
			)}
			{nestedSheet === "category" && (
				<PickerSheet
					title={t("menu.item.category")}
					options={content.menuCategories.map(({ id, name }) => ({
						value: id,
						label: getText(name),
					}))}
					value={values.categoryId}
					onChange={(categoryId) => setValues({ categoryId })}
					onClose={() => setNestedSheet(null)}
				/>
			)}
			{nestedSheet === "delete" && (
				<ConfirmSheet
					title={t("menu.deleteTitle", { name: isolateText(getText(item.name)) })}
					message={t("menu.item.deleteMessage")}
					confirmLabel={t("common.delete")}
					onConfirm={handleDelete}
					onClose={() => setNestedSheet(null)}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	footer: { flexDirection: "row", gap: 10 },
	secondaryButton: { flexGrow: 1, flexShrink: 1 },
	primaryButton: { flexGrow: 4 },
});
