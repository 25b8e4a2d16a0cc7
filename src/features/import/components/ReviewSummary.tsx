import { MAX_DOCUMENT_COUNTS } from "@wijha/domain";
import Check from "lucide-react-native/icons/check";
import Coins from "lucide-react-native/icons/coins";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PlanLimitBanner } from "@/components/page/PlanLimitBanner";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { ScreenTitle } from "@/components/ui/ScreenHeader";
import { Text } from "@/components/ui/Text";
import { isolateText } from "@/lib/bidi";
import { formatNumber } from "@/lib/formatNumber";
import { useIsGuest } from "@/stores/accountStore";
import type { ColorName } from "@/theme";
import { useOverPlanMessage } from "../hooks/useOverPlanMessage";
import type { ImportKind, ImportPreview } from "../importPreview";

const MAX_COLUMN_LIST_LENGTH = 200;

interface ReviewSummaryProps {
	kind: ImportKind;
	preview: ImportPreview;
	currency: string;
	onPickCurrency(): void;
}

export function ReviewSummary({
	kind,
	preview,
	currency,
	onPickCurrency,
}: ReviewSummaryProps): ReactNode {
	const { t } = useTranslation();
	const ignoredColumns = preview.ignoredColumns.join(", ").slice(0, MAX_COLUMN_LIST_LENGTH);
	return (
		<View style={styles.summary}>
			<View style={styles.titleRow}>
				<ScreenTitle title={t("import.review.title")} />
				{kind === "menu" && (
					<Chip
						icon={Coins}
						label={t("import.review.currency", { currency })}
						onPress={onPickCurrency}
					/>
				)}
			</View>
			<Card style={styles.counts}>
				<Count label={t("import.review.added")} value={preview.addedCount} color="accent" />
				{preview.updatedCount > 0 && (
					<Count label={t("import.review.updated")} value={preview.updatedCount} color="accent" />
				)}
				<Count
					label={t(`import.${kind}.skipped`)}
					value={preview.skippedCount}
					color="textPrimary"
				/>
				<Count
					label={t("import.review.unreadable")}
					value={preview.rowErrors.length}
					color="error"
				/>
			</Card>
			<OutcomeBanner kind={kind} preview={preview} />
			{ignoredColumns !== "" && (
				<Banner
					tone="neutral"
					message={t("import.review.ignoredColumns", { columns: isolateText(ignoredColumns) })}
				/>
			)}
		</View>
	);
}

function Count({
	label,
	value,
	color,
}: {
	label: string;
	value: number;
	color: ColorName;
}): ReactNode {
	return (
		<View accessible role="group" aria-label={`${label}: ${value}`} style={styles.count}>
			<Text variant="label" color="textSecondary">
				{label}
			</Text>
			<Text variant="metric" color={value > 0 ? color : "textSecondary"}>
				{formatNumber(value)}
			</Text>
		</View>
	);
}

function OutcomeBanner({ kind, preview }: { kind: ImportKind; preview: ImportPreview }): ReactNode {
	const { t } = useTranslation();
	const isGuest = useIsGuest();
	const { edits, exceededMaximum, exceededLimit } = preview;
	const overPlanMessage = useOverPlanMessage(kind, preview);

	if (exceededMaximum) {
		const maximum = formatNumber(MAX_DOCUMENT_COUNTS[exceededMaximum]);
		return (
			<Banner
				tone="error"
				message={`${t(`page.maximumReached.${exceededMaximum}`, { maximum })} ${t("import.review.removeRows")}`}
			/>
		);
	}
	if (edits.length === 0) return <Banner tone="neutral" message={t("import.review.noChanges")} />;
	if (!overPlanMessage) return <Banner icon={Check} message={t("import.review.withinPlan")} />;
	// Plans leads a guest to sign up, which closes this screen and would lose the unconfirmed import.
	if (isGuest) return <Banner tone="warning" icon={Lock} message={overPlanMessage} />;
	return <PlanLimitBanner message={overPlanMessage} limit={exceededLimit} />;
}

const styles = StyleSheet.create({
	summary: { gap: 10, paddingBottom: 6 },
	titleRow: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		gap: 8,
		marginBottom: 4,
	},
	counts: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
	count: { flexGrow: 1, alignItems: "flex-start" },
});
