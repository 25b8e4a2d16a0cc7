import { type AssistantAction, formatLinkTarget, type Language } from "@wijha/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui/Text";
import { isolateLtr } from "@/lib/bidi";
import { getTargetNoun } from "../summarizeAction";
import { BioDetails } from "./BioDetails";
import { Caption } from "./Caption";
import { DetailList } from "./DetailList";
import { MenuItemDetails } from "./MenuItemDetails";
import { PresetDetails } from "./PresetDetails";
import { ReorderDetails } from "./ReorderDetails";
import { TranslationDetails } from "./TranslationDetails";

interface ActionDetailsProps {
	action: AssistantAction;
	language: Language;
}

/** The part of a change that the card's heading does not show. */
export function ActionDetails({
	action: { type, payload },
	language,
}: ActionDetailsProps): ReactNode {
	const { t } = useTranslation();
	switch (type) {
		case "addLink":
			if (payload.target === null)
				return (
					<Caption text={t(`assistant.card.needsAddress.${getTargetNoun(payload.linkKind)}`)} />
				);
			return (
				<DetailList>
					<Text variant="figure">
						{isolateLtr(formatLinkTarget(payload.linkKind, payload.target))}
					</Text>
				</DetailList>
			);
		case "addSection":
			return null;
		case "addMenuItems":
			return <MenuItemDetails payload={payload} language={language} />;
		case "reorder":
			return <ReorderDetails payload={payload} language={language} />;
		case "writeBio":
		case "translateBio":
			return <BioDetails payload={payload} language={language} />;
		case "applyPreset":
			return <PresetDetails payload={payload} language={language} />;
		case "translateMissingText":
			return <TranslationDetails {...payload} />;
	}
}
