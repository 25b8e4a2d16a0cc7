import type { ReactNode } from "react";
import { Scaffold } from "@/components/page/Scaffold";

export function ForgotPasswordScreen(): ReactNode {
	return <Scaffold title="ForgotPassword" />;
}
