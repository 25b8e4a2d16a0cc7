import type { ActionPayload, AssistantAction, Language } from "@wijha/domain";

export interface DetailsProps<Type extends AssistantAction["type"]> {
	payload: ActionPayload<Type>;
	/** The app's language, whose slot is shown first. */
	language: Language;
}
