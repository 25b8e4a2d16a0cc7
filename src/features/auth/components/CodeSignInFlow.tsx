import { accountEmailSchema } from "@wijha/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { AuthErrorBanner } from "@/components/account/AuthErrorBanner";
import { CREDENTIAL_VALIDATORS } from "@/components/account/credentialFields";
import { SignInCodeForm } from "@/components/account/SignInCodeForm";
import { useRequestForm } from "@/components/account/useRequestForm";
import { useSendSignInCode } from "@/components/account/useSendSignInCode";
import { Button } from "@/components/ui/Button";
import { setNewPasswordOffer } from "../newPasswordOffer";
import { AuthScreen } from "./AuthScreen";
import { EmailField } from "./EmailField";

interface CodeSignInFlowProps {
	/** A password reset is a code sign-in that always ends with the offer of a new password. */
	purpose: "signIn" | "resetPassword";
	initialEmail: string;
}

/** Asks for the address, then for the code that was sent to it. */
export function CodeSignInFlow({ purpose, initialEmail }: CodeSignInFlowProps): ReactNode {
	const { t } = useTranslation();
	const [email, setEmail] = useState(initialEmail);
	const [isCodeSent, setIsCodeSent] = useState(false);

	function handleCodeSent(recipient: string): void {
		setEmail(recipient);
		setIsCodeSent(true);
	}

	function handleSignedIn({ isPasswordRemoved }: { isPasswordRemoved: boolean }): void {
		if (isPasswordRemoved || purpose === "resetPassword")
			setNewPasswordOffer({ isPasswordRemoved });
	}

	if (!isCodeSent)
		return <EmailStep purpose={purpose} initialEmail={email} onCodeSent={handleCodeSent} />;
	return (
		<AuthScreen
			title={t("auth.code.sentTitle")}
			headerLink={{ label: t("auth.code.changeEmail"), onPress: () => setIsCodeSent(false) }}
		>
			<SignInCodeForm email={email} onSignedIn={handleSignedIn} />
		</AuthScreen>
	);
}

function EmailStep({
	purpose,
	initialEmail,
	onCodeSent,
}: CodeSignInFlowProps & { onCodeSent(email: string): void }): ReactNode {
	const { t } = useTranslation();
	const sendSignInCode = useSendSignInCode();
	const { form, submitForm, isPending, error } = useRequestForm({
		defaultValues: { email: initialEmail },
		sendRequest: ({ email }) => sendSignInCode(email),
		onSuccess: ({ email }) => onCodeSent(accountEmailSchema.parse(email)),
	});
	return (
		<AuthScreen
			title={t(`auth.code.${purpose}.title`)}
			message={t(`auth.code.${purpose}.message`)}
			footer={
				<>
					<AuthErrorBanner error={error} onRetry={submitForm} />
					<Button label={t("auth.code.send")} isLoading={isPending} onPress={submitForm} />
				</>
			}
		>
			<form.Field name="email" validators={CREDENTIAL_VALIDATORS.email}>
				{(field) => (
					<EmailField
						field={field}
						autoFocus={initialEmail === ""}
						returnKeyType="send"
						onSubmitEditing={submitForm}
					/>
				)}
			</form.Field>
		</AuthScreen>
	);
}
