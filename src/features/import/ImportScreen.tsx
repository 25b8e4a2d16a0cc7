import { type NavigationAction, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { SyncStatusBadge } from "@/components/page/SyncStatusBadge";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { DiscardChangesSheet } from "@/components/ui/sheets/DiscardChangesSheet";
import type { StackScreenProps } from "@/lib/routes";
import { ImportDone } from "./components/ImportDone";
import { ImportInput } from "./components/ImportInput";
import { ImportReview } from "./components/ImportReview";
import { useImportFlow } from "./hooks/useImportFlow";

export function ImportScreen({ route, navigation }: StackScreenProps<"Import">): ReactNode {
	const { kind } = route.params;
	const step = useImportFlow(kind);
	const [preventedAction, setPreventedAction] = useState<NavigationAction>();

	const hasTypedText = step.name === "input" && step.text.trim() !== "";
	usePreventRemove(step.name === "review" || hasTypedText, ({ data }) => {
		if (step.name === "review") step.returnToInput();
		else setPreventedAction(data.action);
	});

	return (
		<Screen>
			<ScreenHeader dismissButton={step.name === "review" ? "back" : "close"}>
				{step.name === "done" && <SyncStatusBadge />}
			</ScreenHeader>
			{step.name === "input" && <ImportInput kind={kind} step={step} />}
			{step.name === "review" && <ImportReview kind={kind} step={step} />}
			{step.name === "done" && <ImportDone kind={kind} step={step} />}
			{preventedAction && (
				<DiscardChangesSheet
					onDiscard={() => navigation.dispatch(preventedAction)}
					onClose={() => setPreventedAction(undefined)}
				/>
			)}
		</Screen>
	);
}
