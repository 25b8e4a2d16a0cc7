import {
	type Block,
	createBlockEdit,
	derivePageColors,
	getThemeFont,
	type LinkBlock,
	type MenuBlock,
} from "@wijha/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BlockCaption } from "@/components/page/BlockCaption";
import { BlockIcon } from "@/components/page/BlockIcon";
import {
	getBlockStatus,
	isUnpublishedStatus,
	resolveBlockLabel,
} from "@/components/page/blockStatus";
import { PageText } from "@/components/page/PageText";
import { usePageTheme } from "@/components/page/usePageTheme";
import { useSubmitEdits } from "@/components/page/useSubmitEdits";
import { Switch } from "@/components/ui/Switch";
import { DragHandle } from "@/components/ui/sortable-list/DragHandle";
import { Touchable } from "@/components/ui/Touchable";
import { usePageStore } from "@/stores/pageStore";
import { useSettingsStore } from "@/stores/settingsStore";
import { createThemedStyles, RADII, SIZES } from "@/theme";

interface BlockRowProps {
	block: Block;
	isHiddenByPlan: boolean;
	now: Date;
	onPress(block: Block): void;
}

export function BlockRow({ block, isHiddenByPlan, now, onPress }: BlockRowProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const pageTheme = usePageTheme();
	const { submitEdits } = useSubmitEdits();
	const language = useSettingsStore((settings) => settings.editingLanguage);
	const isRejected = useHasRejectedEdit(block);
	const label = resolveBlockLabel(block, language);
	const status = getBlockStatus(block, { language, now, isRejected, isHiddenByPlan });
	const isUnpublished = isUnpublishedStatus(status);

	return (
		<View style={[styles.row, block.type !== "section" && styles.card]}>
			<DragHandle rowName={label.text} />
			<Touchable onPress={() => onPress(block)} style={styles.content}>
				{block.type !== "section" && <BlockTile block={block} isDimmed={isUnpublished} />}
				<View style={styles.text}>
					<PageText
						variant="row"
						fontId={getThemeFont(pageTheme, label.language)}
						color={isUnpublished ? "textSecondary" : "textPrimary"}
						numberOfLines={1}
					>
						{label.text}
					</PageText>
					<BlockCaption block={block} status={status} />
				</View>
			</Touchable>
			<Switch
				label={t("editor.row.show", { name: label.text })}
				isChecked={!block.hidden}
				onChange={(isChecked) => submitEdits([createBlockEdit({ ...block, hidden: !isChecked })])}
			/>
		</View>
	);
}

/** Shows a link's display style: filled with the page's accent when featured, and round when it is an icon. */
function BlockTile({
	block,
	isDimmed,
}: {
	block: LinkBlock | MenuBlock;
	isDimmed: boolean;
}): ReactNode {
	const styles = useStyles();
	const pageTheme = usePageTheme();
	const displayStyle = block.type === "link" ? block.displayStyle : "button";
	const featuredColors = displayStyle === "featured" ? derivePageColors(pageTheme) : undefined;
	return (
		<View
			style={[
				styles.tile,
				displayStyle === "icon" && styles.roundTile,
				featuredColors && { backgroundColor: featuredColors.accent },
				isDimmed && styles.dimmed,
			]}
		>
			<BlockIcon
				name={block.type === "link" ? block.linkKind : "menu"}
				color={featuredColors?.textOnAccent}
			/>
		</View>
	);
}

/** The menu block also stands for the categories and items behind it. */
function useHasRejectedEdit(block: Block): boolean {
	return usePageStore(({ content, rejectedDocumentIds }) => {
		if (rejectedDocumentIds.size === 0) return false;
		const documents =
			block.type === "menu" ? [block, ...content.menuCategories, ...content.menuItems] : [block];
		return documents.some(({ id }) => rejectedDocumentIds.has(id));
	});
}

const useStyles = createThemedStyles(({ colors }) => ({
	row: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		paddingEnd: 12,
		borderRadius: RADII.card,
		borderWidth: 1,
		borderColor: "transparent",
	},
	card: { borderColor: colors.border, backgroundColor: colors.surface },
	content: {
		flex: 1,
		alignSelf: "stretch",
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
		marginStart: -4,
		paddingEnd: 8,
	},
	text: { flex: 1 },
	tile: {
		width: SIZES.iconTile,
		height: SIZES.iconTile,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.tile,
		backgroundColor: colors.surfaceSecondary,
	},
	roundTile: { borderRadius: RADII.full },
	dimmed: { opacity: 0.5 },
}));
