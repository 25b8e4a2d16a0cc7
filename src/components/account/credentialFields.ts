import {
	type CredentialError,
	findCurrentPasswordError,
	findEmailError,
	findNewPasswordError,
	PASSWORD_LIMITS,
} from "@wijha/domain";
import { useTranslation } from "react-i18next";
import type { TextFieldProps } from "@/components/ui/TextField";

/** The part of a TanStack Form field that the email and password inputs use. */
export interface CredentialField {
	state: { value: string; meta: { errors: (CredentialError | undefined)[] } };
	handleChange(value: string): void;
}

interface FieldValidators {
	onDynamic(field: { value: string }): CredentialError | undefined;
}

/** With `revalidateLogic`, these run on submit and then on every change. */
export const CREDENTIAL_VALIDATORS = {
	email: { onDynamic: ({ value }) => findEmailError(value) },
	currentPassword: { onDynamic: ({ value }) => findCurrentPasswordError(value) },
	newPassword: { onDynamic: ({ value }) => findNewPasswordError(value) },
} satisfies Record<string, FieldValidators>;

export function useTextFieldProps({
	state,
	handleChange,
}: CredentialField): Pick<TextFieldProps, "value" | "onChangeText" | "error"> {
	const { t } = useTranslation();
	const [errorCode] = state.meta.errors;
	return {
		value: state.value,
		onChangeText: handleChange,
		error: errorCode && t(`auth.fieldErrors.${errorCode}`, PASSWORD_LIMITS),
	};
}
