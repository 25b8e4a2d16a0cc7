import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type CredentialField, useTextFieldProps } from "@/components/account/credentialFields";
import { TextField, type TextFieldProps } from "@/components/ui/TextField";

interface EmailFieldProps
	extends Pick<TextFieldProps, "autoFocus" | "returnKeyType" | "onSubmitEditing"> {
	field: CredentialField;
}

export function EmailField({ field, ...inputProps }: EmailFieldProps): ReactNode {
	const { t } = useTranslation();
	const fieldProps = useTextFieldProps(field);
	return (
		<TextField
			{...inputProps}
			{...fieldProps}
			label={t("auth.fields.email")}
			placeholder="name@example.com"
			direction="ltr"
			keyboardType="email-address"
			autoComplete="email"
			// iOS offers a stored password only beside a field of this type.
			textContentType="username"
			autoCapitalize="none"
			autoCorrect={false}
			submitBehavior="submit"
		/>
	);
}
