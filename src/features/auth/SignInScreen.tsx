import { accountEmailSchema } from "@wijha/domain";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AuthErrorBanner } from "@/components/account/AuthErrorBanner";
import { CREDENTIAL_VALIDATORS } from "@/components/account/credentialFields";
import { PasswordField } from "@/components/account/PasswordField";
import { useRequestForm } from "@/components/account/useRequestForm";
import { Button } from "@/components/ui/Button";
import type { TextFieldRef } from "@/components/ui/TextField";
import type { StackScreenProps } from "@/lib/routes";
import { useServices } from "@/services/services";
import { AuthScreen } from "./components/AuthScreen";
import { EmailField } from "./components/EmailField";

export function SignInScreen({ navigation, route }: StackScreenProps<"SignIn">): ReactNode {
	const { t } = useTranslation();
	const { auth } = useServices();
	const passwordRef = useRef<TextFieldRef>(null);
	const { form, submitForm, isPending, error } = useRequestForm({
		defaultValues: { email: route.params?.email ?? "", password: "" },
		sendRequest: ({ email, password }) =>
			auth.signInWithPassword(accountEmailSchema.parse(email), password),
	});

	function openCodeScreen(routeName: "SignInWithCode" | "ForgotPassword"): void {
		navigation.navigate(routeName, { email: form.getFieldValue("email") });
	}

	return (
		<AuthScreen
			title={t("auth.signIn.title")}
			message={t("auth.signIn.message")}
			headerLink={{
				label: t("auth.createAccount.submit"),
				onPress: () => navigation.replace("CreateAccount"),
			}}
			footer={
				<>
					<AuthErrorBanner error={error} onRetry={submitForm} />
					<Button label={t("auth.signIn.submit")} isLoading={isPending} onPress={submitForm} />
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
			<form.Field name="password" validators={CREDENTIAL_VALIDATORS.currentPassword}>
				{(field) => (
					<PasswordField
						ref={passwordRef}
						field={field}
						kind="currentPassword"
						label={t("auth.fields.password")}
						onSubmitEditing={submitForm}
					/>
				)}
			</form.Field>
			<View style={styles.alternatives}>
				<Button
					variant="link"
					label={t("auth.signIn.useCode")}
					onPress={() => openCodeScreen("SignInWithCode")}
				/>
				<Button
					variant="link"
					label={t("auth.signIn.forgotPassword")}
					onPress={() => openCodeScreen("ForgotPassword")}
				/>
			</View>
		</AuthScreen>
	);
}

const styles = StyleSheet.create({
	alternatives: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "space-between",
		columnGap: 12,
		marginTop: -6,
	},
});
