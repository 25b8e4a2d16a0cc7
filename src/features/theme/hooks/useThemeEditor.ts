import {
	type ButtonStyle,
	createPageFieldsEdit,
	getPresetFields,
	hasCustomThemeFields,
	type PageContent,
	type PageTheme,
	PLAN_LIMITS,
	resolvePageTheme,
	type ThemeFields,
	type ThemePresetId,
} from "@wijha/domain";
import { useState } from "react";
import { usePublicContent } from "@/components/page/usePublicContent";
import { useSubmitEdits } from "@/components/page/useSubmitEdits";
import { usePlan } from "@/stores/accountStore";
import { type CustomFields, type CustomValues, getCustomFields } from "../customTheme";

export interface ThemeEditor {
	/** The public content, with trialFields applied. */
	content: PageContent;
	theme: PageTheme;
	canCustomize: boolean;
	/** Colours and fonts selected on a plan without them. They are previewed and not saved. */
	trialFields: CustomFields | undefined;
	/** Whether selecting a preset has just replaced saved custom values. */
	canUndoPreset: boolean;
	selectPreset(themeId: ThemePresetId): void;
	undoPreset(): void;
	selectButtonStyle(buttonStyle: ButtonStyle): void;
	selectCustomValues(values: CustomValues): void;
	saveTrial(): void;
	discardTrial(): void;
}

export function useThemeEditor(): ThemeEditor {
	const { submitEdits } = useSubmitEdits();
	const canCustomize = PLAN_LIMITS[usePlan()].customTheme;
	const savedContent = usePublicContent();
	const [trialFields, setTrialFields] = useState<CustomFields>();
	const [replacedFields, setReplacedFields] = useState<ThemeFields>();
	const page = { ...savedContent.page, ...trialFields };
	const theme = resolvePageTheme(page);

	function saveFields(fields: Partial<ThemeFields>): void {
		submitEdits([createPageFieldsEdit(fields)]);
	}

	function selectPreset(themeId: ThemePresetId): void {
		if (hasCustomThemeFields(savedContent.page)) {
			setReplacedFields({
				themeId: page.themeId,
				buttonStyle: page.buttonStyle,
				...getCustomFields(theme, page.themeId),
			});
		}
		setTrialFields(undefined);
		saveFields(getPresetFields(themeId));
	}

	function undoPreset(): void {
		if (replacedFields) saveFields(replacedFields);
		setReplacedFields(undefined);
	}

	function selectCustomValues(values: CustomValues): void {
		const fields = getCustomFields({ ...theme, ...values }, page.themeId);
		if (canCustomize) saveFields(fields);
		setTrialFields(!canCustomize && hasCustomThemeFields(fields) ? fields : undefined);
		setReplacedFields(undefined);
	}

	function saveTrial(): void {
		if (trialFields) saveFields(trialFields);
		setTrialFields(undefined);
	}

	return {
		content: { ...savedContent, page },
		theme,
		canCustomize,
		trialFields,
		canUndoPreset: replacedFields !== undefined,
		selectPreset,
		undoPreset,
		selectButtonStyle: (buttonStyle) => saveFields({ buttonStyle }),
		selectCustomValues,
		saveTrial,
		discardTrial: () => setTrialFields(undefined),
	};
}
