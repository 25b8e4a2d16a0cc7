import CircleCheck from "lucide-react-native/icons/circle-check";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/sheets/Sheet";

const TOPICS = [
	{ name: "sent", icon: CloudUpload },
	{ name: "masked", icon: EyeOff },
	{ name: "control", icon: CircleCheck },
] as const;

interface ConsentSheetProps {
	onAccept(): void;
	onClose(): void;
}

export function ConsentSheet({ onAccept, onClose }: ConsentSheetProps): ReactNode {
	const { t } = useTranslation();
	return (
		<Sheet title={t("assistant.consent.title")} onClose={onClose}>
			<RowGroup>
				{TOPICS.map(({ name, icon }) => (
					<Row
						key={name}
						icon={icon}
						title={t(`assistant.consent.${name}.title`)}
						subtitle={t(`assistant.consent.${name}.message`)}
					/>
				))}
			</RowGroup>
			<Button label={t("assistant.consent.accept")} onPress={onAccept} />
			<Button variant="secondary" label={t("assistant.consent.decline")} onPress={onClose} />
		</Sheet>
	);
}
