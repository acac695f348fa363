import { screen, userEvent } from "@testing-library/react-native";
import { Linking } from "react-native";

import { renderApp } from "@/dev/testing/renderApp";

const url = "hourbeam://more";

test("a PM opens the web platform from a row that shows its host", async () => {
  jest.mocked(Linking.openURL).mockClear().mockResolvedValue(undefined);
  await renderApp({ role: "pm", url });

  await userEvent.press(await screen.findByRole("link", { name: /Hourbeam on the web.*api\.hourbeam\.test/ }));

  expect(Linking.openURL).toHaveBeenCalledWith("https://api.hourbeam.test/office/");
});

test("a foreman has no link to the web platform", async () => {
  await renderApp({ role: "foreman", url });

  await screen.findByText("Sign out");
  expect(screen.queryByText("Hourbeam on the web")).toBeNull();
});
