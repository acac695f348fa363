import { screen, userEvent } from "@testing-library/react-native";
import { Linking } from "react-native";

import { renderApp } from "@/dev/testing/renderApp";

test.each(["more", ""])("the screen at %s links to the server's privacy policy", async (path) => {
  jest.mocked(Linking.openURL).mockClear().mockResolvedValue(undefined);
  await renderApp({ role: "worker", url: `hourbeam://${path}` });

  await userEvent.press(await screen.findByRole("link", { name: "Privacy and retention policy" }));

  expect(Linking.openURL).toHaveBeenCalledWith("https://api.hourbeam.test/privacy?language=en");
});
