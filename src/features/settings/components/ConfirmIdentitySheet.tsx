import { useMutation } from "@tanstack/react-query";
import type { CodeSignIn } from "@wijha/domain";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { AuthErrorBanner } from "@/components/account/AuthErrorBanner";
import { findAuthRefusal } from "@/components/account/authErrors";
import { CREDENTIAL_VALIDATORS } from "@/components/account/credentialFields";
import { PasswordField } from "@/components/account/PasswordField";
import { SignInCodeForm } from "@/components/account/SignInCodeForm";
import { useRequestForm } from "@/components/account/useRequestForm";
import { useSendSignInCode } from "@/components/account/useSendSignInCode";
import { Button } from "@/components/ui/Button";
import { FormSheet } from "@/components/ui/sheets/FormSheet";
import { Text } from "@/components/ui/Text";
import { isolateLtr } from "@/lib/bidi";
import { useServices } from "@/services/services";

export type IdentityConfirmation = Pick<CodeSignIn, "isPasswordRemoved">;

interface ConfirmIdentitySheetProps {
	email: string;
	/** Names what happens next. */
	submitButton: { label: string; variant: "primary" | "destructive" };
	onConfirmed(confirmation: IdentityConfirmation): void;
	onClose(): void;
}

/** Renews the sign-in with the password or an emailed code, before a sensitive change. */
export function ConfirmIdentitySheet({
	email,
	submitButton,
	onConfirmed,
	onClose,
}: ConfirmIdentitySheetProps): ReactNode {
	const { t } = useTranslation();
	const { auth } = useServices();
	const sendSignInCode = useSendSignInCode();
	const [confirmation, setConfirmation] = useState<IdentityConfirmation>();
	const codeRequest = useMutation({ mutationFn: () => sendSignInCode(email) });
	const { form, submitForm, isPending, error } = useRequestForm({
		defaultValues: { password: "" },
		sendRequest: ({ password }) => auth.reauthenticate(password),
		onSuccess: () => setConfirmation({ isPasswordRemoved: false }),
	});

	// Reported from an effect, so that a response that arrives after the sheet is closed starts nothing.
	const reportConfirmation = useEffectEvent(onConfirmed);
	useEffect(() => {
		if (confirmation) reportConfirmation(confirmation);
	}, [confirmation]);

	const isPasswordWrong = findAuthRefusal(error) === "wrongCredentials";
	const title = t("settings.confirmIdentity.title");
	if (codeRequest.isSuccess) {
		return (
			<FormSheet title={title} onClose={onClose} footer={null}>
				<SignInCodeForm email={email} onSignedIn={setConfirmation} />
			</FormSheet>
		);
	}
	return (
		<FormSheet
			title={title}
			onClose={onClose}
			footer={
				<>
					{!isPasswordWrong && <AuthErrorBanner error={error} onRetry={submitForm} />}
					<Button {...submitButton} isLoading={isPending} onPress={submitForm} />
				</>
			}
		>
			<Text color="textSecondary">
				{t("settings.confirmIdentity.message", { email: isolateLtr(email) })}
			</Text>
			<form.Field name="password" validators={CREDENTIAL_VALIDATORS.currentPassword}>
				{(field) => (
					<PasswordField
						field={field}
						kind="currentPassword"
						label={t("auth.fields.currentPassword")}
						error={isPasswordWrong ? t("auth.errors.wrongPassword") : undefined}
						autoFocus
						onSubmitEditing={submitForm}
					/>
				)}
			</form.Field>
			<AuthErrorBanner error={codeRequest.error} onRetry={codeRequest.mutate} />
			<Button
				variant="link"
				label={t("settings.confirmIdentity.useCode")}
				isLoading={codeRequest.isPending}
				onPress={codeRequest.mutate}
			/>
		</FormSheet>
	);
}
