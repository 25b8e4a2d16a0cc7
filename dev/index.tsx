import { registerRootComponent } from "expo";
import { lazy, type ReactNode, Suspense } from "react";
import { Platform } from "react-native";
import { loadCanvasKit } from "./browser/loadCanvasKit";
import { addPreviewStyles } from "./browser/previewStyles";

// Skia's browser build reads CanvasKit when it is imported, so the app is imported after that has loaded.
const DevApp = lazy(async () => {
	if (Platform.OS === "web") {
		addPreviewStyles();
		await loadCanvasKit();
	}
	const module = await import("./DevApp");
	return { default: module.DevApp };
});

function DevRoot(): ReactNode {
	return (
		<Suspense>
			<DevApp />
		</Suspense>
	);
}

registerRootComponent(DevRoot);
