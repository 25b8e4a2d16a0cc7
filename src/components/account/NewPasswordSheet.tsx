import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormSheet } from "@/components/ui/sheets/FormSheet";
import { Text } from "@/components/ui/Text";
import { playHaptic } from "@/lib/haptics";
import { useServices } from "@/services/services";
import { AuthErrorBanner } from "./AuthErrorBanner";
import { CREDENTIAL_VALIDATORS } from "./credentialFields";
import { PasswordField } from "./PasswordField";
import { useRequestForm } from "./useRequestForm";

interface NewPasswordSheetProps {
	/** Explains that a code sign-in has turned the previous password off. */
	isPasswordRemoved: boolean;
	onClose(): void;
}

/** Sets the password of a user who has just signed in or confirmed their identity. */
export function NewPasswordSheet({ isPasswordRemoved, onClose }: NewPasswordSheetProps): ReactNode {
	const { t } = useTranslation();
	const { auth, showToast } = useServices();
	const { form, submitForm, isPending, error } = useRequestForm({
		defaultValues: { password: "" },
		sendRequest: ({ password }) => auth.updatePassword(password),
		onSuccess: () => {
			playHaptic("success");
			showToast(t("auth.newPassword.saved"));
			onClose();
		},
	});

	return (
		<FormSheet
			title={t("auth.newPassword.title")}
			onClose={onClose}
			footer={
				<>
					<AuthErrorBanner error={error} onRetry={submitForm} />
					<Button label={t("auth.newPassword.submit")} isLoading={isPending} onPress={submitForm} />
				</>
			}
		>
			{isPasswordRemoved ? (
				<Banner icon={ShieldCheck} message={t("auth.newPassword.removedMessage")} />
			) : (
				<Text color="textSecondary">{t("auth.newPassword.message")}</Text>
			)}
			<form.Field name="password" validators={CREDENTIAL_VALIDATORS.newPassword}>
				{(field) => (
					<PasswordField
						field={field}
						kind="newPassword"
						label={t("auth.fields.newPassword")}
						autoFocus
						onSubmitEditing={submitForm}
					/>
				)}
			</form.Field>
		</FormSheet>
	);
}
