import Toast from "react-native-simple-toast";

export function showNativeToast(message: string): void {
	Toast.show(message, Toast.LONG);
}
