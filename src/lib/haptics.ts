import { noop } from "es-toolkit";
import {
	AndroidHaptics,
	ImpactFeedbackStyle,
	impactAsync,
	NotificationFeedbackType,
	notificationAsync,
	performAndroidHapticsAsync,
	selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";

const IOS_EFFECTS = {
	press: () => impactAsync(ImpactFeedbackStyle.Light),
	dragStart: () => impactAsync(ImpactFeedbackStyle.Medium),
	selection: () => selectionAsync(),
	success: () => notificationAsync(NotificationFeedbackType.Success),
	error: () => notificationAsync(NotificationFeedbackType.Error),
};

export type HapticEffect = keyof typeof IOS_EFFECTS;

// On Android the functions above drive the vibrator directly, whatever the touch feedback setting.
const ANDROID_EFFECTS: Record<HapticEffect, AndroidHaptics> = {
	press: AndroidHaptics.Virtual_Key,
	dragStart: AndroidHaptics.Long_Press,
	selection: AndroidHaptics.Clock_Tick,
	success: AndroidHaptics.Confirm,
	error: AndroidHaptics.Reject,
};

/** Does nothing when the device lacks `effect`, as Android 10 lacks "success" and "error". */
export function playHaptic(effect: HapticEffect): void {
	const playback =
		Platform.OS === "android"
			? performAndroidHapticsAsync(ANDROID_EFFECTS[effect])
			: IOS_EFFECTS[effect]();
	playback.catch(noop);
}
