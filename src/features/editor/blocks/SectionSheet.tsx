import { useForm, useSelector } from "@tanstack/react-form";
import {
	cleanLocalizedText,
	hasLocalizedText,
	type LocalizedText,
	MAX_LENGTHS,
	type SectionBlock,
} from "@wijha/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LocalizedTextFields } from "@/components/page/LocalizedTextFields";
import { playHaptic } from "@/lib/haptics";
import { fitsMaxLength, mergeValidSlots } from "../textSlots";
import { BlockSheet } from "./BlockSheet";
import { useBlockSaving } from "./useBlockSaving";

interface SectionSheetProps {
	section: SectionBlock;
	isNew: boolean;
	onClose(): void;
}

export function SectionSheet({ section, isNew, onClose }: SectionSheetProps): ReactNode {
	const { t } = useTranslation();
	const { savedBlock, autosaveBlock, submitBlock } = useBlockSaving(section, isNew, onClose);
	const form = useForm({
		defaultValues: { heading: section.label },
		onSubmit: ({ value }) => {
			if (isValidHeading(value.heading))
				submitBlock({ ...savedBlock, label: cleanLocalizedText(value.heading) });
			else playHaptic("error");
		},
	});
	const heading = useSelector(form.store, ({ values }) => values.heading);
	const wasSubmitted = useSelector(form.store, ({ submissionAttempts }) => submissionAttempts > 0);
	const hasText = hasLocalizedText(cleanLocalizedText(heading));

	function handleChange(typedHeading: LocalizedText): void {
		form.setFieldValue("heading", typedHeading);
		const label = mergeValidSlots(savedBlock.label, typedHeading, MAX_LENGTHS.label);
		// Erasing the heading must not leave its last remaining letter on the page.
		autosaveBlock({ ...savedBlock, label: hasLocalizedText(label) ? label : section.label });
	}

	return (
		<BlockSheet
			block={savedBlock}
			isNew={isNew}
			hasUnsavedChanges={isNew ? hasText : !isValidHeading(heading)}
			onSubmit={() => void form.handleSubmit()}
			onClose={onClose}
		>
			<LocalizedTextFields
				label={t("editor.section.heading")}
				value={heading}
				onChange={handleChange}
				maxLength={MAX_LENGTHS.label}
				error={wasSubmitted && !hasText ? t("editor.section.required") : undefined}
				autoFocus
			/>
		</BlockSheet>
	);
}

function isValidHeading(heading: LocalizedText): boolean {
	return fitsMaxLength(heading, MAX_LENGTHS.label) && hasLocalizedText(cleanLocalizedText(heading));
}
