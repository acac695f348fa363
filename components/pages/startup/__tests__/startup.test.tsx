import { screen } from "@testing-library/react-native";

import { setAppState } from "@/dev/testing/appState";
import { renderApp } from "@/dev/testing/renderApp";
import { pressButton } from "@/dev/testing/userActions";

test("offers Retry when the keychain read throws, and then opens the session", async () => {
  const { keychain, restartApp } = await renderApp({ role: "worker" });
  jest.spyOn(keychain, "getItem").mockRejectedValueOnce(new Error("Keychain is locked"));
  await restartApp();

  expect(await screen.findByText("Hourbeam could not open your saved data")).toBeOnTheScreen();
  await pressButton("Retry");

  expect(await screen.findByRole("tab", { name: /More/ })).toBeOnTheScreen();
});

test("shows sign-in with a notice when the cache exists and its key is gone", async () => {
  const { keychain, restartApp } = await renderApp({ role: "worker" });
  keychain.values.clear();

  await restartApp();

  expect(await screen.findByText("Sign in again on this phone")).toBeOnTheScreen();
});

test("shows sign-in with a notice after a 401", async () => {
  const { server } = await renderApp({ role: "worker" });
  server.database.userIdsByToken.clear();

  await setAppState("active");

  expect(await screen.findByText("You were signed out")).toBeOnTheScreen();
});
