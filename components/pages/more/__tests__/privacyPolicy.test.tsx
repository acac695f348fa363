import { screen, userEvent } from "@testing-library/react-native";
import { Linking } from "react-native";

import { renderApp } from "@/dev/testing/renderApp";
import { pressButton } from "@/dev/testing/userActions";

test("More opens the privacy policy on the company's server", async () => {
  jest.mocked(Linking.openURL).mockClear().mockResolvedValue(undefined);
  await renderApp({ role: "worker", url: "hourbeam://more" });

  await userEvent.press(await screen.findByRole("link", { name: "Privacy and retention policy" }));

  expect(Linking.openURL).toHaveBeenCalledWith("https://api.hourbeam.test/privacy?language=en");
});

test("the consent screen links to the privacy policy", async () => {
  await renderApp({
    role: "worker",
    url: "hourbeam://face",
    prepare: ({ user }) => (user.faceStatus = "not_enrolled"),
  });

  await pressButton("Set up my face");

  expect(await screen.findByRole("link", { name: "Privacy and retention policy" })).toBeOnTheScreen();
});
