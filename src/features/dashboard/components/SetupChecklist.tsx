import { useNavigation } from "@react-navigation/native";
import { range } from "es-toolkit";
import type { LucideIcon } from "lucide-react-native";
import Image from "lucide-react-native/icons/image";
import Link from "lucide-react-native/icons/link";
import Store from "lucide-react-native/icons/store";
import TextAlignCenter from "lucide-react-native/icons/text-align-center";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCurrentMinute } from "@/components/page/useCurrentMinute";
import { usePublicContent } from "@/components/page/usePublicContent";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { usePageStore } from "@/stores/pageStore";
import { createThemedStyles, RADII } from "@/theme";
import { hasVisitorContent, listSetupSteps, type SetupStep } from "../setupSteps";

const STEP_ICONS: Record<SetupStep["name"], LucideIcon> = {
	name: Store,
	content: Link,
	bio: TextAlignCenter,
	avatar: Image,
};

/** Lists what a draft still lacks. A published page shows it only while visitors find nothing to tap. */
export function SetupChecklist(): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const content = usePublicContent();
	const now = useCurrentMinute();
	const isDraft = usePageStore(({ publication }) => publication.status === "draft");

	const steps = listSetupSteps(content, now);
	const remainingSteps = steps.filter(({ isDone }) => !isDone);
	if (remainingSteps.length === 0 || (!isDraft && hasVisitorContent(content, now))) return null;

	return (
		<Section
			label={t("dashboard.checklist.title")}
			trailing={
				<StepProgress doneCount={steps.length - remainingSteps.length} stepCount={steps.length} />
			}
		>
			<RowGroup>
				{remainingSteps.map(({ name }) => (
					<Row
						key={name}
						icon={STEP_ICONS[name]}
						title={t(`dashboard.checklist.${name}.title`)}
						subtitle={t(`dashboard.checklist.${name}.hint`)}
						onPress={() =>
							navigation.navigate("Tabs", {
								screen: "Editor",
								params: { sheet: name === "content" ? "add" : "profile" },
							})
						}
					/>
				))}
			</RowGroup>
		</Section>
	);
}

function StepProgress({
	doneCount,
	stepCount,
}: {
	doneCount: number;
	stepCount: number;
}): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<View
			accessible
			role="img"
			aria-label={t("dashboard.checklist.progress", { doneCount, stepCount })}
			style={styles.progress}
		>
			{range(stepCount).map((stepIndex) => (
				<View
					key={stepIndex}
					style={[styles.segment, stepIndex < doneCount && styles.doneSegment]}
				/>
			))}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	progress: { flexDirection: "row", gap: 4 },
	segment: { width: 18, height: 5, borderRadius: RADII.full, backgroundColor: colors.control },
	doneSegment: { backgroundColor: colors.accent },
}));
