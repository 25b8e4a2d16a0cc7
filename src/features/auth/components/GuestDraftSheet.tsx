import type { PageContent } from "@wijha/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PageThumbnail } from "@/components/page/PageThumbnail";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Sheet } from "@/components/ui/sheets/Sheet";
import { Text } from "@/components/ui/Text";
import { addGuestDraft, discardGuestDraft } from "@/stores/pageStore";
import { createThemedStyles } from "@/theme";

export function GuestDraftSheet({
	draft,
	onClose,
}: {
	draft: PageContent;
	onClose(): void;
}): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const contentCounts = [
		{ name: "links", count: draft.blocks.filter(({ type }) => type === "link").length },
		{ name: "sections", count: draft.blocks.filter(({ type }) => type === "section").length },
		{ name: "menuItems", count: draft.menuItems.length },
	] as const;

	return (
		<Sheet title={t("auth.guestDraft.title")} onClose={onClose}>
			<Text color="textSecondary">{t("auth.guestDraft.message")}</Text>
			<Card style={styles.summary}>
				<PageThumbnail
					content={draft}
					language={draft.page.defaultLang}
					width={72}
					height={104}
					style={styles.thumbnail}
				/>
				<View style={styles.counts}>
					{contentCounts.map(({ name, count }) => (
						<View key={name} accessible style={styles.countRow}>
							<Text color="textSecondary" style={styles.countLabel}>
								{t(`auth.guestDraft.${name}`)}
							</Text>
							<Text variant="row">{count}</Text>
						</View>
					))}
				</View>
			</Card>
			<Button label={t("auth.guestDraft.add")} onPress={addGuestDraft} />
			<Button
				variant="destructive"
				label={t("auth.guestDraft.discard")}
				onPress={discardGuestDraft}
			/>
		</Sheet>
	);
}

const useStyles = createThemedStyles(({ shadows }) => ({
	summary: { flexDirection: "row", alignItems: "center", gap: 18, marginVertical: 4 },
	thumbnail: { boxShadow: shadows.low },
	counts: { flex: 1, gap: 8 },
	countRow: { flexDirection: "row", alignItems: "center", gap: 8 },
	countLabel: { flex: 1 },
}));
