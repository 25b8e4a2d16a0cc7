import { useForm, useSelector } from "@tanstack/react-form";
import {
	cleanLocalizedText,
	createLocalizedTextSchema,
	hasLocalizedText,
	type LocalizedText,
} from "@wijha/domain";
import { isEqual } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LocalizedTextFields } from "@/components/page/LocalizedTextFields";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Section } from "@/components/ui/Section";
import { FormSheet } from "@/components/ui/sheets/FormSheet";
import { playHaptic } from "@/lib/haptics";
import { useSettingsStore } from "@/stores/settingsStore";

interface NameSheetProps {
	title: string;
	initialName: LocalizedText;
	maxLength: number;
	/** Common names, each of which fills both fields with one press. */
	suggestions: readonly LocalizedText[];
	onSave(name: LocalizedText): void;
	onClose(): void;
}

/** Edits the name of the menu or of a category. */
export function NameSheet({
	title,
	initialName,
	maxLength,
	suggestions,
	onSave,
	onClose,
}: NameSheetProps): ReactNode {
	const { t } = useTranslation();
	const appLanguage = useSettingsStore((settings) => settings.appLanguage);
	const form = useForm({
		defaultValues: { name: initialName },
		onSubmit: ({ value }) => {
			const parsedName = createLocalizedTextSchema(maxLength)
				.refine(hasLocalizedText)
				.safeParse(cleanLocalizedText(value.name));
			if (parsedName.success) onSave(parsedName.data);
			else playHaptic("error");
		},
	});
	const name = useSelector(form.store, (state) => state.values.name);
	const wasSubmitted = useSelector(form.store, (state) => state.submissionAttempts > 0);

	return (
		<FormSheet
			title={title}
			hasUnsavedChanges={!isEqual(name, initialName)}
			onClose={onClose}
			footer={<Button label={t("common.save")} onPress={() => void form.handleSubmit()} />}
		>
			<LocalizedTextFields
				label={t("menu.name")}
				value={name}
				onChange={(newName) => form.setFieldValue("name", newName)}
				maxLength={maxLength}
				error={
					wasSubmitted && !hasLocalizedText(cleanLocalizedText(name))
						? t("menu.nameRequired")
						: undefined
				}
				autoFocus={!hasLocalizedText(initialName)}
			/>
			<Section label={t("menu.suggestions")}>
				<View style={styles.chips}>
					{suggestions.map((suggestion) => (
						<Chip
							key={suggestion.en}
							role="radio"
							label={suggestion[appLanguage]}
							isChecked={isEqual(name, suggestion)}
							onPress={() => form.setFieldValue("name", suggestion)}
						/>
					))}
				</View>
			</Section>
		</FormSheet>
	);
}

const styles = StyleSheet.create({ chips: { flexDirection: "row", flexWrap: "wrap", gap: 8 } });
