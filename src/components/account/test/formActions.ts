import { fireEvent, screen } from "@testing-library/react-native";

export function pressButton(name: string | RegExp): Promise<void> {
	return fireEvent.press(screen.getByRole("button", { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
	await fireEvent.changeText(await screen.findByLabelText(label), text);
}
