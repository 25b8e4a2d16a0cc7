import { hasLocalizedText, type LocalizedText, MAX_LENGTHS } from "@wijha/domain";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { LocalizedTextFields } from "@/components/page/LocalizedTextFields";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";

interface WhatsAppMessageFieldsProps {
	value: LocalizedText;
	onChange(message: LocalizedText): void;
}

/** Collapsed to one row until the link has a message or the user asks for one. */
export function WhatsAppMessageFields({ value, onChange }: WhatsAppMessageFieldsProps): ReactNode {
	const { t } = useTranslation();
	const [isExpanded, setIsExpanded] = useState(hasLocalizedText(value));
	if (!isExpanded) {
		return (
			<RowGroup>
				<Row
					icon={MessageSquareText}
					title={t("editor.link.prefilledMessage")}
					subtitle={t("editor.link.prefilledMessageHint")}
					trailing={<Icon icon={Plus} color="accent" />}
					onPress={() => setIsExpanded(true)}
				/>
			</RowGroup>
		);
	}
	return (
		<LocalizedTextFields
			label={t("editor.link.message")}
			value={value}
			onChange={onChange}
			maxLength={MAX_LENGTHS.whatsappMessage}
			placeholder={{
				en: t("editor.link.messageExample", { lng: "en" }),
				ar: t("editor.link.messageExample", { lng: "ar" }),
			}}
			multiline
			autoFocus={!hasLocalizedText(value)}
		/>
	);
}
