import {
	formatPrice,
	hasLocalizedText,
	type Language,
	type MenuItem,
	resolveLocalizedText,
} from "@wijha/domain";
import { PAGE_STRINGS, type VisibleMenu } from "@wijha/page-renderer";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII } from "@/theme";
import { usePageDesign } from "../design/PageDesignContext";
import { PageDesignText } from "../design/PageDesignText";
import { PageImage } from "../PageImage";
import { ThumbnailSurface } from "./ThumbnailSurface";

const MAX_ITEM_COUNT = 4;

export function ThumbnailMenu({
	menu,
	language,
}: {
	menu: VisibleMenu;
	language: Language;
}): ReactNode {
	const firstItems = menu.groups.flatMap(({ items }) => items).slice(0, MAX_ITEM_COUNT);
	return (
		<View style={styles.menu}>
			<PageDesignText {...resolveLocalizedText(menu.label, language)} fontSize={21.6} />
			{firstItems.map((item) => (
				<ThumbnailMenuItem key={item.id} item={item} language={language} />
			))}
		</View>
	);
}

function ThumbnailMenuItem({ item, language }: { item: MenuItem; language: Language }): ReactNode {
	const { colors } = usePageDesign();
	const priceText = item.soldOut
		? PAGE_STRINGS.soldOut[language]
		: item.price && formatPrice(item.price, item.currency, language);
	return (
		<ThumbnailSurface shape="card" style={styles.item}>
			<View style={styles.itemText}>
				<PageDesignText
					{...resolveLocalizedText(item.name, language)}
					fontSize={16}
					numberOfLines={1}
				/>
				{hasLocalizedText(item.description) && (
					<PageDesignText
						{...resolveLocalizedText(item.description, language)}
						fontSize={14}
						weight="regular"
						color={colors.textSecondary}
						numberOfLines={2}
					/>
				)}
				{priceText !== null && (
					<PageDesignText
						text={priceText}
						language={language}
						fontSize={15.2}
						color={colors.textAccent}
					/>
				)}
			</View>
			{item.photoUrl !== null && (
				<PageImage imageUrl={item.photoUrl} size={88} borderRadius={RADII.tile} />
			)}
		</ThumbnailSurface>
	);
}

const styles = StyleSheet.create({
	menu: { gap: 11, marginTop: 28 },
	item: { gap: 14, paddingHorizontal: 16, paddingVertical: 14 },
	itemText: { flex: 1, gap: 3 },
});
