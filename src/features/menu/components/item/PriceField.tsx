import { getCurrencyDecimalCount, type PriceError } from "@wijha/domain";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { TextField, type TextFieldRef } from "@/components/ui/TextField";
import { Touchable } from "@/components/ui/Touchable";
import { SIZES } from "@/theme";

interface PriceFieldProps {
	value: string;
	currency: string;
	error: PriceError | undefined;
	onChange(value: string): void;
	onPickCurrency(): void;
	ref: Ref<TextFieldRef>;
}

export function PriceField({
	value,
	currency,
	error,
	onChange,
	onPickCurrency,
	ref,
}: PriceFieldProps): ReactNode {
	const { t } = useTranslation();
	return (
		<TextField
			ref={ref}
			label={t("menu.item.price")}
			value={value}
			onChangeText={onChange}
			error={
				error &&
				t(`menu.priceErrors.${error}`, {
					currency,
					decimalCount: getCurrencyDecimalCount(currency),
				})
			}
			direction="ltr"
			inputMode="decimal"
			autoComplete="off"
			returnKeyType="done"
			trailing={
				<Touchable
					aria-label={t("menu.item.changeCurrency", { currency })}
					onPress={onPickCurrency}
					style={styles.currency}
				>
					<Text variant="bodyMedium">{currency}</Text>
					<Icon icon={ChevronDown} size={16} color="textSecondary" />
				</Touchable>
			}
		/>
	);
}

const styles = StyleSheet.create({
	currency: { flexDirection: "row", alignItems: "center", gap: 4, minHeight: SIZES.touchTarget },
});
