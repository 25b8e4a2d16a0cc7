import { type DeepValue, useForm, useSelector } from "@tanstack/react-form";
import { type LinkBlock, type LinkKind, MAX_LENGTHS } from "@wijha/domain";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { LocalizedTextFields } from "@/components/page/LocalizedTextFields";
import type { TextFieldRef } from "@/components/ui/TextField";
import { playHaptic } from "@/lib/haptics";
import { usePageStore } from "@/stores/pageStore";
import { BlockSheet } from "../blocks/BlockSheet";
import { useBlockSaving } from "../blocks/useBlockSaving";
import { CountrySheet } from "../components/CountrySheet";
import { AddressField } from "./AddressField";
import { DisplayStylePicker } from "./DisplayStylePicker";
import { LinkKindPicker } from "./LinkKindPicker";
import {
	applyLinkForm,
	createLinkFormValues,
	findDefaultLabel,
	hasEnteredValues,
	hasInvalidValues,
	type LinkFormValues,
	type LinkSchedule,
	parseAddress,
} from "./linkForm";
import { ScheduleFields } from "./ScheduleFields";
import { ScheduleTimeSheet } from "./ScheduleTimeSheet";
import { WhatsAppMessageFields } from "./WhatsAppMessageFields";

interface LinkSheetProps {
	link: LinkBlock;
	isNew: boolean;
	onClose(): void;
}

export function LinkSheet({ link, isNew, onClose }: LinkSheetProps): ReactNode {
	const { t } = useTranslation();
	const { savedBlock, autosaveBlock, submitBlock } = useBlockSaving(link, isNew, onClose);
	const pageCountryCode = usePageStore(({ content }) => content.page.countryCode);
	const addressFieldRef = useRef<TextFieldRef>(null);
	const [picker, setPicker] = useState<"country" | keyof LinkSchedule | null>(null);

	const form = useForm({
		defaultValues: createLinkFormValues(link, isNew, pageCountryCode),
		onSubmit: ({ value }) => {
			if (value.address.input === "" || hasInvalidValues(value)) playHaptic("error");
			else submitBlock(applyLinkForm(savedBlock, link, value));
		},
	});
	const values = useSelector(form.store, (state) => state.values);
	const wasSubmitted = useSelector(form.store, ({ submissionAttempts }) => submissionAttempts > 0);
	const { address, schedule } = values;

	function changeField<Name extends keyof LinkFormValues>(
		name: Name,
		value: DeepValue<LinkFormValues, Name>,
	): void {
		form.setFieldValue(name, value);
		autosaveBlock(applyLinkForm(savedBlock, link, form.state.values));
	}

	function handleKindChange(kind: LinkKind): void {
		changeField("address", { ...address, kind, isKindChosen: true });
		addressFieldRef.current?.focus();
	}

	function handleSubmit(): void {
		if (!parseAddress(address).ok) addressFieldRef.current?.focus();
		void form.handleSubmit();
	}

	return (
		<>
			<BlockSheet
				block={savedBlock}
				isNew={isNew}
				hasUnsavedChanges={isNew ? hasEnteredValues(values) : hasInvalidValues(values)}
				onSubmit={handleSubmit}
				onClose={onClose}
			>
				<LinkKindPicker value={address.kind} onChange={handleKindChange} />
				<AddressField
					ref={addressFieldRef}
					address={address}
					onChange={(newAddress) => changeField("address", newAddress)}
					onPickCountry={() => setPicker("country")}
					wasSubmitted={wasSubmitted}
					autoFocus={link.target === null}
				/>
				<LocalizedTextFields
					label={t("editor.link.label")}
					value={values.label}
					onChange={(label) => changeField("label", label)}
					maxLength={MAX_LENGTHS.label}
					placeholder={findDefaultLabel(values)}
				/>
				<DisplayStylePicker
					linkKind={address.kind}
					value={values.displayStyle}
					onChange={(displayStyle) => changeField("displayStyle", displayStyle)}
				/>
				{address.kind === "whatsapp" && (
					<WhatsAppMessageFields
						value={values.whatsappMessage}
						onChange={(message) => changeField("whatsappMessage", message)}
					/>
				)}
				<ScheduleFields
					schedule={schedule}
					onChange={(newSchedule) => changeField("schedule", newSchedule)}
					onPickTime={setPicker}
				/>
			</BlockSheet>
			{picker === "country" && (
				<CountrySheet
					value={address.countryCode}
					onChange={(countryCode) => changeField("address", { ...address, countryCode })}
					onClose={() => setPicker(null)}
				/>
			)}
			{picker !== null && picker !== "country" && (
				<ScheduleTimeSheet
					schedule={schedule}
					bound={picker}
					onChange={(newSchedule) => changeField("schedule", newSchedule)}
					onClose={() => setPicker(null)}
				/>
			)}
		</>
	);
}
