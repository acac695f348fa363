import { act, screen } from "@testing-library/react-native";

import { createNailItem } from "@/dev/server/nailReports";
import { defineRoute } from "@/dev/server/route";
import { addPhoto, renderReportList, startReport, submitReport } from "@/dev/testing/nailReports";
import { renderApp } from "@/dev/testing/renderApp";
import { fillField, pressButton, pressRadio } from "@/dev/testing/userActions";

async function renderOfflineList(...reports: Parameters<typeof renderReportList>) {
  const app = await renderReportList(...reports);
  await act(() => app.network.setConnected(false));
  return app;
}

test("a worker's Reports tab has only tickets", async () => {
  const { server } = await renderApp({ role: "worker", url: "hourbeam://reports" });

  expect(await screen.findByRole("heading", { name: "T&M tickets" })).toBeOnTheScreen();
  expect(server.requests.filter(({ url }) => url.startsWith("/nail"))).toEqual([]);
});

test("a link to an unknown section opens the nail reports", async () => {
  await renderApp({ role: "foreman", url: "hourbeam://reports?section=unknown" });

  expect(await screen.findByText("No nail reports yet")).toBeOnTheScreen();
});

test("a failed request does not look like an empty list", async () => {
  await renderApp({
    role: "foreman",
    url: "hourbeam://reports",
    prepare: ({ server }) => server.failRequests("get", "/nail-reports"),
  });

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

test.each(["nail-reports", "nail-issues"])(
  "a link to an inaccessible record of %s shows access denied",
  async (path) => {
    await renderApp({ role: "foreman", url: `hourbeam://${path}/unknown` });

    expect(await screen.findByText("Access denied")).toBeOnTheScreen();
  },
);

test("the project filter hides the reports of other projects", async () => {
  const { server } = await renderReportList({ location: "Garage" }, { location: "Canopy", projectId: "other" });

  await pressButton("Filter by project");
  await pressRadio(server.database.projects[0]!.name);

  expect(await screen.findByText("Garage")).toBeOnTheScreen();
  expect(screen.queryByText("Canopy")).not.toBeOnTheScreen();
});

test("a status filter that is first chosen offline filters the cached list", async () => {
  await renderOfflineList({ location: "Garage", status: "draft" }, { location: "Canopy" });

  await pressRadio("Draft");

  expect(await screen.findByText("Garage")).toBeOnTheScreen();
  expect(screen.queryByText("Canopy")).not.toBeOnTheScreen();
});

test("a listed report opens after an offline restart", async () => {
  const { restartApp } = await renderOfflineList({ number: 7 });
  await restartApp("hourbeam://reports");

  await pressButton(/Report 7/);

  expect(await screen.findByText("1. Shear wall · edge")).toBeOnTheScreen();
});

test("a submitted report states its result above its items", async () => {
  const { server, restartApp } = await renderReportList({ items: [createNailItem({ result: "fail" })] });

  await restartApp(`hourbeam://nail-reports/${server.database.nailReports[0]!.id}`);

  expect(await screen.findByText("Result")).toBeOnTheScreen();
  expect(screen.getByText("1 to fix")).toBeOnTheScreen();
});

test("a report submitted offline has no PDF yet", async () => {
  await renderOfflineList();
  await startReport("6");

  await submitReport();

  expect(screen.getByRole("button", { name: "Share PDF" })).toBeDisabled();
});

test("saving and submitting one report count as one pending item", async () => {
  await renderOfflineList();
  await startReport("6");
  await pressButton("Save draft");
  await pressButton(/Level 3/);

  await submitReport();
  await pressButton("Back");

  expect(await screen.findByText("1 item waiting to sync")).toBeOnTheScreen();
});

test("a rejected report is editable again and shows the reason", async () => {
  const { network, server } = await renderOfflineList();
  await startReport("6");
  await submitReport();
  await pressButton("Back");
  server.addRoute(
    defineRoute("post", "/sync", ({ body }) => ({
      results: body.items.map(({ id }) => ({ id, syncState: "rejected" as const, code: "photo_not_found" })),
    })),
  );

  await act(() => network.setConnected(true));
  await pressButton(/Level 3.*Not accepted/);

  expect(await screen.findByText("One of its photos was not accepted.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Observed spacing")).toHaveDisplayValue("6");
});

describe("resolving an issue", () => {
  beforeEach(async () => {
    await renderOfflineList({ items: [createNailItem({ result: "fail" })] });
    await pressButton(/1 open issue/);
    await pressButton(/grid C4/);
  });

  test("needs a note and a photo", async () => {
    await pressButton("Mark resolved");

    expect(await screen.findByText("Say how it was fixed.")).toBeOnTheScreen();
    expect(screen.getByText("A resolved issue needs a photo.")).toBeOnTheScreen();
  });

  test("removes it from the open list before it syncs", async () => {
    await fillField("How was it fixed?", "Added nails");
    await addPhoto();

    await pressButton("Mark resolved");

    expect(await screen.findByText("No open issues")).toBeOnTheScreen();
  });
});
