import { PASSWORD_LIMITS } from "@wijha/domain";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { TextField, type TextFieldProps } from "@/components/ui/TextField";
import { type CredentialField, useTextFieldProps } from "./credentialFields";

interface PasswordFieldProps
	extends Pick<TextFieldProps, "label" | "error" | "ref" | "autoFocus" | "onSubmitEditing"> {
	field: CredentialField;
	/** Tells password managers whether to fill a stored password or suggest one. */
	kind: "currentPassword" | "newPassword";
}

export function PasswordField({
	field,
	kind,
	error,
	...inputProps
}: PasswordFieldProps): ReactNode {
	const { t } = useTranslation();
	const fieldProps = useTextFieldProps(field);
	const [isVisible, setIsVisible] = useState(false);
	const isNew = kind === "newPassword";
	return (
		<TextField
			{...inputProps}
			{...fieldProps}
			error={fieldProps.error ?? error}
			hint={isNew ? t("auth.fields.newPasswordHint", PASSWORD_LIMITS) : undefined}
			direction="ltr"
			secureTextEntry={!isVisible}
			autoComplete={isNew ? "new-password" : "current-password"}
			autoCapitalize="none"
			autoCorrect={false}
			returnKeyType="go"
			trailing={
				<View style={styles.visibilityButton}>
					<IconButton
						variant="plain"
						icon={isVisible ? EyeOff : Eye}
						label={t(isVisible ? "auth.fields.hidePassword" : "auth.fields.showPassword")}
						onPress={() => setIsVisible(!isVisible)}
					/>
				</View>
			}
		/>
	);
}

const styles = StyleSheet.create({ visibilityButton: { marginEnd: -11 } });
