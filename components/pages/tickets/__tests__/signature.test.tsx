import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { renderTicket } from "@/dev/testing/renderTicket";
import { fillField, pressButton } from "@/dev/testing/userActions";

async function openPad() {
  const app = await renderTicket("foreman");
  await pressButton(/Customer signature/);
  await fillField("Full name", "Morgan Ellis");
  await pressButton("Continue to sign");
  return app;
}

async function drawStroke(length: number) {
  const pad = await screen.findByTestId("signature-pad");
  await fireEvent(pad, "responderGrant", { nativeEvent: { locationX: 10, locationY: 50 } });
  await fireEvent(pad, "responderMove", { nativeEvent: { locationX: 10 + length, locationY: 50 } });
  await fireEvent(pad, "responderRelease");
}

test("asks for the signer's name before the pad", async () => {
  await renderTicket("foreman");
  await pressButton(/Customer signature/);

  await pressButton("Continue to sign");

  expect(await screen.findByText("This is required.")).toBeOnTheScreen();
});

test("states on the pad what signing confirms", async () => {
  await openPad();

  expect(await screen.findByText(/confirms the hours, materials and equipment on this ticket only/)).toBeOnTheScreen();
});

test("refuses a dot", async () => {
  const { listUploadedItems } = await openPad();
  await drawStroke(2);

  await pressButton("Sign ticket");

  expect(await screen.findByText("A dot is not a signature. Sign your name.")).toBeOnTheScreen();
  expect(listUploadedItems()).toEqual([]);
});

test("refuses a cleared pad", async () => {
  await openPad();
  await drawStroke(120);
  await pressButton("Clear");

  await pressButton("Sign ticket");

  expect(await screen.findByText("Sign in the box first.")).toBeOnTheScreen();
});

test("returns from the pad to the signer's name on Android's back gesture", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await openPad();
  const [, lastListener] = addListener.mock.lastCall!;

  await act(() => Reflect.apply(lastListener, undefined, []));

  expect(await screen.findByLabelText("Full name")).toHaveDisplayValue("Morgan Ellis");
});

test("signs the lines that the signer read, not one that arrived since", async () => {
  const { ticket, pushGateway, listUploadedItems } = await openPad();
  ticket.materials.push({ ...ticket.materials[0]!, id: "later-line", item: "Rebar" });
  await act(() => pushGateway.emitMessage({ type: "change", topic: "tickets" }));
  await screen.findByText("Rebar", { includeHiddenElements: true });
  await drawStroke(120);

  await pressButton("Sign ticket");

  const snapshot = { lines: [{ item: "Concrete mix" }], totalCents: 3750 };
  await waitFor(() => expect(listUploadedItems()).toMatchObject([{ type: "ticket_sign", snapshot }]));
});

test("locks the ticket offline, and holds its PDF until it has synced", async () => {
  const { network } = await openPad();
  await act(() => network.setConnected(false));
  await drawStroke(120);

  await pressButton("Sign ticket");

  expect(await screen.findByText("Signed by Morgan Ellis")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Share PDF" })).toBeDisabled();
});
