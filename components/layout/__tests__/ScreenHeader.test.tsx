import { screen, userEvent } from "@testing-library/react-native";

import { ScreenContainer } from "@/components/layout";
import { renderApp } from "@/dev/testing/renderApp";
import { renderScreen } from "@/dev/testing/renderScreen";

test("pressing the title opens the project picker", async () => {
  await renderApp({ role: "admin", url: "hourbeam://analytics" });

  await userEvent.press(await screen.findByRole("heading", { name: "Analytics" }));

  expect(await screen.findByRole("heading", { name: "Filter by project" })).toBeOnTheScreen();
});

test("pressing the title does not run an action that is not a picker", async () => {
  const onPress = jest.fn();
  await renderScreen(<ScreenContainer title="Ticket" headerAction={{ icon: "trash", label: "Delete", onPress }} />);

  await userEvent.press(screen.getByRole("heading", { name: "Ticket" }));

  expect(onPress).not.toHaveBeenCalled();
});
