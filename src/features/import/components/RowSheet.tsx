import { hasArabicLetters } from "@wijha/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { FormSheet } from "@/components/ui/sheets/FormSheet";
import { TextField } from "@/components/ui/TextField";
import { useRowErrorMessage } from "../hooks/useRowErrorMessage";
import type { ImportRowError } from "../importPreview";

interface RowSheetProps {
	rowError: ImportRowError;
	initialText: string;
	currency: string;
	/** Receives an empty text when the row is left out. */
	onSave(text: string): void;
	/** Also called after onSave. */
	onClose(): void;
}

/** Edits the source text of one unreadable row. */
export function RowSheet({
	rowError,
	initialText,
	currency,
	onSave,
	onClose,
}: RowSheetProps): ReactNode {
	const { t } = useTranslation();
	const errorMessage = useRowErrorMessage(rowError, currency);
	const [text, setText] = useState(initialText);

	function saveAndClose(savedText: string): void {
		onSave(savedText);
		onClose();
	}

	return (
		<FormSheet
			title={t("import.review.fixRow", { rowNumber: rowError.rowNumber })}
			hasUnsavedChanges={text !== initialText}
			onClose={onClose}
			footer={<Button label={t("common.save")} onPress={() => saveAndClose(text)} />}
		>
			<TextField
				label={t("import.review.rowText")}
				value={text}
				onChangeText={setText}
				hint={errorMessage}
				direction={hasArabicLetters(initialText) ? undefined : "ltr"}
				multiline
				autoFocus
				autoCapitalize="none"
				autoComplete="off"
				autoCorrect={false}
			/>
			<Button
				variant="secondary"
				size="small"
				label={t("import.review.removeRow")}
				onPress={() => saveAndClose("")}
			/>
		</FormSheet>
	);
}
