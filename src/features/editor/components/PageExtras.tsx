import { createPageFieldsEdit, formatOpeningStatus, getOpeningStatus } from "@wijha/domain";
import Clock from "lucide-react-native/icons/clock";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCurrentMinute } from "@/components/page/useCurrentMinute";
import { useSubmitEdits } from "@/components/page/useSubmitEdits";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { Switch } from "@/components/ui/Switch";
import { usePageStore } from "@/stores/pageStore";
import { useSettingsStore } from "@/stores/settingsStore";

/** The parts of the page that are not blocks: opening hours and the Save contact button. */
export function PageExtras({ onEditHours }: { onEditHours(): void }): ReactNode {
	const { t } = useTranslation();
	const { submitEdits } = useSubmitEdits();
	const now = useCurrentMinute();
	const appLanguage = useSettingsStore((settings) => settings.appLanguage);
	const { openingHours, timeZone, showContactCard } = usePageStore(({ content }) => content.page);
	return (
		<View style={styles.extras}>
			<Section label={t("profile.extras")}>
				<RowGroup>
					<Row
						icon={Clock}
						title={t("profile.hours.title")}
						subtitle={
							openingHours
								? formatOpeningStatus(getOpeningStatus(openingHours, timeZone, now), appLanguage)
								: t("profile.hours.prompt")
						}
						onPress={onEditHours}
					/>
					<Row
						icon={UserRoundPlus}
						title={t("profile.contactCard")}
						subtitle={t("profile.contactCardHint")}
						trailing={
							<Switch
								label={t("profile.contactCard")}
								isChecked={showContactCard}
								onChange={(isChecked) =>
									submitEdits([createPageFieldsEdit({ showContactCard: isChecked })])
								}
							/>
						}
					/>
				</RowGroup>
			</Section>
		</View>
	);
}

const styles = StyleSheet.create({ extras: { paddingTop: 14 } });
