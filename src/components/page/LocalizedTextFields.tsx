import {
	getOtherLanguage,
	getTextDirection,
	type Language,
	type LocalizedText,
} from "@wijha/domain";
import { type ReactNode, type Ref, useRef } from "react";
import { useTranslation } from "react-i18next";
import { TextField, type TextFieldProps, type TextFieldRef } from "@/components/ui/TextField";
import { useSettingsStore } from "@/stores/settingsStore";

const NEXT_KEY_PROPS = { returnKeyType: "next", submitBehavior: "submit" } as const;

interface LocalizedTextFieldsProps {
	/** Names both fields: "Name" gives "Name in English" and "Name in Arabic". */
	label: string;
	value: LocalizedText;
	/** Receives the text as typed, which can exceed maxLength. */
	onChange(value: LocalizedText): void;
	maxLength: number;
	multiline?: boolean;
	placeholder?: LocalizedText;
	/** Shown under the first field. */
	error?: string;
	autoFocus?: boolean;
	/** Makes Return in the second field continue to a later field. */
	onNext?(): void;
	/** Receives the first field. */
	ref?: Ref<TextFieldRef>;
}

/** The two fields of one LocalizedText. The editing language comes first. */
export function LocalizedTextFields({
	label,
	value,
	onChange,
	maxLength,
	multiline = false,
	placeholder,
	error,
	autoFocus,
	onNext,
	ref,
}: LocalizedTextFieldsProps): ReactNode {
	const { t } = useTranslation();
	const editingLanguage = useSettingsStore((settings) => settings.editingLanguage);
	const secondFieldRef = useRef<TextFieldRef>(null);

	function getFieldProps(language: Language): TextFieldProps {
		return {
			label: t(`editor.fieldInLanguage.${language}`, { label }),
			value: value[language],
			onChangeText: (text) => onChange({ ...value, [language]: text }),
			direction: getTextDirection(language),
			placeholder: placeholder?.[language],
			maxLength,
			multiline,
			autoComplete: "off",
			returnKeyType: multiline ? "default" : "done",
		};
	}

	function focusSecondField(): void {
		secondFieldRef.current?.focus();
	}

	return (
		<>
			<TextField
				{...getFieldProps(editingLanguage)}
				ref={ref}
				error={error}
				autoFocus={autoFocus}
				{...(!multiline && { ...NEXT_KEY_PROPS, onSubmitEditing: focusSecondField })}
			/>
			<TextField
				{...getFieldProps(getOtherLanguage(editingLanguage))}
				ref={secondFieldRef}
				{...(onNext && { ...NEXT_KEY_PROPS, onSubmitEditing: onNext })}
			/>
		</>
	);
}
