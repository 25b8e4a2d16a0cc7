import LogOut from "lucide-react-native/icons/log-out";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/ui/Row";
import { ConfirmSheet } from "@/components/ui/sheets/ConfirmSheet";
import { usePageStore } from "@/stores/pageStore";
import { useSignOut } from "../hooks/useSignOut";

/** Signs out at once, or after a warning when edits have not reached the server. */
export function SignOutRow(): ReactNode {
	const { t } = useTranslation();
	const signOut = useSignOut();
	const hasPendingEdits = usePageStore((page) => page.hasPendingEdits);
	const [isWarningOpen, setIsWarningOpen] = useState(false);
	return (
		<>
			<Row
				icon={LogOut}
				title={t("settings.signOut.title")}
				trailing={false}
				onPress={hasPendingEdits ? () => setIsWarningOpen(true) : signOut}
			/>
			{isWarningOpen && (
				<ConfirmSheet
					title={t("settings.signOut.pendingTitle")}
					message={t("settings.signOut.pendingMessage")}
					confirmLabel={t("settings.signOut.confirm")}
					cancelLabel={t("settings.signOut.cancel")}
					onConfirm={signOut}
					onClose={() => setIsWarningOpen(false)}
				/>
			)}
		</>
	);
}
