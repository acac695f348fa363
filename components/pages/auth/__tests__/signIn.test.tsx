import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { HttpError } from "@/dev/server/route";
import { EMAIL_CODE, OFFICE_CODE } from "@/dev/server/session";
import { renderApp } from "@/dev/testing/renderApp";
import { fillField, pressButton } from "@/dev/testing/userActions";

async function requestCode(email: string) {
  await fillField("Work email", email);
  await pressButton("Send code");
}

async function enterEmailCode(code: string) {
  await fillField("6-digit code", code);
}

afterEach(() => jest.restoreAllMocks());

test("signs in as soon as the sixth digit is entered", async () => {
  const { user } = await renderApp({ role: null });

  await requestCode(user.email!);
  await enterEmailCode(EMAIL_CODE);

  expect(await screen.findByRole("tab", { name: "More" })).toBeOnTheScreen();
});

test("trims and lowercases the email", async () => {
  const { server } = await renderApp({ role: null });

  await requestCode(" Ana@Example.com ");

  await screen.findByLabelText("6-digit code");
  expect(server.requests).toMatchObject([{ url: "/auth/code", body: { email: "ana@example.com" } }]);
});

test("refuses a malformed email without a request", async () => {
  const { server } = await renderApp({ role: null });

  await requestCode("ana@");

  expect(await screen.findByText("Enter an email like name@example.com.")).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test("says why a code could not be sent", async () => {
  const { server } = await renderApp({ role: null });
  server.failRequests("post", "/auth/code", new HttpError(429, "too_many_codes"));

  await requestCode("ana@example.com");

  expect(await screen.findByText(/Too many codes were sent/)).toBeOnTheScreen();
});

test("shows an error for a wrong code", async () => {
  await renderApp({ role: null });

  await requestCode("ana@example.com");
  await enterEmailCode("000000");

  expect(await screen.findByText("That code is not right. Check it and try again.")).toBeOnTheScreen();
});

test("offers a new code after 30 seconds", async () => {
  const { server } = await renderApp({ role: null });
  await requestCode("ana@example.com");
  await screen.findByText(/Send a new code in/);

  jest.spyOn(Date, "now").mockReturnValue(Date.now() + 30_000);
  await pressButton("Send a new code");

  expect(await screen.findByText("New code sent")).toBeOnTheScreen();
  expect(server.requests).toMatchObject([{ url: "/auth/code" }, { url: "/auth/code" }]);
});

test("accepts an office code with a hyphen", async () => {
  await renderApp({ role: null });

  await pressButton("I have a code from my office");
  await fillField("10-character code", OFFICE_CODE.replace(/^.{5}/, "$&-"));

  expect(await screen.findByRole("tab", { name: "More" })).toBeOnTheScreen();
});

test("opens a deep link after the sign-in that it required", async () => {
  const { user } = await renderApp({ role: null, url: "hourbeam://profile" });

  await requestCode(user.email!);
  await enterEmailCode(EMAIL_CODE);

  expect(await screen.findByRole("heading", { name: "Profile" })).toBeOnTheScreen();
});

test("opens a deep link that arrives while Sign in is showing, above the tabs", async () => {
  const addListener = jest.spyOn(Linking, "addEventListener");
  const { user } = await renderApp({ role: null });
  await requestCode(user.email!);

  await act(() => addListener.mock.lastCall?.[1]({ url: "hourbeam://profile" }));
  await enterEmailCode(EMAIL_CODE);
  await screen.findByRole("heading", { name: "Profile" });
  await pressButton("Back");

  expect(await screen.findByRole("tab", { name: "More" })).toBeOnTheScreen();
});

test("keeps the chosen language after a restart", async () => {
  const { restartApp } = await renderApp({ role: null });

  await pressButton("Español");
  await restartApp();

  expect(await screen.findByRole("button", { name: "Enviar código" })).toBeOnTheScreen();
});
