import type { ReactNode } from "react";
import type { StackScreenProps } from "@/lib/routes";
import { CodeSignInFlow } from "./components/CodeSignInFlow";

export function SignInWithCodeScreen({ route }: StackScreenProps<"SignInWithCode">): ReactNode {
	return <CodeSignInFlow purpose="signIn" initialEmail={route.params.email} />;
}
