import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Switch } from "@/components/ui/Switch";
import { usePageStore } from "@/stores/pageStore";
import { useEditingText } from "../../hooks/useEditingText";
import type { ItemForm } from "../../hooks/useItemForm";

export function ItemSettings({
	form,
	onPickCategory,
}: {
	form: ItemForm;
	onPickCategory(): void;
}): ReactNode {
	const { t } = useTranslation();
	const { values, setValues } = form;
	const getText = useEditingText();
	const categories = usePageStore(({ content }) => content.menuCategories);
	const category = categories.find(({ id }) => id === values.categoryId);
	return (
		<RowGroup>
			<Row
				title={t("menu.item.soldOut")}
				trailing={
					<Switch
						label={t("menu.item.soldOut")}
						isChecked={values.soldOut}
						onChange={(soldOut) => setValues({ soldOut })}
					/>
				}
			/>
			<Row
				title={t("menu.item.shown")}
				trailing={
					<Switch
						label={t("menu.item.shown")}
						isChecked={!values.hidden}
						onChange={(isShown) => setValues({ hidden: !isShown })}
					/>
				}
			/>
			{categories.length > 1 && (
				<Row
					title={t("menu.item.category")}
					value={category && getText(category.name)}
					onPress={onPickCategory}
				/>
			)}
		</RowGroup>
	);
}
