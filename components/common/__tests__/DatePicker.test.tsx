import { screen } from "@testing-library/react-native";
import { changeLanguage } from "i18next";
import type { ComponentProps } from "react";
import { Dimensions } from "react-native";

import { DatePicker } from "@/components/common";
import { renderScreen } from "@/dev/testing/renderScreen";
import { setSystemTime } from "@/dev/testing/systemTime";
import { pressButton, pressRadio } from "@/dev/testing/userActions";

async function renderDatePicker(props: Partial<ComponentProps<typeof DatePicker>> = {}) {
  const onSelect = jest.fn();
  await renderScreen(<DatePicker label="Date" onSelect={onSelect} onClose={jest.fn()} {...props} />);
  return { onSelect };
}

beforeEach(async () => {
  setSystemTime("2026-10-08T12:00");
  await changeLanguage("en");
});

afterEach(() => jest.useRealTimers());

describe.each([320, 390])("at a width of %d points", (width) => {
  beforeEach(() => Dimensions.set({ window: { ...Dimensions.get("window"), width } }));

  test("the value's day is checked", async () => {
    await renderDatePicker({ value: "2026-03-31" });

    expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("Tuesday, March 31st, 2026");
  });

  test.each([
    ["2026-06-01", "Friday, May 29th, 2026", "2026-05-29"],
    ["2026-12-31", "Friday, January 1st, 2027", "2027-01-01"],
  ])("from %s, one press selects %s", async (value, dayName, expectedDate) => {
    const { onSelect } = await renderDatePicker({ value });

    await pressRadio(dayName);

    expect(onSelect).toHaveBeenCalledWith(expectedDate);
  });
});

test("a day shows its weekday when the window is too narrow for a week", async () => {
  Dimensions.set({ window: { ...Dimensions.get("window"), width: 335 } });

  await renderDatePicker({ value: "2026-03-31" });

  expect(screen.getByRole("radio", { checked: true })).toHaveTextContent("Tue31");
});

test("without a value, the picker opens at today", async () => {
  await renderDatePicker();

  expect(screen.getByRole("radio", { name: "Today, Thursday, October 8th, 2026" })).not.toBeChecked();
});

test("the picker opens at minDate when that is in a later month", async () => {
  await renderDatePicker({ minDate: "2026-12-15" });

  expect(screen.getByRole("heading", { name: "December 2026" })).toBeOnTheScreen();
});

test.each([
  ["Previous month", "December 2025"],
  ["Next month", "February 2026"],
])("%s goes from January 31 to %s", async (buttonName, expectedHeading) => {
  await renderDatePicker({ value: "2026-01-31" });

  await pressButton(buttonName);

  expect(screen.getByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
});

test("only the days from minDate to maxDate are enabled", async () => {
  await renderDatePicker({ minDate: "2026-10-12", maxDate: "2026-10-13" });

  const dayNames = screen.getAllByRole("radio", { disabled: false }).map(({ props }) => props.accessibilityLabel);

  expect(dayNames).toEqual(["Monday, October 12th, 2026", "Tuesday, October 13th, 2026"]);
});

test.each(["Previous month", "Next month"])("%s is disabled when it has no valid day", async (name) => {
  await renderDatePicker({ minDate: "2026-10-01", maxDate: "2026-10-31" });

  expect(screen.getByRole("button", { name })).toBeDisabled();
});

test("the days are named in the user's language", async () => {
  await changeLanguage("es");

  await renderDatePicker();

  expect(screen.getByRole("radio", { name: "Hoy, jueves, 8 de octubre de 2026" })).toBeOnTheScreen();
});
