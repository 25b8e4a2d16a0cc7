import { ALLERGEN_NAMES, ALLERGENS } from "@wijha/domain";
import { xor } from "es-toolkit";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useSettingsStore } from "@/stores/settingsStore";
import type { ItemForm } from "../../hooks/useItemForm";

export function NutritionFields({ form }: { form: ItemForm }): ReactNode {
	const { t } = useTranslation();
	const { values, errors, setValues } = form;
	const appLanguage = useSettingsStore((settings) => settings.appLanguage);
	return (
		<>
			<TextField
				ref={form.getFieldRef("calories")}
				label={t("menu.item.calories")}
				value={values.calories}
				onChangeText={(calories) => setValues({ calories })}
				error={errors?.areCaloriesInvalid ? t("menu.item.invalidCalories") : undefined}
				inputMode="numeric"
				autoComplete="off"
				returnKeyType="done"
				trailing={<Text color="textSecondary">{t("menu.item.calorieUnit")}</Text>}
			/>
			<Section label={t("menu.item.allergens")}>
				<View style={styles.chips}>
					{ALLERGENS.map((allergen) => (
						<Chip
							key={allergen}
							role="checkbox"
							label={ALLERGEN_NAMES[allergen][appLanguage]}
							icon={values.allergens.includes(allergen) ? Check : undefined}
							isChecked={values.allergens.includes(allergen)}
							onPress={() => setValues({ allergens: xor(values.allergens, [allergen]) })}
						/>
					))}
				</View>
			</Section>
		</>
	);
}

const styles = StyleSheet.create({ chips: { flexDirection: "row", flexWrap: "wrap", gap: 8 } });
