import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import Eye from "lucide-react-native/icons/eye";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { EmptyState, IconIllustration } from "@/components/ui/EmptyState";
import { ScrollBody } from "@/components/ui/ScrollBody";
import type { DoneStep } from "../hooks/useImportFlow";
import { useOverPlanMessage } from "../hooks/useOverPlanMessage";
import type { ImportKind } from "../importPreview";

export function ImportDone({ kind, step }: { kind: ImportKind; step: DoneStep }): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { addedCount, updatedCount } = step.preview;
	const message = useOverPlanMessage(kind, step.preview) ?? t("import.done.message");
	return (
		<ScrollBody footer={<Button label={t("common.done")} onPress={() => navigation.goBack()} />}>
			<EmptyState
				illustration={<IconIllustration icon={Check} />}
				title={t(`import.${kind}.imported`, { count: addedCount + updatedCount })}
				message={message}
			>
				<Button
					variant="secondary"
					icon={Eye}
					label={t("import.done.preview")}
					onPress={() => navigation.navigate("Preview")}
				/>
				<Button variant="link" icon={Undo2} label={t("common.undo")} onPress={step.undoImport} />
			</EmptyState>
		</ScrollBody>
	);
}
