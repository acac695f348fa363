import { screen, waitFor } from "@testing-library/react-native";

import { createCostCodeHours, createMinuteTotals, createProjectSummary } from "@/dev/server/analytics";
import { createProject } from "@/dev/server/factories";
import type { MemoryServer } from "@/dev/server/memoryServer";
import { createPage, defineRoute } from "@/dev/server/route";
import { renderApp } from "@/dev/testing/renderApp";
import { pressButton, pressRadio, selectOption } from "@/dev/testing/userActions";

import type { ProjectSummary } from "../services/api";

const ANALYTICS_URL = "hourbeam://analytics";
const FRAMING = { id: "code-1", code: "06-100", name: "Wall framing", isActive: true };
const SUMMARY = createProjectSummary({
  totals: createMinuteTotals(120000, 850),
  weeks: [
    { startDate: "2026-09-28", endDate: "2026-10-04", ...createMinuteTotals(90000, 850) },
    { startDate: "2026-10-05", endDate: "2026-10-08", ...createMinuteTotals(30000) },
  ],
  costCodes: [
    { costCode: FRAMING, ...createMinuteTotals(119940, 850) },
    { costCode: null, ...createMinuteTotals(60) },
  ],
  laborCostCents: 5768000,
  unratedMinutes: 90,
  billedCents: 941200,
  photoCount: 184,
  openIssueCount: 3,
  overtimeShare: 0.007,
  onTimeRate: 0.75,
});
const ROW_ROUTES = [
  defineRoute("get", "/projects/{id}/analytics/hours", () =>
    createPage([{ userId: "user-1", userName: "Dana Whitt", trade: "Framer", ...createMinuteTotals(2400, 63) }]),
  ),
  defineRoute("get", "/projects/{id}/analytics/late-arrivals", () =>
    createPage([{ entryId: "entry-1", userName: "Tom Novak", inAt: "2026-10-05T12:20:00Z", lateMinutes: 20 }]),
  ),
  defineRoute("get", "/projects/{id}/analytics/billed-tickets", () =>
    createPage([{ id: "ticket-1", number: 7, date: "2026-10-05", description: "Blocking", grandTotalCents: 49200 }]),
  ),
];

function renderAnalytics(summary: ProjectSummary = SUMMARY, prepareServer?: (server: MemoryServer) => unknown) {
  return renderApp({
    role: "pm",
    url: ANALYTICS_URL,
    prepare({ server }) {
      for (const route of [defineRoute("get", "/projects/{id}/analytics", () => summary), ...ROW_ROUTES]) {
        server.addRoute(route);
      }
      prepareServer?.(server);
    },
  });
}

async function expectRequest(server: MemoryServer, path: string, expectedQuery: object = {}) {
  await waitFor(() =>
    expect(server.requests.findLast(({ url }) => url.endsWith(path))?.query).toMatchObject(expectedQuery),
  );
}

test("shows every figure", async () => {
  await renderAnalytics();

  expect(await screen.findByText("2,014 h 10 m")).toBeOnTheScreen();
  for (const text of ["1,514", "$57,680.00", "$9,412.00", "184", "3", "0.7%", "75%", "06-100 Wall framing"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("Show all cost codes reveals the rows after the sixth", async () => {
  await renderAnalytics({ ...SUMMARY, costCodes: createCostCodeHours(7) });
  await screen.findByText(/Level 6 framing/);
  expect(screen.queryByText(/Level 7 framing/)).not.toBeOnTheScreen();

  await pressButton("Show all cost codes");

  expect(screen.getByText(/Level 7 framing/)).toBeOnTheScreen();
});

test("a foreman is denied", async () => {
  await renderApp({ role: "foreman", url: ANALYTICS_URL });

  expect(await screen.findByText("Access denied")).toBeOnTheScreen();
});

test("selecting a period requests it", async () => {
  const { server } = await renderAnalytics();

  await pressRadio("90 days");

  await expectRequest(server, "/analytics", { days: 90 });
});

test("the selected project survives a restart", async () => {
  const project = createProject({ name: "Mesa Clinic" });
  const { server, restartApp } = await renderAnalytics(SUMMARY, ({ database }) => database.projects.push(project));
  await selectOption("Filter by project", /Mesa Clinic/);
  await expectRequest(server, `/projects/${project.id}/analytics`);

  await restartApp(ANALYTICS_URL);

  expect(await screen.findByText("Mesa Clinic")).toBeOnTheScreen();
});

test.each([
  [/^Oct 5 – 8/, { week: "2026-10-05" }],
  [/^06-100/, { costCodeId: FRAMING.id }],
  [/^No cost code/, { subset: "no_cost_code" }],
  [/with no pay rate/, { subset: "no_pay_rate" }],
  [/Overtime share/, { subset: "overtime" }],
  [/^Labor cost/, {}],
])("the figure %s opens its workers' hours", async (name, expectedQuery) => {
  const { server } = await renderAnalytics();

  await pressButton(name);

  expect(await screen.findByText("41 h 03 m")).toBeOnTheScreen();
  await expectRequest(server, "/analytics/hours", { days: 30, ...expectedQuery });
});

test("a late clock-in opens its entry", async () => {
  const { server } = await renderAnalytics();
  await pressButton(/On-time rate/);

  await pressButton(/Tom Novak/);

  await expectRequest(server, "/time-entries/entry-1");
});

test("T&M billed lists the approved tickets", async () => {
  await renderAnalytics();

  await pressButton(/^T&M billed/);

  expect(await screen.findByRole("button", { name: /Ticket 7/ })).toHaveTextContent(/\$492\.00/);
});

test("the photo count opens the period's photos in the company's time zone", async () => {
  const { server } = await renderAnalytics();

  await pressButton(/184/);

  await expectRequest(server, "/photos", { from: "2026-09-09T05:00:00.000Z", to: "2026-10-09T05:00:00.000Z" });
});

test("returning from the rows refreshes the figures", async () => {
  const { server } = await renderAnalytics();
  await pressButton(/On-time rate/);
  server.addRoute(defineRoute("get", "/projects/{id}/analytics", () => ({ ...SUMMARY, onTimeRate: 1 })));

  await pressButton("Back");

  expect(await screen.findByText("100%")).toBeOnTheScreen();
});

test.each([
  [false, "Labor cost: No pay rates"],
  [true, "Labor cost: Admins only"],
])("a null labor cost with isLaborCostWithheld=%s reads as %s", async (isLaborCostWithheld, expectedName) => {
  await renderAnalytics({ ...SUMMARY, laborCostCents: null, isLaborCostWithheld });

  expect(await screen.findByRole("button", { name: expectedName })).toBeOnTheScreen();
});

test("a period without hours says when they appear", async () => {
  await renderAnalytics(createProjectSummary());

  expect(await screen.findByText(/No hours in this period/)).toBeOnTheScreen();
});

test("a company without an active project is offered the project list", async () => {
  await renderAnalytics(SUMMARY, ({ database }) => (database.projects = [createProject({ status: "closed" })]));

  expect(await screen.findByRole("button", { name: "Open projects" })).toBeOnTheScreen();
});

test("a failed request offers Retry and shows no figure", async () => {
  await renderAnalytics(SUMMARY, (server) => server.failRequests("get", "/projects/{id}/analytics"));

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  expect(screen.queryByText("Hours by week")).not.toBeOnTheScreen();
});
