jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
	require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock(
	"react-native-gesture-handler/lib/module/handlers/gestures/installUIRuntimeBindings",
	() => ({ installUIRuntimeBindings: jest.fn() }),
);
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

// Skia draws in native code. Each of its components becomes a host element of the same name.
jest.mock(
	"@shopify/react-native-skia",
	() => new Proxy({}, { get: (_module, name) => `Skia${String(name)}` }),
);

// @gorhom/bottom-sheet logs these on every render: it passes dependencies to Reanimated, and Jest has no native views.
const BOTTOM_SHEET_WARNING_PATTERN =
	/Dependencies should only be used on the web|scrollable node handle/;
const logWarning = console.warn;
console.warn = (message, ...details) => {
	if (!BOTTOM_SHEET_WARNING_PATTERN.test(message)) logWarning(message, ...details);
};

// FlashList marks itself loaded one frame after its layout, which no test can wrap in `act`.
const logError = console.error;
console.error = (message, ...details) => {
	const isFlashListLoad =
		/not wrapped in act/.test(message) && details[0] === "ForwardRef(FlashList)";
	if (!isFlashListLoad) logError(message, ...details);
};
