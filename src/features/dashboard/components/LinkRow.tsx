import { type LinkBlock, resolveLinkLabel } from "@wijha/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BlockCaption } from "@/components/page/BlockCaption";
import { BlockIcon } from "@/components/page/BlockIcon";
import type { BlockStatus } from "@/components/page/blockStatus";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { formatNumber } from "@/lib/formatNumber";
import { useSettingsStore } from "@/stores/settingsStore";

interface LinkRowProps {
	link: LinkBlock;
	/** The clicks of the last 7 days. */
	clickCount: number;
	status: BlockStatus;
	onPress(): void;
}

export function LinkRow({ link, clickCount, status, onPress }: LinkRowProps): ReactNode {
	const { t } = useTranslation();
	const language = useSettingsStore((settings) => settings.appLanguage);
	return (
		<Touchable onPress={onPress} style={styles.row}>
			<IconTile>
				<BlockIcon name={link.linkKind} />
			</IconTile>
			<View style={styles.text}>
				<Text variant="row" numberOfLines={1}>
					{resolveLinkLabel(link, language).text}
				</Text>
				<BlockCaption block={link} status={status} />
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

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 10 },
	text: { flex: 1 },
});
