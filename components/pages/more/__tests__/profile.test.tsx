import { screen } from "@testing-library/react-native";

import { HttpError } from "@/dev/server/route";
import { renderApp } from "@/dev/testing/renderApp";
import { fillField, pressButton, selectOption } from "@/dev/testing/userActions";

async function renderEditedProfile() {
  const app = await renderApp({ role: "worker", url: "hourbeam://more" });
  await pressButton(/Ana Reyes/);
  await fillField("Last name", "O'Brien");
  return app;
}

test("More shows the saved name", async () => {
  await renderEditedProfile();

  await pressButton("Save");

  expect(await screen.findByText("Ana O'Brien")).toBeOnTheScreen();
});

test("saving a language translates the app", async () => {
  await renderEditedProfile();

  await selectOption(/^Language/, "Español");
  await pressButton("Save");

  expect(await screen.findByRole("tab", { name: "Más" })).toBeOnTheScreen();
});

test("a failed save keeps what was typed", async () => {
  const { server } = await renderEditedProfile();
  server.failRequests("patch", "/me", "network_error");

  await pressButton("Save");

  expect(await screen.findByText("Check your signal and try again.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Last name")).toHaveDisplayValue("O'Brien");
});

test("the server's field error replaces the general one", async () => {
  const { server } = await renderEditedProfile();
  server.failRequests("patch", "/me", new HttpError(400, "invalid_input", { lastName: "max_length" }));

  await pressButton("Save");

  expect(await screen.findByRole("alert")).toHaveTextContent(/This is too long/);
});

test("Keep editing keeps the changes", async () => {
  await renderEditedProfile();

  await pressButton("Back");
  await pressButton("Keep editing");

  expect(await screen.findByLabelText("Last name")).toHaveDisplayValue("O'Brien");
});

test("Discard leaves without saving", async () => {
  await renderEditedProfile();

  await pressButton("Back");
  await pressButton("Discard");

  expect(await screen.findByText("Ana Reyes")).toBeOnTheScreen();
});
