import { registerRootComponent } from "expo";
import { LogBox, Platform } from "react-native";
import { loadCanvasKit } from "./browser/loadCanvasKit";
import { addPreviewStyles } from "./browser/previewStyles";

// @gorhom/bottom-sheet causes this harmless warning, whose notice would cover the sheet's buttons.
LogBox.ignoreLogs(["Dependencies should only be used on the web"]);

function registerApp(): void {
	registerRootComponent(require("./DevApp").DevApp);
}

if (Platform.OS === "web") {
	addPreviewStyles();
	// Skia's browser build reads CanvasKit when it is imported, so the app is imported after that has loaded.
	void loadCanvasKit().then(registerApp);
} else {
	// The app must be imported before the first render, or the splash screen hides before it is ready.
	registerApp();
}
