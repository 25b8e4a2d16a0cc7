import type { AnalyticsReport } from "@wijha/domain";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TrafficCard } from "@/components/page/traffic/TrafficCard";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { LanguageShare } from "./LanguageShare";
import { TopLinks } from "./TopLinks";
import { TrafficSources } from "./TrafficSources";

interface ReportViewProps {
	report: AnalyticsReport;
	/** Whether `report` belongs to the previous range, and stays only until the selected one has loaded. */
	isPlaceholder: boolean;
}

export function ReportView({ report, isPlaceholder }: ReportViewProps): ReactNode {
	const { t } = useTranslation();
	return (
		<View aria-busy={isPlaceholder} style={[styles.report, isPlaceholder && styles.placeholder]}>
			{/* The key clears the selected bar when the range changes. */}
			<TrafficCard key={report.days.length} report={report} hasClickRate />
			<TopLinks report={report} />
			{report.totals.views > 0 && (
				<>
					<TrafficSources report={report} />
					<LanguageShare report={report} />
				</>
			)}
			<View style={styles.note}>
				<Icon icon={ShieldCheck} size={18} color="textSecondary" />
				<Text variant="caption" color="textSecondary" style={styles.noteText}>
					{t("analytics.method")}
				</Text>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	report: { gap: 20 },
	placeholder: { opacity: 0.45 },
	note: { flexDirection: "row", gap: 10, paddingHorizontal: 4 },
	noteText: { flex: 1 },
});
