import {
	formatPageAddress,
	MAX_HANDLE_LENGTH,
	MAX_HANDLES_PER_ACCOUNT,
	MIN_HANDLE_LENGTH,
} from "@wijha/domain";
import type { TFunction } from "i18next";
import AtSign from "lucide-react-native/icons/at-sign";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { TextField } from "@/components/ui/TextField";
import { isolateLtr } from "@/lib/bidi";
import { useServices } from "@/services/services";
import { useTheme } from "@/theme";
import type { HandleForm, HandleStatus } from "./useHandleForm";

const HANDLE_LIMITS = {
	minLength: MIN_HANDLE_LENGTH,
	maxLength: MAX_HANDLE_LENGTH,
	maxHandleCount: MAX_HANDLES_PER_ACCOUNT,
};

interface HandleFieldProps {
	form: HandleForm;
	autoFocus?: boolean;
}

/** The handle input, with its live availability and the link that it gives. The caller renders the submit button. */
export function HandleField({ form, autoFocus }: HandleFieldProps): ReactNode {
	const { t } = useTranslation();
	const { publicBaseUrl } = useServices();
	const { status } = form;
	const hint =
		"handle" in status
			? t(status.type === "available" ? "handle.available" : "handle.pageLink", {
					url: isolateLtr(formatPageAddress(publicBaseUrl, status.handle)),
				})
			: t("handle.rules", HANDLE_LIMITS);

	return (
		<TextField
			label={t("handle.label")}
			placeholder={t("handle.placeholder")}
			value={form.input}
			onChangeText={form.setInput}
			onSubmitEditing={form.submitHandle}
			direction="ltr"
			hint={hint}
			error={getErrorMessage(status, t)}
			leading={<Icon icon={AtSign} size={18} color="textSecondary" />}
			trailing={
				<View aria-live="polite">
					<AvailabilityIndicator status={status} />
				</View>
			}
			autoFocus={autoFocus}
			autoCapitalize="none"
			autoComplete="off"
			autoCorrect={false}
			keyboardType="ascii-capable"
			returnKeyType="done"
		/>
	);
}

function AvailabilityIndicator({ status }: { status: HandleStatus }): ReactNode {
	const { t } = useTranslation();
	const { colors } = useTheme();
	if (status.type === "checking")
		return <ActivityIndicator aria-label={t("handle.checking")} color={colors.textSecondary} />;
	if (status.type === "available")
		return (
			<View accessible role="img" aria-label={t("handle.badges.available")}>
				<Icon icon={CircleCheck} color="accent" />
			</View>
		);
	if (status.type === "refused" && (status.error === "taken" || status.error === "reserved"))
		return <Badge label={t(`handle.badges.${status.error}`)} tone="error" />;
	return null;
}

function getErrorMessage(status: HandleStatus, t: TFunction): string | undefined {
	if (status.type === "refused") return t(`handle.errors.${status.error}`, HANDLE_LIMITS);
	if (status.type === "failed") return t(`common.requestErrors.${status.reason}`);
	return status.type === "offline" ? t("common.needsConnection") : undefined;
}
