import type { Translation } from "@wijha/domain";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { Text } from "@/components/ui/Text";
import { Caption } from "./Caption";

export function TranslationRow({
	translation,
	style,
}: { translation: Translation } & Pick<ViewProps, "style">): ReactNode {
	return (
		<View accessible style={style}>
			<Caption text={translation.sourceText} />
			<Text variant="bodyMedium">{translation.targetText}</Text>
		</View>
	);
}
