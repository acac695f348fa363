import { act, screen } from "@testing-library/react-native";
import { type PropsWithChildren, useState } from "react";

import { Button, ModalSheet, SheetHost, showToast } from "@/components/common";
import { renderApp } from "@/dev/testing/renderApp";
import { renderScreen } from "@/dev/testing/renderScreen";
import { pressButton } from "@/dev/testing/userActions";

function SheetButton({ title, children }: PropsWithChildren<{ title: string }>) {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <>
      <Button label={`Open ${title}`} onPress={() => setIsVisible(true)} />
      <ModalSheet isVisible={isVisible} title={title} onClose={() => setIsVisible(false)}>
        {children}
      </ModalSheet>
    </>
  );
}

// Like a screen reader, Testing Library's queries skip hidden elements.
describe("with one sheet above another, a screen reader", () => {
  beforeEach(async () => {
    await renderScreen(
      <SheetHost>
        <SheetButton title="lower">
          <SheetButton title="upper" />
        </SheetButton>
      </SheetHost>,
    );
    await pressButton("Open lower");
    await pressButton("Open upper");
  });

  test("reaches only the upper sheet", () => {
    expect(screen.getByText(/lower|upper/)).toHaveTextContent("upper");
  });

  test("reaches only the lower sheet after the upper one closes", async () => {
    await pressButton("Hide panel");

    expect(screen.getByRole("button", { name: /^Open/ })).toHaveAccessibleName("Open upper");
  });

  test("reaches the screen after both close", async () => {
    await pressButton("Hide panel");
    await pressButton("Hide panel");

    expect(screen.getByRole("button", { name: "Open lower" })).toBeOnTheScreen();
  });
});

describe("with a sheet open in the app, a screen reader", () => {
  beforeEach(async () => {
    await renderApp({ role: "admin", url: "hourbeam://analytics" });
    await pressButton("Filter by project");
  });

  test("does not reach the screen", () => {
    expect(screen.queryByRole("button", { name: "Back" })).not.toBeOnTheScreen();
  });

  test("reaches a toast", async () => {
    await act(() => showToast("Saved"));

    expect(screen.getByText("Saved")).toBeOnTheScreen();
  });
});
