import {
	buildLinkUrl,
	formatDisplayUrl,
	formatLinkTarget,
	isPhoneLinkKind,
	isSocialLinkKind,
	LINK_KIND_NAMES,
	type LinkKind,
} from "@wijha/domain";
import { getStringAsync } from "expo-clipboard";
import type { TFunction } from "i18next";
import { getCountryCallingCode } from "libphonenumber-js";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactNode, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInputProps } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { TextField, type TextFieldRef } from "@/components/ui/TextField";
import { Touchable } from "@/components/ui/Touchable";
import { isolateLtr, isolateText } from "@/lib/bidi";
import { useSettingsStore } from "@/stores/settingsStore";
import { SIZES } from "@/theme";
import { changeAddressInput, type LinkAddress, parseAddress } from "./linkForm";

const MAX_HINT_URL_LENGTH = 80;

const INPUT_PROPS = {
	url: { inputMode: "url", autoComplete: "url", placeholder: "example.com" },
	whatsapp: { inputMode: "tel", autoComplete: "tel" },
	phone: { inputMode: "tel", autoComplete: "tel" },
	email: { inputMode: "email", autoComplete: "email", placeholder: "name@example.com" },
	maps: { inputMode: "text", autoComplete: "street-address", placeholder: "maps.app.goo.gl/…" },
	// The email keyboard has Latin letters, "@" and "." on its first page.
	username: { inputMode: "email", autoComplete: "off", placeholder: "@name" },
} satisfies Record<string, TextInputProps>;

interface AddressFieldProps {
	address: LinkAddress;
	onChange(address: LinkAddress): void;
	onPickCountry(): void;
	wasSubmitted: boolean;
	autoFocus: boolean;
	ref: Ref<TextFieldRef>;
}

/** The URL, number or username of a link. It says where a valid input leads, and shows an error only once typing has ended. */
export function AddressField({
	address,
	onChange,
	onPickCountry,
	wasSubmitted,
	autoFocus,
	ref,
}: AddressFieldProps): ReactNode {
	const { t } = useTranslation();
	const appLanguage = useSettingsStore((settings) => settings.appLanguage);
	const [inputAtBlur, setInputAtBlur] = useState("");
	const { kind, input, countryCode } = address;
	const inputType = getInputType(kind);
	const target = parseAddress(address);
	const showsError = wasSubmitted || (input !== "" && input === inputAtBlur);
	const callingCode = `${countryCode} +${getCountryCallingCode(countryCode)}`;

	function handleChangeText(text: string): void {
		onChange(changeAddressInput(address, text));
	}

	return (
		<TextField
			{...INPUT_PROPS[inputType]}
			ref={ref}
			label={t(`editor.link.targetLabels.${inputType}`)}
			value={input}
			onChangeText={handleChangeText}
			onBlur={() => setInputAtBlur(input)}
			direction="ltr"
			autoFocus={autoFocus}
			autoCapitalize="none"
			autoCorrect={false}
			returnKeyType="done"
			hint={target.ok ? describeTarget(t, kind, target.value) : undefined}
			error={
				!target.ok && showsError
					? t(`editor.link.errors.${target.error}`, { kind: LINK_KIND_NAMES[kind][appLanguage] })
					: undefined
			}
			leading={
				isPhoneLinkKind(kind) &&
				!/[+/]/.test(input) && (
					<Touchable
						aria-label={t("editor.link.callingCode", { code: callingCode })}
						onPress={onPickCountry}
						style={styles.countryButton}
					>
						<Badge label={callingCode} />
					</Touchable>
				)
			}
			trailing={
				input === "" ? (
					<Button
						variant="link"
						size="small"
						label={t("editor.link.paste")}
						onPress={() => void readClipboardText().then(handleChangeText)}
					/>
				) : (
					target.ok && <Icon icon={CircleCheck} color="accent" />
				)
			}
		/>
	);
}

function getInputType(kind: LinkKind): keyof typeof INPUT_PROPS {
	if (isSocialLinkKind(kind)) return "username";
	return kind === "website" || kind === "custom" ? "url" : kind;
}

function describeTarget(t: TFunction, kind: LinkKind, target: string): string {
	const targetText = formatLinkTarget(kind, target);
	const displayUrl = formatDisplayUrl(buildLinkUrl(kind, target));
	if (kind === "phone") return t("editor.link.calls", { destination: isolateLtr(targetText) });
	if (kind === "email") return t("editor.link.emails", { destination: isolateLtr(targetText) });
	if (kind === "maps" && targetText !== displayUrl)
		return t("editor.link.searchesMap", { destination: isolateText(targetText) });
	const shortUrl =
		displayUrl.length > MAX_HINT_URL_LENGTH
			? `${displayUrl.slice(0, MAX_HINT_URL_LENGTH)}…`
			: displayUrl;
	return t("editor.link.opens", { destination: isolateLtr(shortUrl) });
}

/** Resolves to an empty string when the user refuses the system's paste prompt. */
function readClipboardText(): Promise<string> {
	return getStringAsync().catch(() => "");
}

const styles = StyleSheet.create({
	countryButton: { minHeight: SIZES.touchTarget, justifyContent: "center", marginStart: -4 },
});
