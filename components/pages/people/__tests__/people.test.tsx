import { screen, within } from "@testing-library/react-native";
import { Share } from "react-native";

import { createFaceTemplate, createUser } from "@/dev/server/factories";
import { HttpError } from "@/dev/server/route";
import { renderApp } from "@/dev/testing/renderApp";
import { fillField, pressButton, selectOption } from "@/dev/testing/userActions";

import type { User } from "../services/api";

function openPeople() {
  return renderApp({ role: "admin", url: "hourbeam://people" });
}

function openPerson(fields: Partial<User> = {}) {
  const person = Object.assign(createUser({ firstName: "Luis", lastName: "Ortega" }), fields);
  return renderApp({
    role: "admin",
    url: `hourbeam://people/${person.id}`,
    prepare: ({ server }) => server.database.users.push(person),
  });
}

test("denies the people list to a PM", async () => {
  await renderApp({ role: "pm", url: "hourbeam://people" });

  expect(await screen.findByText("Access denied")).toBeOnTheScreen();
});

test("denies a link whose id contains a path, instead of requesting that path", async () => {
  const person = createUser();

  await renderApp({
    role: "admin",
    url: `hourbeam://people/${person.id}%2Fface-profile`,
    prepare: ({ server }) => server.database.faceTemplates.push(createFaceTemplate(person.id)),
  });

  expect(await screen.findByText("Access denied")).toBeOnTheScreen();
});

test("says so when a search matches no one", async () => {
  await openPeople();

  await fillField("Search", "Zoe");

  expect(await screen.findByText("No one found")).toBeOnTheScreen();
});

test("offers Retry when the list does not load", async () => {
  await renderApp({
    role: "admin",
    url: "hourbeam://people",
    prepare: ({ server }) => server.failRequests("get", "/users"),
  });

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

test("adds a person without an email and offers an office code", async () => {
  const { server } = await openPeople();
  await pressButton("Invite person");
  await fillField("First name", "Luis");
  await fillField("Last name", "Ortega");

  await pressButton("Add person");

  expect(await screen.findByRole("button", { name: "Get an office code" })).toBeOnTheScreen();
  expect(server.database.users.at(-1)).toMatchObject({ name: "Luis Ortega", email: null, role: "worker" });
});

test("refuses a malformed email", async () => {
  await openPeople();
  await pressButton("Invite person");
  await fillField("Email", "luis@");

  await pressButton("Send invite");

  expect(await screen.findByText("Enter an email like name@example.com.")).toBeOnTheScreen();
});

test("shows a changed role after saving", async () => {
  await openPerson();
  await pressButton("Edit person");

  await selectOption("Role: Worker", /Foreman/);
  await pressButton("Save");

  expect(await screen.findByText("Foreman · Framer")).toBeOnTheScreen();
});

test("shares an office code in the person's language", async () => {
  const shareSpy = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction", activityType: undefined });
  await openPerson({ language: "es" });
  await pressButton("Get an office code");
  await pressButton("Create code");

  await pressButton("Share code");

  expect(shareSpy).toHaveBeenCalledWith({
    message: expect.stringMatching(/^Abre Hourbeam, toca “Tengo .* ABCDE-FGHJK$/),
  });
});

test.each(["32.50", "32,5", "$32.5"])("reads the pay rate %s as $32.50", async (text) => {
  await openPerson();
  await pressButton(/Pay rate/);
  await fillField("Dollars per hour", text);

  await pressButton("Save");

  expect(await screen.findByText("$32.50 per hour")).toBeOnTheScreen();
});

test("resets a face", async () => {
  await openPerson();

  await pressButton("Reset face");
  await pressButton("Reset face");

  expect(await screen.findByText("No face set up yet")).toBeOnTheScreen();
});

test("opens a duplicate face from the list's warning", async () => {
  const person = Object.assign(createUser({ firstName: "Luis" }), { duplicateFaceUserName: "Frank Doyle" });
  await renderApp({
    role: "admin",
    url: "hourbeam://people",
    prepare: ({ server }) => server.database.users.push(person),
  });

  await pressButton("1 face matches another account");

  expect(await screen.findByText("This face looks like Frank Doyle")).toBeOnTheScreen();
});

test("shows the last sync time before revoking access", async () => {
  await openPerson({ lastSyncAt: "2026-10-07T20:31:00Z" });

  await pressButton("Revoke access");

  expect(within(screen.getByLabelText("Sign Luis Ortega out now?")).getByText("Oct 7, 3:31 PM")).toBeOnTheScreen();
});

test("offers to reactivate a person after a deactivation", async () => {
  await openPerson();

  await pressButton("Deactivate");
  await pressButton("Deactivate");

  expect(await screen.findByRole("button", { name: "Reactivate" })).toBeOnTheScreen();
});

test("explains why the last admin cannot be deactivated", async () => {
  const { server } = await openPerson({ role: "admin" });
  server.failRequests("post", "/users/{id}/deactivate", new HttpError(409, "last_admin", { role: "last_admin" }));

  await pressButton("Deactivate");
  await pressButton("Deactivate");

  expect(await screen.findByText(/Make someone else an admin first/)).toBeOnTheScreen();
});

test("offers no action for a deleted account", async () => {
  await openPerson({ active: false, accountDeletedAt: "2026-10-07T20:31:00Z" });

  expect(await screen.findByText(/They deleted their account/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Reactivate|Edit person/ })).not.toBeOnTheScreen();
});
