import type { ReactNode } from "react";
import { Scaffold } from "@/components/page/Scaffold";

export function SignInWithCodeScreen(): ReactNode {
	return <Scaffold title="SignInWithCode" />;
}
