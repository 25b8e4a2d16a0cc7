import { accountEmailSchema } from "@wijha/domain";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { AuthErrorBanner } from "@/components/account/AuthErrorBanner";
import { findAuthRefusal } from "@/components/account/authErrors";
import { CREDENTIAL_VALIDATORS } from "@/components/account/credentialFields";
import { PasswordField } from "@/components/account/PasswordField";
import { useRequestForm } from "@/components/account/useRequestForm";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import type { TextFieldRef } from "@/components/ui/TextField";
import type { StackScreenProps } from "@/lib/routes";
import { useServices } from "@/services/services";
import { useIsGuest } from "@/stores/accountStore";
import { useSettingsStore } from "@/stores/settingsStore";
import { AuthScreen } from "./components/AuthScreen";
import { EmailField } from "./components/EmailField";
import { TermsNotice } from "./components/TermsNotice";

export function CreateAccountScreen({ navigation }: StackScreenProps<"CreateAccount">): ReactNode {
	const { t } = useTranslation();
	const { auth } = useServices();
	const isGuest = useIsGuest();
	const language = useSettingsStore((settings) => settings.appLanguage);
	const passwordRef = useRef<TextFieldRef>(null);
	const { form, submitForm, isPending, error } = useRequestForm({
		defaultValues: { email: "", password: "" },
		sendRequest: ({ email, password }) =>
			auth.createAccount(accountEmailSchema.parse(email), password, language),
	});
	const signInAction = {
		label: t("auth.signIn.submit"),
		onPress: () => navigation.replace("SignIn", { email: form.getFieldValue("email") }),
	};

	return (
		<AuthScreen
			title={t("auth.createAccount.title")}
			message={t(isGuest ? "auth.createAccount.guestMessage" : "auth.createAccount.message")}
			headerLink={signInAction}
			footer={
				<>
					{findAuthRefusal(error) === "emailInUse" ? (
						<Banner tone="error" message={t("auth.errors.emailInUse")} action={signInAction} />
					) : (
						<AuthErrorBanner error={error} onRetry={submitForm} />
					)}
					<Button
						label={t("auth.createAccount.submit")}
						isLoading={isPending}
						onPress={submitForm}
					/>
				</>
			}
		>
			<form.Field name="email" validators={CREDENTIAL_VALIDATORS.email}>
				{(field) => (
					<EmailField
						field={field}
						returnKeyType="next"
						onSubmitEditing={() => passwordRef.current?.focus()}
					/>
				)}
			</form.Field>
			<form.Field name="password" validators={CREDENTIAL_VALIDATORS.newPassword}>
				{(field) => (
					<PasswordField
						ref={passwordRef}
						field={field}
						kind="newPassword"
						label={t("auth.fields.password")}
						onSubmitEditing={submitForm}
					/>
				)}
			</form.Field>
			<TermsNotice />
		</AuthScreen>
	);
}
