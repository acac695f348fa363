import { screen } from "@testing-library/react-native";

import { renderReportList, startReport, waitForLastSyncItem } from "@/dev/testing/nailReports";
import { fillField, pressButton } from "@/dev/testing/userActions";

test("typed input survives the app being killed while the camera is open", async () => {
  const { imagePicker, restartApp } = await renderReportList();
  const capture = Promise.withResolvers<[]>();
  imagePicker.pickImages.mockReturnValue(capture.promise);
  await startReport("5 1/");
  await pressButton("Add photo");
  await pressButton("Take photo");

  await restartApp("hourbeam://reports");
  // Ends the location updates of the killed app, whose timer would keep Jest running.
  capture.resolve([]);
  await pressButton(/Level 3/);

  expect(await screen.findByLabelText("Observed spacing")).toHaveDisplayValue("5 1/");
});

test("an added item survives the app being killed", async () => {
  const { restartApp } = await renderReportList();
  await startReport("6");
  await pressButton("Add item");

  await restartApp("hourbeam://reports");

  expect(await screen.findByText("2 items")).toBeOnTheScreen();
});

test("a failed draft write is shown", async () => {
  const { asyncStorage } = await renderReportList();
  await pressButton("New report");
  jest.spyOn(asyncStorage, "setItem").mockRejectedValue(new Error("Disk full"));

  await fillField("Location", "Level 3");

  expect(await screen.findByText(/could not be saved on this phone/)).toBeOnTheScreen();
});

test("opening and closing the editor leaves no draft", async () => {
  await renderReportList();
  await pressButton("New report");

  await pressButton("Back");

  expect(await screen.findByText("No nail reports yet")).toBeOnTheScreen();
});

test("Save draft uploads an incomplete report", async () => {
  const app = await renderReportList();
  await startReport("");

  await pressButton("Save draft");

  expect(await waitForLastSyncItem(app)).toMatchObject({
    type: "nail_report_save",
    items: [{ observedSpacingIn: null, result: null }],
  });
});

test("Save draft keeps a spacing that cannot be parsed", async () => {
  const app = await renderReportList();
  await startReport("about 6");
  await pressButton("Save draft");
  await waitForLastSyncItem(app);

  await pressButton(/Level 3/);

  expect(await screen.findByLabelText("Observed spacing")).toHaveDisplayValue("about 6");
});

test("a reopened draft still suggests Fail for a wider spacing", async () => {
  await renderReportList({ status: "draft" });
  await pressButton(/grid C4/);

  await fillField("Observed spacing", "5");

  expect(screen.getByRole("radio", { name: "Fail" })).toBeChecked();
});

test("deleting an edited draft removes it from the phone and the server", async () => {
  const app = await renderReportList({ status: "draft" });
  await pressButton(/grid C4/);
  await fillField("Location", "Level 3");

  await pressButton("Delete draft");
  await pressButton("Delete");

  expect(await waitForLastSyncItem(app)).toMatchObject({ type: "nail_report_delete" });
  expect(screen.getByText("No nail reports yet")).toBeOnTheScreen();
});

test("a colleague's draft is read-only", async () => {
  await renderReportList({ status: "draft", authorId: "colleague" });

  await pressButton(/grid C4/);

  expect(await screen.findByText("Only Dana Whitt can change this draft.")).toBeOnTheScreen();
});
