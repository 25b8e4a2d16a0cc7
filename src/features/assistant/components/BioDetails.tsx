import { getOtherLanguage } from "@wijha/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DetailList } from "./DetailList";
import type { DetailsProps } from "./detailsProps";
import { Paragraph } from "./Paragraph";

export function BioDetails({
	payload: { previousBio, bio },
	language,
}: DetailsProps<"writeBio">): ReactNode {
	const { t } = useTranslation();
	const changedSlots = [language, getOtherLanguage(language)].filter(
		(slot) => bio[slot] !== previousBio[slot],
	);
	return (
		<DetailList>
			{changedSlots.map((slot) => (
				<View key={slot}>
					{previousBio[slot] !== "" && (
						<Paragraph
							variant="caption"
							color="textSecondary"
							aria-label={t("assistant.card.replacesText", { text: previousBio[slot] })}
							style={{ textDecorationLine: "line-through" }}
						>
							{previousBio[slot]}
						</Paragraph>
					)}
					<Paragraph>{bio[slot]}</Paragraph>
				</View>
			))}
		</DetailList>
	);
}
