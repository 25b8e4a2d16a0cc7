import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { useServices } from "@/services/services";
import { AuthErrorBanner } from "./AuthErrorBanner";
import { useSendSignInCode } from "./useSendSignInCode";

/** A new code replaces the previous one, so the button waits for that email to arrive. */
const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({ email, onSent }: { email: string; onSent(): void }): ReactNode {
	const { t } = useTranslation();
	const { showToast } = useServices();
	const sendSignInCode = useSendSignInCode();
	const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
	const request = useMutation({
		mutationFn: () => sendSignInCode(email),
		onSuccess: () => {
			restartCountdown();
			showToast(t("auth.code.resent"));
			onSent();
		},
	});

	const isWaiting = remainingSeconds > 0;
	const time = `0:${String(remainingSeconds).padStart(2, "0")}`;
	return (
		<>
			<AuthErrorBanner error={request.error} onRetry={request.mutate} />
			<Button
				variant="link"
				label={isWaiting ? t("auth.code.resendIn", { time }) : t("auth.code.resend")}
				isDisabled={isWaiting}
				isLoading={request.isPending}
				onPress={request.mutate}
			/>
		</>
	);
}

/** Counts by the clock, because timers stop while the user is in the mail app. */
function useCountdown(durationSeconds: number): {
	remainingSeconds: number;
	restartCountdown(): void;
} {
	const [startTimeMs, setStartTimeMs] = useState(Date.now);
	const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
	useEffect(() => {
		const intervalId = setInterval(() => {
			const elapsedSeconds = Math.round((Date.now() - startTimeMs) / 1000);
			setRemainingSeconds(Math.max(durationSeconds - elapsedSeconds, 0));
		}, 1000);
		return () => clearInterval(intervalId);
	}, [startTimeMs, durationSeconds]);

	function restartCountdown(): void {
		setStartTimeMs(Date.now());
		setRemainingSeconds(durationSeconds);
	}

	return { remainingSeconds, restartCountdown };
}
