import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { AccessibilityInfo, BackHandler, Keyboard, Platform, TextInput } from "react-native";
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
				<TextField label="Name" value={name} onChangeText={setName} maxLength={6} autoFocus />
			</FormSheet>
		)
	);
}

function NoteField() {
	const [note, setNote] = useState("");
	return <TextField label="Note" value={note} onChangeText={setNote} />;
}

function SuccessiveSheets() {
	const [sheetIndex, setSheetIndex] = useState(0);
	return (
		<FormSheet
			key={sheetIndex}
			title="Notes"
			onClose={() => setSheetIndex(sheetIndex + 1)}
			footer={null}
		>
			<NoteField />
		</FormSheet>
	);
}

/** Jest has no layout, so the sheet never reaches its snap point by itself. */
function finishOpening() {
	return fireEvent(screen.getByText("Rename"), "change", 0);
}

beforeEach(() => jest.clearAllMocks());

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

	it("does not inherit the state of the sheet that it replaces", async () => {
		await renderScreen(SuccessiveSheets);
		await fillField("Note", "First sheet");
		await pressButton("Close");
		expect(screen.getByLabelText("Note")).toHaveDisplayValue("");
	});

	it("dismisses the keyboard of the screen behind it", async () => {
		const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
		await renderScreen(NameSheet);
		expect(dismissKeyboard).toHaveBeenCalled();
	});

	it("withholds autoFocus while it opens", async () => {
		await renderScreen(NameSheet);
		expect(screen.getByLabelText("Name")).toHaveProp("autoFocus", false);
	});

	it("focuses the autoFocus field once it has opened", async () => {
		await renderScreen(NameSheet);
		await finishOpening();
		expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
	});

	it("keeps the focus that the user set while it opened", async () => {
		await renderScreen(NameSheet);
		await fireEvent(screen.getByText("Rename"), "focus");
		await finishOpening();
		expect(TextInput.prototype.focus).not.toHaveBeenCalled();
	});

	if (Platform.OS === "ios") {
		it("announces a field's error to VoiceOver", async () => {
			await renderScreen(NameSheet);
			await fillField("Name", "Dallah Coffee");
			expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
				"Use 6 characters or fewer.",
				{ queue: true },
			);
		});
	}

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
