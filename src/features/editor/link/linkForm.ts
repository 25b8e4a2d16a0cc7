import {
	type CountryCode,
	detectLinkKind,
	EMPTY_LOCALIZED_TEXT,
	formatLinkTarget,
	hasLocalizedText,
	isPhoneLinkKind,
	type LinkBlock,
	type LinkError,
	type LinkKind,
	type LocalizedText,
	MAX_LENGTHS,
	parseLinkTarget,
	type Result,
	resolveLinkLabel,
} from "@wijha/domain";
import { mapValues, pick } from "es-toolkit";
import { fitsMaxLength, mergeValidSlots } from "../textSlots";

export type LinkSchedule = Pick<LinkBlock, "startsAtMs" | "endsAtMs">;

/** Where a link leads, as typed. */
export interface LinkAddress {
	kind: LinkKind;
	/** False while `kind` follows the input, because the user has not picked one. */
	isKindChosen: boolean;
	input: string;
	/** The country of a phone number without a calling code. */
	countryCode: CountryCode;
}

export interface LinkFormValues
	extends Pick<LinkBlock, "label" | "displayStyle" | "whatsappMessage"> {
	address: LinkAddress;
	schedule: LinkSchedule;
}

export function createLinkFormValues(
	link: LinkBlock,
	isNew: boolean,
	countryCode: CountryCode,
): LinkFormValues {
	return {
		...pick(link, ["label", "displayStyle", "whatsappMessage"]),
		address: {
			kind: link.linkKind,
			isKindChosen: !isNew,
			input: link.target === null ? "" : formatLinkTarget(link.linkKind, link.target),
			countryCode,
		},
		schedule: pick(link, ["startsAtMs", "endsAtMs"]),
	};
}

export function parseAddress({ kind, input, countryCode }: LinkAddress): Result<string, LinkError> {
	return parseLinkTarget(kind, input, countryCode);
}

/** Returns `address` with `input` and its detected kind. A chosen kind changes only for a paste that it cannot use. */
export function changeAddressInput(address: LinkAddress, input: string): LinkAddress {
	const changedAddress = { ...address, input };
	const detectedKind = detectLinkKind(input);
	if (!detectedKind || (detectedKind === "phone" && isPhoneLinkKind(address.kind)))
		return changedAddress;

	const isPaste = Math.abs(input.length - address.input.length) !== 1;
	const shouldChangeKind = !address.isKindChosen || (isPaste && !parseAddress(changedAddress).ok);
	return shouldChangeKind ? { ...changedAddress, kind: detectedKind } : changedAddress;
}

/** Returns the text that visitors see while both label slots are empty. */
export function findDefaultLabel({ address, label }: LinkFormValues): LocalizedText | undefined {
	if (hasLocalizedText(label)) return undefined;
	const target = parseAddress(address);
	const link = { label, linkKind: address.kind, target: target.ok ? target.value : null };
	return mapValues(label, (_text, language) => resolveLinkLabel(link, language).text);
}

/** Whether closing the form of a new link would lose more than a tap. */
export function hasEnteredValues({
	address,
	label,
	whatsappMessage,
	schedule,
}: LinkFormValues): boolean {
	return (
		address.input !== "" ||
		hasLocalizedText(label) ||
		hasLocalizedText(whatsappMessage) ||
		(schedule.startsAtMs ?? schedule.endsAtMs) !== null
	);
}

export function isValidSchedule({ startsAtMs, endsAtMs }: LinkSchedule): boolean {
	return startsAtMs === null || endsAtMs === null || startsAtMs < endsAtMs;
}

/** Whether the form holds input that applyLinkForm leaves out. */
export function hasInvalidValues({
	address,
	label,
	whatsappMessage,
	schedule,
}: LinkFormValues): boolean {
	return (
		(address.input !== "" && !parseAddress(address).ok) ||
		!fitsMaxLength(label, MAX_LENGTHS.label) ||
		(address.kind === "whatsapp" && !fitsMaxLength(whatsappMessage, MAX_LENGTHS.whatsappMessage)) ||
		!isValidSchedule(schedule)
	);
}

/**
 * Returns savedLink with the valid parts of `values`. An invalid address or schedule falls back to
 * that of initialLink, because its last valid state ("example.co") was only a step in typing.
 */
export function applyLinkForm(
	savedLink: LinkBlock,
	initialLink: LinkBlock,
	values: LinkFormValues,
): LinkBlock {
	const parsedTarget = parseAddress(values.address);
	const { linkKind, target } = parsedTarget.ok
		? { linkKind: values.address.kind, target: parsedTarget.value }
		: initialLink;
	const { startsAtMs, endsAtMs } = isValidSchedule(values.schedule) ? values.schedule : initialLink;
	return {
		...savedLink,
		linkKind,
		target,
		label: mergeValidSlots(savedLink.label, values.label, MAX_LENGTHS.label),
		displayStyle: values.displayStyle,
		whatsappMessage:
			linkKind === "whatsapp"
				? mergeValidSlots(
						savedLink.whatsappMessage,
						values.whatsappMessage,
						MAX_LENGTHS.whatsappMessage,
					)
				: EMPTY_LOCALIZED_TEXT,
		startsAtMs,
		endsAtMs,
	};
}
