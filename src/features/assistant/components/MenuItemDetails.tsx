import { formatPrice, getOtherLanguage, resolveLocalizedText } from "@wijha/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { isolateText } from "@/lib/bidi";
import { summarizeText } from "../summarizeAction";
import { Caption } from "./Caption";
import { DetailList } from "./DetailList";
import type { DetailsProps } from "./detailsProps";

export function MenuItemDetails({
	payload: { items, categoryId, menuLabel },
	language,
}: DetailsProps<"addMenuItems">): ReactNode {
	const { t } = useTranslation();
	const notes = [
		categoryId === null && t("assistant.card.newCategory"),
		menuLabel &&
			t("assistant.card.addsMenu", {
				label: isolateText(resolveLocalizedText(menuLabel, language).text),
			}),
	];
	return (
		<>
			<DetailList>
				{items.map(({ name, description, price, currency }) => {
					const { title, subtitle } = summarizeText(name, language);
					return (
						<View key={`${name.en}/${name.ar}`} style={styles.item}>
							<View style={styles.names}>
								<Text variant="bodyMedium">{title}</Text>
								<Caption text={subtitle} />
								<Caption text={description[language]} />
								<Caption text={description[getOtherLanguage(language)]} />
							</View>
							{price === null ? (
								<Caption text={t("assistant.card.noPrice")} />
							) : (
								<Text variant="figure">{formatPrice(price, currency, language)}</Text>
							)}
						</View>
					);
				})}
			</DetailList>
			<Caption text={notes.filter(Boolean).join(" ")} />
		</>
	);
}

const styles = StyleSheet.create({
	item: { flexDirection: "row", alignItems: "baseline", gap: 12 },
	names: { flex: 1 },
});
