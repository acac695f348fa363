import { format, parseISO } from "date-fns";

import { addCalendarDays, toCalendarDate } from "@/utils/calendar";

import { COMPANY_TIME_ZONE, expect, getData, SITE, test } from "./support";

test("an admin creates a project at their position with a crew", async ({ company, openApp }) => {
  const worker = await company.createUser();
  const { page, device } = await openApp(company.admin, "/projects");
  await device.setFix({ lat: 30.2672, lng: -97.7431, accuracyM: 8 });
  await page.getByRole("button", { name: "Create project" }).click();
  await page.getByLabel("Project name").fill("Elm Clinic");
  await page.getByLabel("Job number").fill("ELM");
  await page.getByRole("button", { name: "Use my location" }).click();
  await page.getByLabel("Clock-in radius").fill("200");
  await page.getByRole("button", { name: "Who can clock in here" }).click();
  await page.getByRole("checkbox", { name: worker.name }).click();
  await page.getByRole("button", { name: "Done" }).click();

  await page.getByRole("button", { name: "Save project" }).click();

  await expect(page.getByText("ELM · 2 people · Starts 7:00 AM")).toBeVisible();
  const { results } = await getData(worker.api.GET("/projects"));
  expect(results).toMatchObject([{ name: "Elm Clinic", siteLat: 30.2672, siteLng: -97.7431, radiusM: 200 }]);
});

test("a tap on the map's top left moves the pin northwest", async ({ company, openApp }) => {
  const { id } = await company.createProject();
  const { page } = await openApp(company.admin, `/projects/${id}`);

  await page.getByTestId("site-map").click({ position: { x: 40, y: 40 } });
  await expect(page.getByText(SITE.lat.toFixed(5))).toBeHidden();
  await page.getByRole("button", { name: "Save project" }).click();

  await expect(page.getByText("Project saved")).toBeVisible();
  const project = await getData(company.admin.api.GET("/projects/{id}", { params: { path: { id } } }));
  expect(project.siteLat).toBeGreaterThan(SITE.lat);
  expect(project.siteLng).toBeLessThan(SITE.lng);
});

test("a PM closes a project", async ({ company, openApp }) => {
  const { id } = await company.createProject();
  const { page } = await openApp(await company.createUser({ role: "pm" }), `/projects/${id}`);

  await page.getByRole("button", { name: "Close project" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Close project" }).click();

  await expect(page.getByText("This project is closed")).toBeVisible();
  const { results } = await getData(company.admin.api.GET("/projects", { params: { query: { status: "active" } } }));
  expect(results).toEqual([]);
});

test("an admin adds a no-work date", async ({ company, openApp }) => {
  const { id } = await company.createProject();
  const { page } = await openApp(company.admin, `/projects/${id}`);
  const tomorrow = addCalendarDays(toCalendarDate(Date.now(), COMPANY_TIME_ZONE), 1);
  await page.getByRole("button", { name: "Add a date" }).click();
  await page.getByRole("radio", { name: format(parseISO(tomorrow), "PPPP") }).click();

  await page.getByRole("button", { name: "Save project" }).click();

  await expect(page.getByText("Project saved")).toBeVisible();
  const project = await getData(company.admin.api.GET("/projects/{id}", { params: { path: { id } } }));
  expect(project.noWorkDates).toEqual([tomorrow]);
});
