import type { LocalizedText } from "@wijha/domain";
import { uniqBy } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { Section } from "@/components/ui/Section";
import { usePageStore } from "@/stores/pageStore";
import { useEditingText } from "../../hooks/useEditingText";
import { listOptionNameSuggestions } from "../../nameSuggestions";

/** Sets of option names, each of which fills every name field with one press. */
export function OptionSuggestions({
	onSelect,
}: {
	onSelect(names: LocalizedText[]): void;
}): ReactNode {
	const { t } = useTranslation();
	const getText = useEditingText();
	const menuItems = usePageStore(({ content }) => content.menuItems);
	const suggestions = listOptionNameSuggestions(menuItems).map((names) => ({
		names,
		label: names.map(getText).join(" · "),
	}));
	return (
		<Section label={t("menu.option.suggestions")}>
			<View style={styles.chips}>
				{uniqBy(suggestions, ({ label }) => label).map(({ names, label }) => (
					<Chip key={label} label={label} onPress={() => onSelect(names)} />
				))}
			</View>
		</Section>
	);
}

const styles = StyleSheet.create({ chips: { flexDirection: "row", flexWrap: "wrap", gap: 8 } });
