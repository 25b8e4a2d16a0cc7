import { useMutation } from "@tanstack/react-query";
import { type CodeSignIn, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from "@wijha/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { AlertText } from "@/components/ui/AlertText";
import { Text } from "@/components/ui/Text";
import { isolateLtr } from "@/lib/bidi";
import { playHaptic } from "@/lib/haptics";
import { useServices } from "@/services/services";
import { useTheme } from "@/theme";
import { AuthErrorBanner } from "./AuthErrorBanner";
import { CodeField } from "./CodeField";
import { ResendCodeButton } from "./ResendCodeButton";

interface SignInCodeFormProps {
	/** The address that a code has just been sent to. */
	email: string;
	/** Called even when the new session has already unmounted this form. */
	onSignedIn(signIn: Pick<CodeSignIn, "isPasswordRemoved">): void;
}

/** Signs in with an emailed code as soon as its last digit is typed. */
export function SignInCodeForm({ email, onSignedIn }: SignInCodeFormProps): ReactNode {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const { auth, callFunction } = useServices();
	const [code, setCode] = useState("");

	// The two requests are retried separately, because the first one consumes the code.
	const signIn = useMutation({
		mutationFn: ({ customToken }: CodeSignIn) => auth.signInWithCustomToken(customToken),
		onSuccess: (_result, { isPasswordRemoved }) => onSignedIn({ isPasswordRemoved }),
	});
	const verification = useMutation({
		mutationFn: (typedCode: string) => callFunction("verifySignInCode", { email, code: typedCode }),
		onSuccess: (result) => {
			if (result.ok) {
				signIn.mutate(result.value);
			} else {
				playHaptic("error");
				setCode("");
			}
		},
	});
	const isChecking = verification.isPending || signIn.isPending;
	const codeError = verification.data?.ok === false ? verification.data.error : undefined;

	function resetForm(newCode: string): void {
		setCode(newCode);
		verification.reset();
		signIn.reset();
	}

	function handleCodeChange(newCode: string): void {
		if (isChecking || newCode === code) return;
		resetForm(newCode);
		if (newCode.length === SIGN_IN_CODE_LENGTH) verification.mutate(newCode);
	}

	function handleRetry(): void {
		if (signIn.isError) signIn.mutate(signIn.variables);
		else verification.mutate(code);
	}

	return (
		<View style={styles.form}>
			<View style={styles.message}>
				<Text color="textSecondary">{t("auth.code.sentMessage")}</Text>
				<Text variant="row">{isolateLtr(email)}</Text>
			</View>
			<CodeField code={code} onChange={handleCodeChange} isInvalid={codeError !== undefined} />
			<View aria-live="polite" style={styles.status}>
				{verification.isIdle && (
					<Text variant="caption" color="textSecondary" align="center">
						{t("auth.code.lifetime", { minuteCount: SIGN_IN_CODE_LIFETIME_MINUTES })}
					</Text>
				)}
				{isChecking && (
					<ActivityIndicator aria-label={t("auth.code.checking")} color={colors.accent} />
				)}
				{codeError && (
					<AlertText variant="caption" color="error" align="center">
						{t(`auth.code.errors.${codeError}`)}
					</AlertText>
				)}
				<AuthErrorBanner error={verification.error ?? signIn.error} onRetry={handleRetry} />
			</View>
			<ResendCodeButton email={email} onSent={() => resetForm("")} />
		</View>
	);
}

const styles = StyleSheet.create({
	form: { gap: 10 },
	message: { marginBottom: 14 },
	status: { minHeight: 22, justifyContent: "center" },
});
