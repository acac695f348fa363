import { screen, userEvent } from "@testing-library/react-native";
import { useForm } from "react-hook-form";

import { DateField, MultiSelectField, SelectField, SwitchField, TimeField } from "@/components/common";
import { renderScreen } from "@/dev/testing/renderScreen";
import { fillTimeField, pressButton, pressCheckbox, selectOption } from "@/dev/testing/userActions";

const NAMES = ["Ana", "Ben", "Cam", "Dana", "Eli", "Fay", "Gus", "Hal", "José"];
const options = NAMES.map((name) => ({ value: name, label: name }));

function TestForm() {
  const { control } = useForm({
    defaultValues: { foreman: "", crew: ["Ana"], date: "2026-03-01", start: "00:30", isPaid: false },
  });

  return (
    <>
      <SelectField control={control} name="foreman" label="Foreman" options={options} />
      <MultiSelectField control={control} name="crew" label="Crew" options={options.slice(0, 3)} />
      <DateField control={control} name="date" label="Date" />
      <TimeField control={control} name="start" label="Start" />
      <SwitchField control={control} name="isPaid" label="Paid" />
    </>
  );
}

beforeEach(() => renderScreen(<TestForm />));

test("a select field shows the chosen option", async () => {
  await selectOption("Foreman: Choose", "Ben");

  expect(await screen.findByRole("button", { name: "Foreman: Ben" })).toBeCollapsed();
});

test("the search in a long option list ignores case and accents", async () => {
  await pressButton("Foreman: Choose");
  await userEvent.type(await screen.findByLabelText("Search"), "jose");

  expect(screen.getByRole("radio")).toHaveTextContent("José");
});

test("a multi-select field adds and removes options", async () => {
  await pressButton("Crew: Ana");
  for (const name of ["Cam", "Ben", "Ana"]) {
    await pressCheckbox(name);
  }
  await pressButton("Done");

  expect(await screen.findByRole("button", { name: "Crew: Ben, Cam" })).toBeOnTheScreen();
});

test("a date field takes the pressed day and closes its picker", async () => {
  await selectOption("Date: Mar 1, 2026", "Monday, March 9th, 2026");

  expect(await screen.findByRole("button", { name: "Date: Mar 9, 2026" })).toBeCollapsed();
});

test("confirming a time field's picker keeps the value", async () => {
  await pressButton("Start: 12:30 AM");
  await pressButton("Done");

  expect(await screen.findByRole("button", { name: "Start: 12:30 AM" })).toBeCollapsed();
});

test("pressing a switch's label toggles it", async () => {
  await userEvent.press(screen.getByText("Paid"));

  expect(screen.getByRole("switch", { name: "Paid" })).toBeChecked();
});

test("a switch and its label are one control", () => {
  expect(screen.getByRole("switch")).toContainElement(screen.getByText("Paid"));
});

test.each(["12:00 PM", "12:15 AM", "4:05 PM"])("a time field that held a morning time accepts %s", async (time) => {
  await fillTimeField("Start", "7:00 AM");

  await fillTimeField("Start", time);

  expect(await screen.findByRole("button", { name: `Start: ${time}` })).toBeOnTheScreen();
});

test.each([
  ["13:00 PM", "Enter a whole number from 1 to 12."],
  ["7:60 AM", "Enter a whole number from 0 to 59."],
])("a time field refuses %s", async (time, expectedMessage) => {
  await fillTimeField("Start", time);

  expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
});
