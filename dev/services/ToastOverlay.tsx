import { debounce } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";
import { Text } from "@/components/ui/Text";

const TOAST_DURATION_MS = 3500;

const useToastStore = create<{ message: string | null }>(() => ({ message: null }));
const scheduleDismissal = debounce(
	() => useToastStore.setState({ message: null }),
	TOAST_DURATION_MS,
);

export function showOverlayToast(message: string): void {
	useToastStore.setState({ message });
	scheduleDismissal();
}

/** Stands in for react-native-simple-toast, which neither Expo Go nor the browser has. */
export function ToastOverlay(): ReactNode {
	const { message } = useToastStore();
	return (
		message !== null && (
			<View style={styles.container}>
				<View style={styles.toast}>
					<Text role="status" align="center" style={styles.message}>
						{message}
					</Text>
				</View>
			</View>
		)
	);
}

const styles = StyleSheet.create({
	container: {
		position: "absolute",
		bottom: 110,
		width: "100%",
		alignItems: "center",
		pointerEvents: "none",
	},
	toast: {
		maxWidth: "86%",
		paddingHorizontal: 18,
		paddingVertical: 11,
		borderRadius: 22,
		backgroundColor: "#383C3B",
	},
	message: { color: "#FFFFFF" },
});
