import {
	type Language,
	type PageContent,
	resolveLinkLabel,
	resolveLocalizedText,
} from "@wijha/domain";
import {
	arrangeBlocks,
	listVisibleBlocks,
	PAGE_STRINGS,
	type VisibleBlock,
} from "@wijha/page-renderer";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII } from "@/theme";
import { BlockIcon } from "../BlockIcon";
import { usePageDesign } from "../design/PageDesignContext";
import { PageDesignText } from "../design/PageDesignText";
import { ThumbnailButton } from "./ThumbnailButton";
import { ThumbnailMenu } from "./ThumbnailMenu";
import { ThumbnailSurface } from "./ThumbnailSurface";

// Enough to fill a phone screen, so a page of 500 blocks mounts no more views than a short one.
const MAX_ICON_COUNT = 12;
const MAX_ROW_COUNT = 9;

interface ThumbnailBlocksProps {
	content: PageContent;
	language: Language;
	now: Date;
}

export function ThumbnailBlocks({ content, language, now }: ThumbnailBlocksProps): ReactNode {
	const { colors } = usePageDesign();
	const { showContactCard } = content.page;
	const blocks = listVisibleBlocks(content, now);
	if (blocks.length === 0 && !showContactCard) return <EmptyPageNotice language={language} />;

	const { iconLinks, blocksBeforeMenu, menu } = arrangeBlocks(blocks);
	return (
		<>
			{iconLinks.length > 0 && (
				<View style={styles.iconRow}>
					{iconLinks.slice(0, MAX_ICON_COUNT).map((link) => (
						<ThumbnailSurface key={link.id} shape="chip" style={styles.iconLink}>
							<BlockIcon name={link.linkKind} size={22} color={colors.textPrimary} />
						</ThumbnailSurface>
					))}
				</View>
			)}
			{blocksBeforeMenu.slice(0, MAX_ROW_COUNT).map((block) => (
				<ThumbnailBlock key={block.id} block={block} language={language} />
			))}
			{showContactCard && (
				<ThumbnailButton
					iconName="contact"
					label={resolveLocalizedText(PAGE_STRINGS.saveContact, language)}
				/>
			)}
			{menu && blocksBeforeMenu.length < MAX_ROW_COUNT && (
				<ThumbnailMenu menu={menu} language={language} />
			)}
		</>
	);
}

function ThumbnailBlock({
	block,
	language,
}: {
	block: VisibleBlock;
	language: Language;
}): ReactNode {
	switch (block.type) {
		case "section":
			return (
				<PageDesignText
					{...resolveLocalizedText(block.label, language)}
					fontSize={18}
					style={styles.heading}
				/>
			);
		case "menu":
			return (
				<ThumbnailButton iconName="menu" label={resolveLocalizedText(block.label, language)} />
			);
		case "link":
			return (
				<ThumbnailButton
					iconName={block.linkKind}
					label={resolveLinkLabel(block, language)}
					isFeatured={block.displayStyle === "featured"}
				/>
			);
	}
}

function EmptyPageNotice({ language }: { language: Language }): ReactNode {
	const { colors } = usePageDesign();
	return (
		<ThumbnailSurface shape="card" style={styles.emptyNotice}>
			<View style={[styles.emptyIcon, { backgroundColor: colors.backgroundTint }]}>
				<BlockIcon name="custom" size={22} color={colors.textAccent} />
			</View>
			<PageDesignText
				{...resolveLocalizedText(PAGE_STRINGS.emptyPage, language)}
				fontSize={16}
				weight="regular"
				color={colors.textSecondary}
				align="center"
			/>
		</ThumbnailSurface>
	);
}

const styles = StyleSheet.create({
	iconRow: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "center",
		gap: 12,
		marginTop: 6,
		marginBottom: 7,
	},
	iconLink: { width: 46, height: 46 },
	heading: { marginTop: 26 },
	emptyNotice: {
		flexDirection: "column",
		gap: 10,
		marginTop: 20,
		paddingHorizontal: 20,
		paddingVertical: 32,
	},
	emptyIcon: { padding: 14, borderRadius: RADII.full },
});
