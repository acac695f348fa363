import { screen } from "@testing-library/react-native";

import { createExport } from "@/dev/server/exports";
import { HttpError } from "@/dev/server/route";
import { renderApp } from "@/dev/testing/renderApp";
import { pressButton } from "@/dev/testing/userActions";

import type { IntegrationExport } from "../services/api";

const FAILED_EXPORT = { status: "failed", error: "Add an employee number for Ana Reyes." } as const;

function renderWithExports(path: string, ...records: Partial<IntegrationExport>[]) {
  return renderApp({
    role: "admin",
    url: `hourbeam://${path}`,
    prepare: ({ server }) => server.database.exports.push(...records.map(createExport)),
  });
}

test("More counts the failed exports and opens their error text", async () => {
  await renderWithExports("more", FAILED_EXPORT, { status: "sent" });

  await pressButton(/Integrations.*1 failed/);

  expect(await screen.findByText(FAILED_EXPORT.error)).toBeOnTheScreen();
});

test.each([
  ["queued", "Queued"],
  ["sent", "Sent"],
] as const)("an export with status=%s is labeled and has no Retry", async (status, expectedLabel) => {
  await renderWithExports("integrations", { status });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Retry/ })).not.toBeOnTheScreen();
});

test("a download-only export says where to download it", async () => {
  await renderWithExports("integrations", { status: "sent", isDownloadOnly: true });

  expect(await screen.findByText("Ready to download")).toBeOnTheScreen();
  expect(screen.getByText("Download files from Hourbeam on the web.")).toBeOnTheScreen();
});

test("Retry queues a failed export", async () => {
  await renderWithExports("integrations", FAILED_EXPORT);

  await pressButton("Retry Payroll, Oct 5 – 11");

  expect(await screen.findByText("Queued")).toBeOnTheScreen();
});

test("a refused retry says why", async () => {
  const { server } = await renderWithExports("integrations", FAILED_EXPORT);
  server.failRequests("post", "/exports/{id}/retry", new HttpError(409, "export_not_failed"));

  await pressButton(/Retry Payroll/);

  expect(await screen.findByText("This export is already queued or sent.")).toBeOnTheScreen();
});

test("adjustments that are not in the file are pointed out", async () => {
  await renderWithExports("integrations", { status: "sent", manualAdjustmentCount: 2 });

  expect(await screen.findByText(/2 negative adjustments are not in this file/)).toBeOnTheScreen();
});

test("workers who were held back are counted", async () => {
  await renderWithExports("integrations", { status: "sent", heldWorkerCount: 2 });

  expect(await screen.findByText("2 people held back for a later file.")).toBeOnTheScreen();
});

test("an empty list says where exports are made", async () => {
  await renderWithExports("integrations");

  expect(await screen.findByText(/from Hourbeam on the web/)).toBeOnTheScreen();
});

test("a foreman who opens the link sees Access denied", async () => {
  await renderApp({ role: "foreman", url: "hourbeam://integrations" });

  expect(await screen.findByText("Access denied")).toBeOnTheScreen();
});
