import { findMissingTexts } from "@wijha/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFocusedPageContent } from "@/components/page/useFocusedPageContent";
import { Chip } from "@/components/ui/Chip";
import type { PromptProps } from "../conversation";
import { ACTION_ICONS } from "./ActionIcon";

/** The follow-up requests that suit the page as it is now. */
export function ShortcutChips({ onSubmitPrompt }: PromptProps): ReactNode {
	const { t } = useTranslation();
	const content = useFocusedPageContent();
	const shortcuts = [
		{
			name: "translateMissingText",
			intent: "translateMissingText",
			isOffered: findMissingTexts(content).length > 0,
		},
		{ name: "writeBio", intent: "chat", isOffered: true },
		{ name: "applyPreset", intent: "chat", isOffered: true },
		{ name: "reorder", intent: "chat", isOffered: content.blocks.length > 1 },
	] as const;
	return (
		<View style={styles.chips}>
			{shortcuts
				.filter(({ isOffered }) => isOffered)
				.map(({ name, intent }) => {
					const text = t(`assistant.shortcuts.${name}`);
					return (
						<Chip
							key={name}
							icon={ACTION_ICONS[name]}
							label={text}
							onPress={() => onSubmitPrompt({ intent, text })}
						/>
					);
				})}
		</View>
	);
}

const styles = StyleSheet.create({
	chips: { flexDirection: "row", flexWrap: "wrap", gap: 8, paddingBottom: 8 },
});
