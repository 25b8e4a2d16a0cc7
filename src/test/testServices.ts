import { View } from "react-native";
import type { Services } from "@/services/services";
import { createTestBackendServices } from "./backendServices";
import { createTestBillingService } from "./billingService";

export function createTestServices(overrides: Partial<Services> = {}): Services {
	return {
		...createTestBackendServices(),
		publicBaseUrl: "https://wijha.example",
		billing: createTestBillingService(),
		crashReporter: { reportError: jest.fn() },
		showToast: jest.fn(),
		HtmlView: View,
		DateTimePicker: View,
		localImages: {
			saveImage: jest.fn().mockResolvedValue(undefined),
			getImageUri: (fileName) => `file:///documents/${fileName}`,
			deleteImage: jest.fn(),
		},
		readFileBase64: jest.fn().mockResolvedValue("AAAA"),
		readFileBytes: jest.fn().mockResolvedValue(new Uint8Array()),
		shareFile: jest.fn().mockResolvedValue(undefined),
		saveToPhotos: jest.fn().mockResolvedValue("saved"),
		setNativeAppearance: jest.fn(),
		openSystemSettings: jest.fn().mockResolvedValue(undefined),
		...overrides,
	};
}
