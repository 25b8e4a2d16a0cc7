import { useMutation } from "@tanstack/react-query";
import { HANDLE_HOLD_DAYS } from "@wijha/domain";
import { compact } from "es-toolkit";
import CreditCard from "lucide-react-native/icons/credit-card";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { ConfirmSheet } from "@/components/ui/sheets/ConfirmSheet";
import { isolateLtr } from "@/lib/bidi";
import { getRequestErrorReason } from "@/services/requestErrors";
import { useServices } from "@/services/services";
import { usePageStore } from "@/stores/pageStore";
import { removeDeletedAccount } from "@/stores/session";
import { useSignOut } from "../hooks/useSignOut";
import { ConfirmIdentitySheet } from "./ConfirmIdentitySheet";

/** The server continues after this timeout, and the request can be repeated. */
const DELETION_TIMEOUT_MS = 120_000;

interface DeleteAccountSheetProps {
	uid: string;
	email: string;
	/** Whether the server has started the deletion, which then cannot be cancelled. */
	hasStarted: boolean;
	onClose(): void;
}

export function DeleteAccountSheet({
	uid,
	email,
	hasStarted,
	onClose,
}: DeleteAccountSheetProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const signOut = useSignOut();
	const handle = usePageStore((page) => page.publication.handle);
	const deletion = useMutation({
		mutationFn: () =>
			services.callFunction("deleteAccount", null, { timeoutMs: DELETION_TIMEOUT_MS }),
		onSuccess: async (result) => {
			if (!result.ok) return;
			await removeDeletedAccount(services, uid);
			services.showToast(t("settings.deleteAccount.deleted"));
		},
	});

	const needsRecentSignIn = deletion.data?.ok === false;
	if (needsRecentSignIn) {
		return (
			<ConfirmIdentitySheet
				email={email}
				submitButton={{ label: t("settings.deleteAccount.confirm"), variant: "destructive" }}
				onConfirmed={() => deletion.mutate()}
				onClose={onClose}
			/>
		);
	}

	const errorBanner = deletion.isError && (
		<Banner
			tone="error"
			message={t(`common.requestErrors.${getRequestErrorReason(deletion.error)}`)}
		/>
	);
	if (hasStarted && !deletion.isPending) {
		return (
			<ConfirmSheet
				title={t("settings.deleteAccount.interruptedTitle")}
				message={t("settings.deleteAccount.interruptedMessage")}
				confirmLabel={t("settings.deleteAccount.finish")}
				cancelLabel={t("settings.signOut.title")}
				onConfirm={deletion.mutate}
				onClose={signOut}
			>
				{errorBanner}
			</ConfirmSheet>
		);
	}

	const handleNotice =
		handle &&
		t("settings.deleteAccount.handleNotice", {
			handle: isolateLtr(handle),
			dayCount: HANDLE_HOLD_DAYS,
		});
	return (
		<ConfirmSheet
			title={t(`settings.deleteAccount.${deletion.isPending ? "deletingTitle" : "confirmTitle"}`)}
			message={compact([t("settings.deleteAccount.confirmMessage"), handleNotice]).join("\n\n")}
			confirmLabel={t(`settings.deleteAccount.${deletion.isPending ? "deleting" : "confirm"}`)}
			isLoading={deletion.isPending}
			onConfirm={deletion.mutate}
			onClose={onClose}
		>
			<Banner
				tone="warning"
				icon={CreditCard}
				message={t("settings.deleteAccount.billingWarning")}
			/>
			{errorBanner}
		</ConfirmSheet>
	);
}
