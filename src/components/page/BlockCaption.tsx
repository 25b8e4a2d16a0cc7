import { type Block, formatLinkTarget } from "@wijha/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui/Text";
import { isolateLtr, isolateText } from "@/lib/bidi";
import { usePageStore } from "@/stores/pageStore";
import { useSettingsStore } from "@/stores/settingsStore";
import type { ColorName } from "@/theme";
import type { BlockStatus } from "./blockStatus";
import { formatScheduleTime } from "./scheduleTime";

/** The second line of a row: its status, or otherwise where the block leads. */
export function BlockCaption({ block, status }: { block: Block; status: BlockStatus }): ReactNode {
	const { t } = useTranslation();
	const appLanguage = useSettingsStore((settings) => settings.appLanguage);
	const editingLanguage = useSettingsStore((settings) => settings.editingLanguage);
	const timeZone = usePageStore(({ content }) => content.page.timeZone);

	switch (status.type) {
		case "rejected":
			return <Caption color="error" text={t("editor.rejected.caption")} />;
		case "hidden":
			return <Caption text={t("page.hidden")} />;
		case "hiddenByPlan":
			return <Caption color="warning" text={t("page.hiddenByPlan")} />;
		case "needsAddress":
			return <Caption color="warning" text={t("editor.row.needsAddress")} />;
		case "missingLabel":
			return <Caption color="warning" text={t(`editor.row.missingLabel.${editingLanguage}`)} />;
		case "upcoming":
		case "active":
		case "ended": {
			const date = formatScheduleTime(status.boundaryMs, timeZone, appLanguage, new Date());
			return (
				<Caption
					color={status.type === "ended" ? "textSecondary" : "accent"}
					text={t(`editor.row.${status.type}`, { date })}
				/>
			);
		}
		case "normal":
			return block.type === "menu" ? <MenuSummary /> : <LinkTarget block={block} />;
	}
}

function LinkTarget({ block }: { block: Block }): ReactNode {
	if (block.type !== "link" || block.target === null) return null;
	const targetText = formatLinkTarget(block.linkKind, block.target);
	// A map target can be a street address in Arabic.
	return (
		<Caption text={block.linkKind === "maps" ? isolateText(targetText) : isolateLtr(targetText)} />
	);
}

function MenuSummary(): ReactNode {
	const { t } = useTranslation();
	const categoryCount = usePageStore(({ content }) => content.menuCategories.length);
	const itemCount = usePageStore(({ content }) => content.menuItems.length);
	if (itemCount === 0) return <Caption color="warning" text={t("editor.row.emptyMenu")} />;
	return (
		<Caption
			text={`${t("editor.row.categoryCount", { count: categoryCount })} · ${t("editor.row.itemCount", { count: itemCount })}`}
		/>
	);
}

function Caption({
	text,
	color = "textSecondary",
}: {
	text: string;
	color?: ColorName;
}): ReactNode {
	return (
		<Text variant="caption" color={color} numberOfLines={1}>
			{text}
		</Text>
	);
}
