import {
	ImpactFeedbackStyle,
	impactAsync,
	NotificationFeedbackType,
	notificationAsync,
	selectionAsync,
} from "expo-haptics";

const HAPTIC_EFFECTS = {
	press: () => impactAsync(ImpactFeedbackStyle.Light),
	dragStart: () => impactAsync(ImpactFeedbackStyle.Medium),
	selection: () => selectionAsync(),
	success: () => notificationAsync(NotificationFeedbackType.Success),
	error: () => notificationAsync(NotificationFeedbackType.Error),
};

export type HapticEffect = keyof typeof HAPTIC_EFFECTS;

export function playHaptic(effect: HapticEffect): void {
	void HAPTIC_EFFECTS[effect]();
}
