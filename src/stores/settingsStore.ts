import { type Language, languageSchema } from "@wijha/domain";
import { union } from "es-toolkit";
import * as z from "zod";
import { create } from "zustand";
import { createId } from "@/lib/createId";
import { getDeviceLanguage } from "@/lib/deviceLocale";
import type { Appearance } from "@/services/device/deviceServices";

export const settingsSchema = z.object({
	appearance: z.enum(["system", "light", "dark"]),
	appLanguage: languageSchema,
	/** The language slot that the editors and the preview show. */
	editingLanguage: languageSchema,
	/** Null until its first use. */
	installationId: z.string().nullable(),
	/** The one-time notices and consents that the user has accepted on this device. */
	acknowledgedNoticeIds: z.array(z.string()),
});

export const useSettingsStore = create<z.infer<typeof settingsSchema>>(() => ({
	appearance: "system",
	appLanguage: getDeviceLanguage(),
	editingLanguage: getDeviceLanguage(),
	installationId: null,
	acknowledgedNoticeIds: [],
}));

export function setAppearance(appearance: Appearance): void {
	useSettingsStore.setState({ appearance });
}

export function setAppLanguage(language: Language): void {
	useSettingsStore.setState({ appLanguage: language, editingLanguage: language });
}

export function setEditingLanguage(editingLanguage: Language): void {
	useSettingsStore.setState({ editingLanguage });
}

/** Returns a random UUID that stays the same until the app is uninstalled. */
export function getInstallationId(): string {
	const storedId = useSettingsStore.getState().installationId;
	if (storedId !== null) return storedId;
	const installationId = createId();
	useSettingsStore.setState({ installationId });
	return installationId;
}

export function useIsNoticeAcknowledged(noticeId: string): boolean {
	return useSettingsStore(({ acknowledgedNoticeIds }) => acknowledgedNoticeIds.includes(noticeId));
}

export function acknowledgeNotice(noticeId: string): void {
	useSettingsStore.setState(({ acknowledgedNoticeIds }) => ({
		acknowledgedNoticeIds: union(acknowledgedNoticeIds, [noticeId]),
	}));
}
