import { FlashList } from "@shopify/flash-list";
import { cleanInput, normalizeDigits } from "@wijha/domain";
import Check from "lucide-react-native/icons/check";
import Search from "lucide-react-native/icons/search";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, SIZES } from "@/theme";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { TextField } from "../TextField";
import { Touchable } from "../Touchable";
import { SheetFrame } from "./SheetFrame";
import { SheetHeader } from "./SheetHeader";

export interface PickerOption<Value extends string> {
	value: Value;
	label: string;
	detail?: string;
}

interface PickerSheetProps<Value extends string> {
	title: string;
	options: readonly PickerOption<Value>[];
	value: Value;
	onChange(value: Value): void;
	/** Also called after onChange. */
	onClose(): void;
}

/** A searchable list from which the user picks one option. */
export function PickerSheet<Value extends string>({
	title,
	options,
	value,
	onChange,
	onClose,
}: PickerSheetProps<Value>): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	const [query, setQuery] = useState("");
	const searchText = normalizeSearchText(query);
	const matchingOptions = options.filter((option) =>
		normalizeSearchText([option.label, option.detail, option.value].join(" ")).includes(searchText),
	);

	function handleSelect(selectedValue: Value): void {
		onChange(selectedValue);
		onClose();
	}

	return (
		<SheetFrame height="full" onClose={onClose}>
			<SheetHeader title={title} onClose={onClose} />
			<View style={styles.search}>
				<TextField
					label={t("common.search")}
					value={query}
					onChangeText={setQuery}
					autoCorrect={false}
					returnKeyType="search"
					leading={<Icon icon={Search} size={18} color="textSecondary" />}
				/>
			</View>
			<FlashList
				data={matchingOptions}
				keyExtractor={(option) => option.value}
				renderScrollComponent={KeyboardAwareScrollView}
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode="on-drag"
				maintainVisibleContentPosition={{ disabled: true }}
				contentContainerStyle={{
					paddingHorizontal: SIZES.screenMargin,
					paddingBottom: insets.bottom,
				}}
				ListEmptyComponent={
					<Text color="textSecondary" align="center" style={styles.noResults}>
						{t("common.noResults")}
					</Text>
				}
				renderItem={({ item: option }) => (
					<Touchable
						role="radio"
						aria-checked={option.value === value}
						haptic="selection"
						onPress={() => handleSelect(option.value)}
						style={styles.option}
					>
						<Text
							variant="row"
							color={option.value === value ? "accent" : "textPrimary"}
							style={styles.optionLabel}
						>
							{option.label}
						</Text>
						{option.value === value && <Icon icon={Check} color="accent" />}
						<Text variant="figure" color="textSecondary">
							{option.detail}
						</Text>
					</Touchable>
				)}
			/>
		</SheetFrame>
	);
}

/** Folds case, accents, Arabic diacritics and hamza forms, so "الامارات" matches "الإمارات". */
function normalizeSearchText(text: string): string {
	return normalizeDigits(cleanInput(text)).normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();
}

const useStyles = createThemedStyles(({ colors }) => ({
	search: { paddingHorizontal: SIZES.screenMargin, paddingBottom: 8 },
	option: {
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		minHeight: SIZES.input,
		paddingVertical: 8,
		borderBottomWidth: 1,
		borderBottomColor: colors.border,
	},
	optionLabel: { flex: 1 },
	noResults: { paddingVertical: 32 },
}));
