import { screen, userEvent } from "@testing-library/react-native";

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole("button", { name }));
}

/** A sheet renders after the screen, where the button that opened it can have the same name. */
export async function pressSheetButton(name: string): Promise<void> {
  const buttons = await screen.findAllByRole("button", { name });
  await userEvent.press(buttons.at(-1)!);
}

/** Replaces the field's text. */
export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
