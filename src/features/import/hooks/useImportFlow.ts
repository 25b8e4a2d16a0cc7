import {
	applyPageEdits,
	diffPageContent,
	getMenuCurrency,
	type PageEdit,
	type Result,
	splitImportRows,
} from "@wijha/domain";
import { compact } from "es-toolkit";
import { getStringAsync } from "expo-clipboard";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { createId } from "@/lib/createId";
import { playHaptic } from "@/lib/haptics";
import { useServices } from "@/services/services";
import { usePlan } from "@/stores/accountStore";
import { dispatchEdits, usePageStore } from "@/stores/pageStore";
import {
	buildImportPreview,
	type ImportKind,
	type ImportPreview,
	type ImportSource,
} from "../importPreview";
import { type InputError, pickImportFile } from "../pickImportFile";

/** Megabytes of text would freeze a text field. */
const MAX_FIELD_LENGTH = 50_000;

export interface InputStep {
	name: "input";
	text: string;
	error: InputError | undefined;
	isReadingFile: boolean;
	setText(text: string): void;
	reviewText(): void;
	pasteText(): Promise<void>;
	pickFile(): Promise<void>;
}

export interface ReviewStep {
	name: "review";
	preview: ImportPreview;
	currency: string;
	setCurrency(currency: string): void;
	/** Returns the source text of a row, or undefined when it cannot be edited. */
	findRowText(rowNumber: number): string | undefined;
	/** An empty rowText removes the row. */
	replaceRow(rowNumber: number, rowText: string): void;
	returnToInput(): void;
	confirmImport(): void;
}

export interface DoneStep {
	name: "done";
	preview: ImportPreview;
	undoImport(): void;
}

/** The current step of an import. The page changes only in confirmImport and undoImport. */
export function useImportFlow(kind: ImportKind): InputStep | ReviewStep | DoneStep {
	const { t } = useTranslation();
	const { readFileBytes, showToast } = useServices();
	const plan = usePlan();
	const content = usePageStore((state) => state.content);
	const [text, setText] = useState("");
	const [isReadingFile, setIsReadingFile] = useState(false);
	const [submission, setSubmission] = useState<Result<ImportSource, InputError>>();
	const [confirmed, setConfirmed] = useState<{ preview: ImportPreview; undoEdits: PageEdit[] }>();

	// The preview follows `content` and `plan`, so it stays true after a sync or an upgrade.
	const preview =
		submission?.ok && !confirmed ? buildImportPreview(submission.value, content, plan) : undefined;

	function submitText(sourceText: string): void {
		setSubmission({
			ok: true,
			value: { kind, text: sourceText, currency: getMenuCurrency(content), idPrefix: createId() },
		});
	}

	async function pasteText(): Promise<void> {
		const clipboardText = await getStringAsync().catch(() => "");
		if (clipboardText.trim() === "") return setSubmission({ ok: false, error: "emptyClipboard" });
		if (clipboardText.length <= MAX_FIELD_LENGTH) setText(clipboardText);
		submitText(clipboardText);
	}

	async function pickFile(): Promise<void> {
		setIsReadingFile(true);
		const fileText = await pickImportFile(readFileBytes);
		setIsReadingFile(false);
		if (!fileText.ok) setSubmission(fileText);
		else if (fileText.value !== null) submitText(fileText.value);
	}

	if (confirmed) {
		return {
			name: "done",
			preview: confirmed.preview,
			undoImport: () => {
				dispatchEdits(confirmed.undoEdits);
				setConfirmed(undefined);
				setSubmission(undefined);
				showToast(t("import.done.undone"));
			},
		};
	}
	if (submission?.ok && preview?.ok) {
		const source = submission.value;
		const sourceRows = splitImportRows(source.text) ?? [];
		const { edits } = preview.value;
		return {
			name: "review",
			preview: preview.value,
			currency: source.currency,
			setCurrency: (currency) => setSubmission({ ok: true, value: { ...source, currency } }),
			findRowText: (rowNumber) => {
				const rowText = sourceRows[rowNumber - 1];
				return rowText && rowText.length <= MAX_FIELD_LENGTH ? rowText : undefined;
			},
			replaceRow: (rowNumber, rowText) => {
				const editedText = sourceRows
					.flatMap((row, index) => (index === rowNumber - 1 ? compact([rowText]) : row))
					.join("\n");
				if (text === source.text) setText(editedText);
				setSubmission({ ok: true, value: { ...source, text: editedText } });
			},
			returnToInput: () => setSubmission(undefined),
			// Plan limits do not refuse an import: applyPlanLimits hides the rows beyond them.
			confirmImport: () => {
				setConfirmed({
					preview: preview.value,
					undoEdits: diffPageContent(applyPageEdits(content, edits), content),
				});
				dispatchEdits(edits);
				playHaptic("success");
			},
		};
	}
	const failure = preview ?? submission;
	return {
		name: "input",
		text,
		error: failure?.ok === false ? failure.error : undefined,
		isReadingFile,
		setText: (newText) => {
			setText(newText);
			setSubmission(undefined);
		},
		reviewText: () => submitText(text),
		pasteText,
		pickFile,
	};
}
