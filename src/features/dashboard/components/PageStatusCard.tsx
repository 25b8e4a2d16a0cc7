import { resolvePageName } from "@wijha/page-renderer";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PageStatusBadge } from "@/components/page/publishing/PageStatusBadge";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { isolateText } from "@/lib/bidi";
import { usePageStore } from "@/stores/pageStore";
import { useSettingsStore } from "@/stores/settingsStore";
import { PageSummary } from "./PageSummary";

interface PageStatusCardProps {
	/** The main button, at the bottom of the card. */
	action?: ReactNode;
	/** Shown under the page's name. */
	children: ReactNode;
}

export function PageStatusCard({ action, children }: PageStatusCardProps): ReactNode {
	const language = useSettingsStore((settings) => settings.appLanguage);
	const pageName = usePageStore(
		({ content }) => resolvePageName(content.page, language, undefined).text,
	);
	return (
		<Card isRaised style={styles.card}>
			<PageSummary thumbnailSize="large">
				<View style={styles.badgeRow}>
					<PageStatusBadge />
				</View>
				<Text role="heading" variant="heading" numberOfLines={2}>
					{isolateText(pageName)}
				</Text>
				{children}
			</PageSummary>
			{action}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: 16 },
	badgeRow: { flexDirection: "row", marginBottom: 4 },
});
