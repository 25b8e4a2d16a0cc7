import { findMissingTexts } from "@wijha/domain";
import Briefcase from "lucide-react-native/icons/briefcase";
import Clapperboard from "lucide-react-native/icons/clapperboard";
import Coffee from "lucide-react-native/icons/coffee";
import Scissors from "lucide-react-native/icons/scissors";
import Sparkles from "lucide-react-native/icons/sparkles";
import Utensils from "lucide-react-native/icons/utensils";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFocusedPageContent } from "@/components/page/useFocusedPageContent";
import { Chip } from "@/components/ui/Chip";
import { EmptyState, IconIllustration } from "@/components/ui/EmptyState";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { formatNumber } from "@/lib/formatNumber";
import { SIZES } from "@/theme";
import type { PromptProps } from "../conversation";
import { ACTION_ICONS } from "./ActionIcon";
import { ChatScrollView } from "./ChatScrollView";

const STARTER_PROMPTS = [
	{ name: "cafe", icon: Coffee },
	{ name: "restaurant", icon: Utensils },
	{ name: "salon", icon: Scissors },
	{ name: "freelancer", icon: Briefcase },
	{ name: "creator", icon: Clapperboard },
] as const;

export function EmptyChat({ onSubmitPrompt }: PromptProps): ReactNode {
	const { t } = useTranslation();
	return (
		<ChatScrollView contentContainerStyle={styles.content}>
			<EmptyState
				illustration={<IconIllustration icon={Sparkles} />}
				title={t("assistant.empty.title")}
				message={t("assistant.empty.message")}
			>
				<View style={styles.chips}>
					{STARTER_PROMPTS.map(({ name, icon }) => (
						<Chip
							key={name}
							icon={icon}
							label={t(`assistant.starters.${name}.label`)}
							onPress={() =>
								onSubmitPrompt({ intent: "chat", text: t(`assistant.starters.${name}.prompt`) })
							}
						/>
					))}
				</View>
			</EmptyState>
			<TranslationOffer onSubmitPrompt={onSubmitPrompt} />
		</ChatScrollView>
	);
}

function TranslationOffer({ onSubmitPrompt }: PromptProps): ReactNode {
	const { t } = useTranslation();
	const content = useFocusedPageContent();
	const count = findMissingTexts(content).length;
	const text = t("assistant.shortcuts.translateMissingText");
	if (count === 0) return null;
	return (
		<RowGroup>
			<Row
				icon={ACTION_ICONS.translateMissingText}
				title={text}
				subtitle={t("assistant.empty.missingTextCount", {
					count,
					formattedCount: formatNumber(count),
				})}
				onPress={() => onSubmitPrompt({ intent: "translateMissingText", text })}
			/>
		</RowGroup>
	);
}

const styles = StyleSheet.create({
	content: { flexGrow: 1, paddingHorizontal: SIZES.screenMargin },
	chips: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: 8 },
});
