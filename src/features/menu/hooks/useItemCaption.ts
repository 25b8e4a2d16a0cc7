import { ALLERGEN_NAMES } from "@wijha/domain";
import { useTranslation } from "react-i18next";
import { useSettingsStore } from "@/stores/settingsStore";
import type { ColorName } from "@/theme";
import type { ItemRowData } from "../menuRows";
import { useEditingText } from "./useEditingText";

interface ItemCaption {
	text: string;
	color: ColorName;
	/** A status says why visitors cannot order the item. On a narrow row it replaces the price. */
	isStatus?: boolean;
}

/** Returns the most important thing to say under an item's name. */
export function useItemCaption(
	{ item, isHiddenByPlan }: ItemRowData,
	isRejected: boolean,
): ItemCaption | undefined {
	const { t } = useTranslation();
	const editingLanguage = useSettingsStore((settings) => settings.editingLanguage);
	const getText = useEditingText();

	if (isRejected) return { text: t("editor.rejected.caption"), color: "error", isStatus: true };
	if (isHiddenByPlan) return { text: t("page.hiddenByPlan"), color: "warning", isStatus: true };
	if (item.hidden) return { text: t("page.hidden"), color: "textSecondary", isStatus: true };
	if (item.soldOut) return { text: t("menu.item.soldOut"), color: "warning", isStatus: true };
	if (item.name[editingLanguage] === "")
		return { text: t(`editor.row.missingLabel.${editingLanguage}`), color: "warning" };

	const listSeparator = editingLanguage === "ar" ? "، " : ", ";
	const facts = [
		item.priceOptions.map(({ name }) => getText(name)).join(listSeparator),
		item.calories === null
			? ""
			: t("menu.row.calories", { calories: item.calories, lng: editingLanguage }),
		item.allergens.map((allergen) => getText(ALLERGEN_NAMES[allergen])).join(listSeparator),
	];
	const text = facts.filter(Boolean).join(" · ") || getText(item.description);
	return text === "" ? undefined : { text, color: "textSecondary" };
}
