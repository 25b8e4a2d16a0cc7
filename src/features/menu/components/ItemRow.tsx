import { formatLowestPrice } from "@wijha/domain";
import ImagePlus from "lucide-react-native/icons/image-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { PageImage } from "@/components/page/PageImage";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { DragHandle } from "@/components/ui/sortable-list/DragHandle";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { usePageStore } from "@/stores/pageStore";
import { useSettingsStore } from "@/stores/settingsStore";
import { RADII } from "@/theme";
import { useEditingText } from "../hooks/useEditingText";
import { useItemCaption } from "../hooks/useItemCaption";
import type { MenuSheet } from "../hooks/useMenuSheet";
import type { ItemRowData } from "../menuRows";
import { CardSegment } from "./CardSegment";

const PHOTO_SIZE = 44;
/** Below this width, in units of the text size, the price moves under the name. */
const MIN_PRICE_COLUMN_WIDTH = 350;

interface ItemRowProps {
	row: ItemRowData;
	/** While it is dragged, the row is a card of its own. */
	isLifted: boolean;
	onOpenSheet(sheet: MenuSheet): void;
}

export function ItemRow({ row, isLifted, onOpenSheet }: ItemRowProps): ReactNode {
	const { t } = useTranslation();
	const { item, isHiddenByPlan, startsCard } = row;
	const { width, fontScale } = useWindowDimensions();
	const editingLanguage = useSettingsStore((settings) => settings.editingLanguage);
	const isRejected = usePageStore((state) => state.rejectedDocumentIds.has(item.id));
	const caption = useItemCaption(row, isRejected);
	const getText = useEditingText();

	const name = getText(item.name);
	const price = formatLowestPrice(item, editingLanguage);
	const hasPriceColumn = width / fontScale >= MIN_PRICE_COLUMN_WIDTH;
	const isShown = !item.hidden && !isHiddenByPlan;
	const priceText = price && (
		<Text
			variant="figure"
			color={isShown && !item.soldOut ? "textPrimary" : "textSecondary"}
			numberOfLines={1}
			style={styles.price}
		>
			{price}
		</Text>
	);

	return (
		<CardSegment isFirst={startsCard || isLifted} isLast={isLifted}>
			<DragHandle rowName={name} />
			<Touchable
				onPress={() =>
					onOpenSheet(
						isRejected ? { type: "rejectedEdit", documentId: item.id } : { type: "editItem", item },
					)
				}
				style={styles.content}
			>
				<View style={!isShown && styles.dimmed}>
					<IconTile size={PHOTO_SIZE}>
						{item.photoUrl ? (
							<PageImage imageUrl={item.photoUrl} size={PHOTO_SIZE} borderRadius={RADII.tile} />
						) : (
							<Icon icon={ImagePlus} size={18} color="textSecondary" />
						)}
					</IconTile>
				</View>
				<View style={styles.texts}>
					<Text
						variant="row"
						color={isShown ? "textPrimary" : "textSecondary"}
						numberOfLines={1}
						style={styles.line}
					>
						{name}
					</Text>
					<View style={[styles.details, styles.line]}>
						{!hasPriceColumn && !caption?.isStatus && priceText}
						{caption && (
							<Text
								variant="caption"
								color={caption.color}
								numberOfLines={1}
								style={styles.caption}
							>
								{caption.text}
							</Text>
						)}
					</View>
				</View>
				{hasPriceColumn && (
					<View style={styles.priceColumn}>
						{item.priceOptions.length > 1 && (
							<Text variant="caption" color="textSecondary">
								{t("menu.row.priceFrom", { lng: editingLanguage })}
							</Text>
						)}
						{priceText}
					</View>
				)}
			</Touchable>
		</CardSegment>
	);
}

const styles = StyleSheet.create({
	content: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10, paddingEnd: 14 },
	dimmed: { opacity: 0.45 },
	texts: { flex: 1, alignItems: "flex-start" },
	line: { maxWidth: "100%" },
	details: { flexDirection: "row", alignItems: "center", gap: 8 },
	price: { flexShrink: 0, maxWidth: "100%" },
	caption: { flexShrink: 1 },
	priceColumn: { alignItems: "flex-end" },
});
