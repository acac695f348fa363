import { screen } from "@testing-library/react-native";

import { createProject } from "@/dev/server/factories";
import { addPhoto, renderReportList, startReport, submitReport, waitForLastSyncItem } from "@/dev/testing/nailReports";
import { renderApp } from "@/dev/testing/renderApp";
import { fillField, pressButton, pressRadio } from "@/dev/testing/userActions";

test.each([
  ["6", "Pass"],
  ["6 1/4", "Fail"],
])("observed spacing %p against 6 suggests %s", async (observedSpacing, expectedResult) => {
  await renderReportList();

  await startReport(observedSpacing);

  expect(screen.getByRole("radio", { name: expectedResult })).toBeChecked();
});

test("the author's result overrides the suggestion, with a warning", async () => {
  await renderReportList();
  await startReport("7");

  await pressRadio("Pass");
  await fillField("Observed spacing", "8");

  expect(screen.getByRole("radio", { name: "Pass" })).toBeChecked();
  expect(screen.getByText("The observed spacing is wider than specified.")).toBeOnTheScreen();
});

test.each([
  ["Location", " ", "Enter the level, area or grid."],
  ["Fastener", "", "Choose or type the fastener."],
  ["Observed spacing", "six", "Enter inches, like 6, 5.5 or 5 1/2."],
  ["Specified spacing", "0", "Enter 1/4 to 96 inches."],
  ["Observed spacing", "8", "A failed item needs a photo."],
])("%s of %p blocks submission with its own message", async (label, text, expectedMessage) => {
  await renderReportList();
  await startReport("6");

  await fillField(label, text);
  await pressButton("Submit");

  expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage, { exact: false });
});

test("changing a failed item to Pass clears the photo error", async () => {
  await renderReportList();
  await startReport("8");
  await pressButton("Submit");

  await pressRadio("Pass");

  expect(screen.queryByText("A failed item needs a photo.")).not.toBeOnTheScreen();
});

test("submitting expands the first invalid item", async () => {
  await renderReportList();
  await startReport("8");
  await pressButton("Add item");
  await fillField("Observed spacing", "6");

  await pressButton("Submit");

  expect(await screen.findByRole("heading", { name: "Item 1" })).toBeOnTheScreen();
});

test("a collapsed item with no observed spacing asks to be opened", async () => {
  await renderReportList();
  await startReport("8");
  await pressButton("Add item");

  await pressButton("Submit");

  expect(await screen.findByText("Tap this item and check its spacing.")).toBeOnTheScreen();
});

test("a submitted report carries parsed spacings and its photo", async () => {
  const app = await renderReportList();
  await startReport("7 1/2");
  await addPhoto();

  await submitReport();

  expect(await waitForLastSyncItem(app)).toMatchObject({
    type: "nail_report_submit",
    location: "Level 3",
    items: [{ specSpacingIn: 6, observedSpacingIn: 7.5, result: "fail", photoIds: [expect.any(String)] }],
  });
});

test("removing an item keeps the values of the others", async () => {
  const app = await renderReportList();
  await startReport("4");
  await pressButton("Add item");
  await fillField("Observed spacing", "5");
  await pressButton("Add item");
  await fillField("Observed spacing", "6");

  await pressButton(/2\. Wall/);
  await pressButton("Remove");
  await pressButton("Remove item");
  await submitReport();

  expect(await waitForLastSyncItem(app)).toMatchObject({ items: [{ observedSpacingIn: 4 }, { observedSpacingIn: 6 }] });
});

test("choosing field nailing presets its spacing", async () => {
  await renderReportList();
  await pressButton("New report");

  await pressRadio("Field");

  expect(screen.getByLabelText("Specified spacing")).toHaveDisplayValue("12");
});

test("a preset does not replace a typed spacing", async () => {
  await renderReportList();
  await pressButton("New report");
  await fillField("Specified spacing", "3");

  await pressRadio("Shear wall");

  expect(screen.getByLabelText("Specified spacing")).toHaveDisplayValue("3");
});

test("a fastener preset fills the field", async () => {
  await renderReportList();
  await pressButton("New report");

  await pressButton("Choose a fastener");
  await pressRadio(/10d box/);

  expect(screen.getByLabelText("Fastener")).toHaveDisplayValue("10d box (3 × 0.128 in)");
});

test("the next report starts with the last fastener and spacing", async () => {
  const app = await renderReportList();
  await startReport("4");
  await fillField("Fastener", "#8 screw");
  await fillField("Specified spacing", "4.5");
  await pressButton("Save draft");
  await waitForLastSyncItem(app);

  await pressButton("New report");

  expect(screen.getByLabelText("Fastener")).toHaveDisplayValue("#8 screw");
  expect(screen.getByLabelText("Specified spacing")).toHaveDisplayValue("4-1/2");
});

describe("with several projects", () => {
  beforeEach(async () => {
    await renderApp({
      role: "pm",
      url: "hourbeam://reports",
      prepare: ({ server }) => server.database.projects.push(createProject({ name: "Clinic" })),
    });
    await pressButton("New report");
  });

  test("Save draft asks for the project", async () => {
    await pressButton("Save draft");

    expect(await screen.findByText("Choose a project.")).toBeOnTheScreen();
  });

  test("choosing the project adds the first item", async () => {
    await pressButton(/^Project/);
    await pressRadio("Clinic");

    expect(await screen.findByLabelText("Specified spacing")).toHaveDisplayValue("6");
  });
});
