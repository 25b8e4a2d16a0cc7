import {
	ALLERGEN_NAMES,
	formatLinkTarget,
	formatLowestPrice,
	formatPrice,
	getOtherLanguage,
	type ItemChange,
	type Language,
	type LinkBlock,
	type LocalizedText,
	type MenuCategory,
	resolveLinkLabel,
	resolveLocalizedText,
} from "@wijha/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BlockIcon } from "@/components/page/BlockIcon";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { isolateLtr, isolateText } from "@/lib/bidi";
import { useSettingsStore } from "@/stores/settingsStore";
import type { ColorName } from "@/theme";

export function CategoryHeading({ category }: { category: MenuCategory }): ReactNode {
	const language = useSettingsStore((settings) => settings.appLanguage);
	const [name, translation] = listFilledSlots(category.name, language);
	return (
		<View style={styles.heading}>
			<Text role="heading" variant="button" style={styles.line}>
				{name}
			</Text>
			<Caption text={translation} />
		</View>
	);
}

export function ItemCard({
	change: { item, previousItem },
	isHiddenByPlan,
}: {
	change: ItemChange;
	isHiddenByPlan: boolean;
}): ReactNode {
	const { t } = useTranslation();
	const language = useSettingsStore((settings) => settings.appLanguage);
	const [name, translation] = listFilledSlots(item.name, language);
	const price = formatLowestPrice(item, language);
	const previousPrice = previousItem && formatLowestPrice(previousItem, language);
	const facts = [
		item.soldOut && t("menu.item.soldOut"),
		item.hidden && t("page.hidden"),
		item.calories !== null && t("menu.row.calories", { calories: item.calories }),
		...item.allergens.map((allergen) => ALLERGEN_NAMES[allergen][language]),
	];
	const options = item.priceOptions.map(
		(option) =>
			`${isolateText(resolveLocalizedText(option.name, language).text)} ${formatPrice(option.price, item.currency, language)}`,
	);

	return (
		<Card accessible style={styles.card}>
			<View style={styles.texts}>
				<Text variant="row" style={styles.line}>
					{name}
				</Text>
				<Caption text={translation} />
				<Caption text={resolveLocalizedText(item.description, language).text} />
				<Caption text={options.join("\n")} />
				<Caption text={facts.filter(Boolean).join(" · ")} />
				{isHiddenByPlan && <Caption text={t("page.hiddenByPlan")} color="warning" />}
			</View>
			<View style={styles.prices}>
				{previousItem && <Caption text={t("import.review.updated")} color="accent" />}
				{options.length > 1 && <Caption text={t("menu.row.priceFrom")} />}
				{price ? (
					<Text variant="figure">{price}</Text>
				) : (
					<Caption text={t("import.review.noPrice")} />
				)}
				{previousPrice && previousPrice !== price && (
					<Text
						variant="figure"
						color="textSecondary"
						aria-label={t("import.review.previousPrice", { price: previousPrice })}
						style={styles.previousPrice}
					>
						{previousPrice}
					</Text>
				)}
			</View>
		</Card>
	);
}

export function LinkCard({
	link,
	isHiddenByPlan,
}: {
	link: LinkBlock;
	isHiddenByPlan: boolean;
}): ReactNode {
	const { t } = useTranslation();
	const language = useSettingsStore((settings) => settings.appLanguage);
	const [, translation] = listFilledSlots(link.label, language);
	return (
		<Card accessible style={styles.card}>
			<IconTile>
				<BlockIcon name={link.linkKind} />
			</IconTile>
			<View style={styles.texts}>
				<Text variant="row" style={styles.line}>
					{resolveLinkLabel(link, language).text}
				</Text>
				<Caption text={translation} />
				<Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.line}>
					{link.target && isolateLtr(formatLinkTarget(link.linkKind, link.target))}
				</Text>
				{isHiddenByPlan && <Caption text={t("page.hiddenByPlan")} color="warning" />}
			</View>
		</Card>
	);
}

function Caption({
	text,
	color = "textSecondary",
}: {
	text: string | undefined;
	color?: ColorName;
}): ReactNode {
	if (!text) return null;
	return (
		<Text variant="caption" color={color} style={styles.line}>
			{text}
		</Text>
	);
}

function listFilledSlots(text: LocalizedText, firstLanguage: Language): string[] {
	return [text[firstLanguage], text[getOtherLanguage(firstLanguage)]].filter(Boolean);
}

const styles = StyleSheet.create({
	heading: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: 10,
		paddingTop: 18,
		paddingBottom: 2,
	},
	card: {
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		marginTop: 8,
		paddingVertical: 11,
		paddingHorizontal: 14,
	},
	texts: { flex: 1, alignItems: "flex-start" },
	line: { maxWidth: "100%" },
	prices: { alignItems: "flex-end", maxWidth: "45%" },
	previousPrice: { textDecorationLine: "line-through" },
});
