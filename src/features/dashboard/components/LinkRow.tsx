import { formatLinkTarget, type LinkBlock, resolveLinkLabel } from "@wijha/domain";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BlockIcon } from "@/components/page/BlockIcon";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { isolateLtr } from "@/lib/bidi";
import { formatNumber } from "@/lib/formatNumber";
import { useSettingsStore } from "@/stores/settingsStore";
import type { ColorName } from "@/theme";

interface LinkRowProps {
	link: LinkBlock;
	/** The clicks of the last 7 days. */
	clickCount: number;
	isHiddenByPlan: boolean;
	onPress(): void;
}

export function LinkRow({ link, clickCount, isHiddenByPlan, onPress }: LinkRowProps): ReactNode {
	const { t } = useTranslation();
	const language = useSettingsStore((settings) => settings.appLanguage);
	const caption = getCaption(link, isHiddenByPlan, t);
	return (
		<Touchable onPress={onPress} style={styles.row}>
			<IconTile>
				<BlockIcon name={link.linkKind} />
			</IconTile>
			<View style={styles.text}>
				<Text variant="row" numberOfLines={1}>
					{resolveLinkLabel(link, language).text}
				</Text>
				<Text variant="caption" color={caption.color} numberOfLines={1}>
					{caption.text}
				</Text>
			</View>
			{clickCount > 0 && (
				<View>
					<Text variant="row" align="end">
						{formatNumber(clickCount)}
					</Text>
					<Text variant="caption" color="textSecondary" align="end">
						{t("dashboard.links.clickUnit", { count: clickCount })}
					</Text>
				</View>
			)}
		</Touchable>
	);
}

function getCaption(
	link: LinkBlock,
	isHiddenByPlan: boolean,
	t: TFunction,
): { text: string; color: ColorName } {
	if (isHiddenByPlan) return { text: t("page.hiddenByPlan"), color: "warning" };
	if (link.hidden) return { text: t("page.hidden"), color: "textSecondary" };
	if (link.target === null) return { text: t("dashboard.links.needsAddress"), color: "warning" };
	return { text: isolateLtr(formatLinkTarget(link.linkKind, link.target)), color: "textSecondary" };
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 10 },
	text: { flex: 1 },
});
