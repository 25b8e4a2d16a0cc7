import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/ui/Row";
import { useAccountStore } from "@/stores/accountStore";
import { DeleteAccountSheet } from "./DeleteAccountSheet";

/** Its sheet opens by itself for an account whose deletion was interrupted. */
export function DeleteAccountRow({ uid, email }: { uid: string; email: string }): ReactNode {
	const { t } = useTranslation();
	const isDeleting = useAccountStore(({ user }) => user?.isDeleting === true);
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	return (
		<>
			<Row
				icon={Trash}
				title={t("settings.deleteAccount.title")}
				isDestructive
				trailing={false}
				onPress={() => setIsSheetOpen(true)}
			/>
			{(isSheetOpen || isDeleting) && (
				<DeleteAccountSheet
					uid={uid}
					email={email}
					hasStarted={isDeleting}
					onClose={() => setIsSheetOpen(false)}
				/>
			)}
		</>
	);
}
