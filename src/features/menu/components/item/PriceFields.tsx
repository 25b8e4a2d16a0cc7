import {
	hasLocalizedText,
	type LocalizedText,
	MAX_LENGTHS,
	MAX_PRICE_OPTIONS,
} from "@wijha/domain";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LocalizedTextFields } from "@/components/page/LocalizedTextFields";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { createThemedStyles, RADII } from "@/theme";
import type { ItemForm } from "../../hooks/useItemForm";
import { appendPriceOption, namePriceOptions, type OptionValues } from "../../itemForm";
import { OptionSuggestions } from "./OptionSuggestions";
import { PriceField } from "./PriceField";

/** One price, or a named price for each size or duration. */
export function PriceFields({
	form,
	onPickCurrency,
}: {
	form: ItemForm;
	onPickCurrency(): void;
}): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const { values, errors, setValues, getFieldRef, focusField } = form;
	const { priceOptions, currency } = values;
	const areOptionsUnnamed =
		priceOptions.length > 0 && !priceOptions.some(({ name }) => hasLocalizedText(name));

	function updateOption(key: number, fields: Partial<OptionValues>): void {
		setValues({
			priceOptions: priceOptions.map((option) =>
				option.key === key ? { ...option, ...fields } : option,
			),
		});
	}

	// When the last option is removed, its price becomes the item's.
	function removeOption({ key, price }: OptionValues): void {
		setValues({ price, priceOptions: priceOptions.filter((option) => option.key !== key) });
	}

	function applySuggestion(names: LocalizedText[]): void {
		setValues({ priceOptions: namePriceOptions(priceOptions, names) });
	}

	return (
		<View style={styles.container}>
			{priceOptions.length === 0 && (
				<PriceField
					ref={getFieldRef("price")}
					value={values.price}
					onChange={(price) => setValues({ price })}
					error={errors?.priceError}
					currency={currency}
					onPickCurrency={onPickCurrency}
				/>
			)}
			{areOptionsUnnamed && <OptionSuggestions onSelect={applySuggestion} />}
			{priceOptions.map((option, index) => (
				<View key={option.key} style={styles.option}>
					<View style={styles.optionHeader}>
						<Text role="heading" variant="row">
							{t("menu.option.title", { number: index + 1 })}
						</Text>
						<IconButton
							variant="plain"
							icon={X}
							label={t("menu.option.remove", { number: index + 1 })}
							onPress={() => removeOption(option)}
						/>
					</View>
					<LocalizedTextFields
						ref={getFieldRef(`optionName:${index}`)}
						onNext={() => focusField(`optionPrice:${index}`)}
						label={t("menu.option.name")}
						value={option.name}
						onChange={(name) => updateOption(option.key, { name })}
						maxLength={MAX_LENGTHS.priceOptionName}
						placeholder={
							index === 0
								? {
										en: t("menu.option.example", { lng: "en" }),
										ar: t("menu.option.example", { lng: "ar" }),
									}
								: undefined
						}
						error={errors?.priceOptions[index]?.isNameMissing ? t("menu.nameRequired") : undefined}
					/>
					<PriceField
						ref={getFieldRef(`optionPrice:${index}`)}
						value={option.price}
						onChange={(price) => updateOption(option.key, { price })}
						error={errors?.priceOptions[index]?.priceError}
						currency={currency}
						onPickCurrency={onPickCurrency}
					/>
				</View>
			))}
			{priceOptions.length < MAX_PRICE_OPTIONS && (
				<Button
					variant="link"
					icon={Plus}
					label={t(priceOptions.length === 0 ? "menu.option.addFirst" : "menu.option.addAnother")}
					onPress={() => setValues({ priceOptions: appendPriceOption(values) })}
					style={styles.addButton}
				/>
			)}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	container: { gap: 10 },
	option: {
		gap: 12,
		padding: 14,
		paddingTop: 2,
		borderRadius: RADII.card,
		borderWidth: 1,
		borderColor: colors.border,
	},
	optionHeader: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		marginEnd: -10,
		marginBottom: -8,
	},
	addButton: { alignSelf: "flex-start", marginVertical: -6 },
}));
