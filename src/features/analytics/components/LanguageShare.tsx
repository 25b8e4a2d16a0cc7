import { type AnalyticsReport, calculatePercentage, type Language } from "@wijha/domain";
import { orderBy } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Metric } from "@/components/page/traffic/Metric";
import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { type ColorName, RADII, useTheme } from "@/theme";

const LANGUAGE_COLORS: Record<Language, ColorName> = { ar: "accent", en: "accentMuted" };

export function LanguageShare({ report }: { report: AnalyticsReport }): ReactNode {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const languages = orderBy(report.languages, ["views"], ["desc"]);
	return (
		<Section label={t("analytics.languagesTitle")}>
			<Card style={styles.card}>
				<View style={styles.row}>
					{languages.map(({ language, views }) => (
						<Metric
							key={language}
							label={t(`analytics.languages.${language}`)}
							value={`${calculatePercentage(views, report.totals.views)}%`}
							legendColor={LANGUAGE_COLORS[language]}
						/>
					))}
				</View>
				<View style={styles.row}>
					{languages
						.filter(({ views }) => views > 0)
						.map(({ language, views }) => (
							<View
								key={language}
								style={[
									styles.segment,
									{ flex: views, backgroundColor: colors[LANGUAGE_COLORS[language]] },
								]}
							/>
						))}
				</View>
			</Card>
		</Section>
	);
}

const styles = StyleSheet.create({
	card: { gap: 10 },
	row: { flexDirection: "row", gap: 3 },
	segment: { height: 10, minWidth: 10, borderRadius: RADII.full },
});
