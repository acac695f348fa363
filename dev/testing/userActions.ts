import { screen, userEvent } from "@testing-library/react-native";

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole("button", { name }));
}

export async function pressRadio(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole("radio", { name }));
}

export async function pressCheckbox(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole("checkbox", { name }));
}

/** Opens the picker behind the button `pickerName` and chooses one option. */
export async function selectOption(pickerName: string | RegExp, optionName: string | RegExp): Promise<void> {
  await pressButton(pickerName);
  await pressRadio(optionName);
}

/** Replaces the field's text. */
export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Enters `time`, such as "4:30 PM", in the picker of a `TimeField`. */
export async function fillTimeField(label: string, time: string): Promise<void> {
  const [hours = "", minutes = "", period = ""] = time.split(/[: ]/);
  await pressButton(new RegExp(`^${label}:`));
  await fillField("Hour", hours);
  await fillField("Minute", minutes);
  await pressRadio(period);
  await pressButton("Done");
}
