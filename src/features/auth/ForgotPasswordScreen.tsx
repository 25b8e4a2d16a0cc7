import type { ReactNode } from "react";
import type { StackScreenProps } from "@/lib/routes";
import { CodeSignInFlow } from "./components/CodeSignInFlow";

export function ForgotPasswordScreen({ route }: StackScreenProps<"ForgotPassword">): ReactNode {
	return <CodeSignInFlow purpose="resetPassword" initialEmail={route.params.email} />;
}
