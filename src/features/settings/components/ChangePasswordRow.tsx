import KeyRound from "lucide-react-native/icons/key-round";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { NewPasswordSheet } from "@/components/account/NewPasswordSheet";
import { Row } from "@/components/ui/Row";
import { ConfirmIdentitySheet, type IdentityConfirmation } from "./ConfirmIdentitySheet";

export function ChangePasswordRow({ email }: { email: string }): ReactNode {
	const { t } = useTranslation();
	const [isConfirmingIdentity, setIsConfirmingIdentity] = useState(false);
	const [confirmation, setConfirmation] = useState<IdentityConfirmation | null>(null);

	function handleConfirmed(newConfirmation: IdentityConfirmation): void {
		setIsConfirmingIdentity(false);
		setConfirmation(newConfirmation);
	}

	return (
		<>
			<Row
				icon={KeyRound}
				title={t("settings.changePassword")}
				onPress={() => setIsConfirmingIdentity(true)}
			/>
			{isConfirmingIdentity && (
				<ConfirmIdentitySheet
					email={email}
					submitButton={{ label: t("settings.confirmIdentity.continue"), variant: "primary" }}
					onConfirmed={handleConfirmed}
					onClose={() => setIsConfirmingIdentity(false)}
				/>
			)}
			{confirmation && <NewPasswordSheet {...confirmation} onClose={() => setConfirmation(null)} />}
		</>
	);
}
