import { act, screen } from "@testing-library/react-native";
import { useState } from "react";
import { BackHandler, Platform } from "react-native";
import { renderScreen } from "@/test/renderScreen";
import { fillField, pressButton } from "@/test/userActions";
import { TextField } from "../TextField";
import { FormSheet } from "./FormSheet";

function NameSheet() {
	const [isOpen, setIsOpen] = useState(true);
	const [name, setName] = useState("");
	return (
		isOpen && (
			<FormSheet
				title="Rename"
				hasUnsavedChanges={name !== ""}
				onClose={() => setIsOpen(false)}
				footer={null}
			>
				<TextField label="Name" value={name} onChangeText={setName} maxLength={6} />
			</FormSheet>
		)
	);
}

describe("FormSheet", () => {
	it("closes at once without unsaved changes", async () => {
		await renderScreen(NameSheet);
		await pressButton("Close");
		expect(screen.queryByText("Rename")).toBeNull();
	});

	it("asks before discarding unsaved changes", async () => {
		await renderScreen(NameSheet);
		await fillField("Name", "Dallah");
		await pressButton("Close");
		expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
	});

	it("keeps the typed text after Keep editing", async () => {
		await renderScreen(NameSheet);
		await fillField("Name", "Dallah");
		await pressButton("Close");
		await pressButton("Keep editing");
		expect(screen.getByLabelText("Name")).toHaveDisplayValue("Dallah");
	});

	it("keeps the typed text while another screen covers it", async () => {
		const { navigationRef } = await renderScreen(NameSheet);
		await fillField("Name", "Dallah");
		await act(() => navigationRef.navigate("Plans"));
		await act(() => navigationRef.goBack());
		expect(screen.getByLabelText("Name")).toHaveDisplayValue("Dallah");
	});

	if (Platform.OS === "android") {
		it("closes on the hardware back button", async () => {
			const addEventListener = jest.spyOn(BackHandler, "addEventListener");
			await renderScreen(NameSheet);
			const [, handleBackPress] = addEventListener.mock.lastCall;
			await act(() => handleBackPress());
			expect(screen.queryByText("Rename")).toBeNull();
		});
	}

	it("names the limit when a field's text exceeds maxLength", async () => {
		await renderScreen(NameSheet);
		await fillField("Name", "Dallah Coffee");
		expect(screen.getByRole("alert")).toHaveTextContent("Use 6 characters or fewer.");
	});
});
