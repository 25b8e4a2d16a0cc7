import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";

interface SignUpPromptProps {
	illustration: ReactNode;
	title: string;
	message: string;
}

/** What a guest sees in place of a feature that needs an account. */
export function SignUpPrompt(props: SignUpPromptProps): ReactNode {
	return (
		<EmptyState {...props}>
			<SignUpButtons />
		</EmptyState>
	);
}

export function SignUpButtons(): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<>
			<Button
				label={t("page.guest.createAccount")}
				onPress={() => navigation.navigate("CreateAccount")}
			/>
			<Button
				variant="link"
				label={t("page.guest.signIn")}
				onPress={() => navigation.navigate("SignIn")}
			/>
		</>
	);
}
