import { renderHook, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { ReasonSheet, useHardwareBack } from "@/components/common";
import { renderScreen } from "@/dev/testing/renderScreen";
import { fillField, pressButton } from "@/dev/testing/userActions";

async function renderReasonSheet() {
  const callbacks = { onConfirm: jest.fn(), onClose: jest.fn() };
  await renderScreen(<ReasonSheet isVisible title="Void entry" confirmLabel="Void" {...callbacks} />);
  return callbacks;
}

async function submitReason(reason: string) {
  await fillField("Reason", reason);
  await pressButton("Void");
}

afterEach(() => jest.restoreAllMocks());

test("a reason sheet submits the trimmed reason and closes", async () => {
  const { onConfirm, onClose } = await renderReasonSheet();

  await submitReason(" Duplicate ");

  expect(onConfirm).toHaveBeenCalledWith("Duplicate");
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("a reason sheet refuses a blank reason", async () => {
  const { onConfirm } = await renderReasonSheet();

  await submitReason("  ");

  expect(await screen.findByText("This is required.")).toBeOnTheScreen();
  expect(onConfirm).not.toHaveBeenCalled();
});

test("a reason sheet stays open with its text when the request fails", async () => {
  const { onConfirm, onClose } = await renderReasonSheet();
  onConfirm.mockRejectedValue({ status: null, code: "network_error", detail: "" });

  await submitReason("Duplicate");

  expect(await screen.findByText("Check your signal and try again.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Duplicate");
  expect(onClose).not.toHaveBeenCalled();
});

test("pressing the backdrop closes an unchanged sheet", async () => {
  const { onClose } = await renderReasonSheet();

  await pressButton("Hide panel");

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("pressing the backdrop does not discard typed text", async () => {
  const { onClose } = await renderReasonSheet();
  await fillField("Reason", "Duplicate");

  await pressButton("Hide panel");

  expect(onClose).not.toHaveBeenCalled();
});

describe("Android's back button", () => {
  let listeners: Parameters<typeof BackHandler.addEventListener>[1][];

  /** Like React Native, calls the newest listener first. Returns whether one handled the press. */
  function pressBackButton() {
    return listeners.some((listener) => Reflect.apply(listener, undefined, []));
  }

  beforeEach(() => {
    listeners = [];
    jest.replaceProperty(Platform, "OS", "android");
    jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
      listeners.unshift(listener);
      return { remove: () => void (listeners = listeners.filter((other) => other !== listener)) };
    });
  });

  test("closes the sheet instead of the screen", async () => {
    const { onClose } = await renderReasonSheet();

    expect(pressBackButton()).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test("does not discard typed text", async () => {
    const { onClose } = await renderReasonSheet();
    await fillField("Reason", "Duplicate");

    expect(pressBackButton()).toBe(true);
    expect(onClose).not.toHaveBeenCalled();
  });

  test("reaches the upper sheet after the lower one has rendered again", async () => {
    const closedSheets: string[] = [];
    const lowerSheet = await renderHook(() => useHardwareBack(() => closedSheets.push("lower")));
    await renderHook(() => useHardwareBack(() => closedSheets.push("upper")));
    await lowerSheet.rerender(undefined);

    pressBackButton();

    expect(closedSheets).toEqual(["upper"]);
  });
});
