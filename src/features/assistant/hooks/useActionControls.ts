import {
	type ActionEdits,
	type ActionStatus,
	type AssistantAction,
	getActionEdits,
} from "@wijha/domain";
import { useEffect, useState } from "react";
import { useFocusedPageContent } from "@/components/page/useFocusedPageContent";
import { useSubmitEdits } from "@/components/page/useSubmitEdits";
import { STATE_TIMING } from "@/theme";

export interface ActionOptions {
	action: AssistantAction;
	actionId: string;
	status: ActionStatus | undefined;
	onSetStatus(status: ActionStatus | null): void;
}

type ActionState = ActionStatus | "pending" | "stale";

interface ActionControls {
	state: ActionState;
	canUndo: boolean;
	/** True just after a change, when the second tap of a double tap could hit the button that replaced the first. */
	isLocked: boolean;
	applyAction(): void;
	dismissAction(): void;
	undoAction(): void;
}

export function useActionControls({
	action,
	actionId,
	status,
	onSetStatus,
}: ActionOptions): ActionControls {
	const { submitEdits } = useSubmitEdits();
	const content = useFocusedPageContent();
	const [isLocked, setIsLocked] = useState(false);

	useEffect(() => {
		if (!isLocked) return;
		const timer = setTimeout(() => setIsLocked(false), STATE_TIMING.duration);
		return () => clearTimeout(timer);
	}, [isLocked]);

	const edits = getActionEdits(content, action, actionId);
	const state = status ?? inferState(edits);

	function setStatus(newStatus: ActionStatus | null): void {
		setIsLocked(true);
		onSetStatus(newStatus);
	}

	return {
		state,
		canUndo: state === "dismissed" || (state === "applied" && edits.undoEdits.length > 0),
		isLocked,
		applyAction() {
			if (submitEdits(edits.applyEdits)) setStatus("applied");
		},
		dismissAction: () => setStatus("dismissed"),
		undoAction() {
			if (state === "dismissed" || submitEdits(edits.undoEdits)) setStatus(null);
		},
	};
}

/** A status that was set offline is lost on restart, while its page edits are not, so the page decides. */
function inferState({ applyEdits, undoEdits }: ActionEdits): ActionState {
	if (applyEdits.length > 0) return "pending";
	return undoEdits.length > 0 ? "applied" : "stale";
}
