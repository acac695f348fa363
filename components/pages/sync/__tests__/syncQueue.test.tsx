import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { setAppState } from "@/dev/testing/appState";
import { holdNextResponse } from "@/dev/testing/heldResponse";
import { renderApp } from "@/dev/testing/renderApp";
import { createShiftInputs, enqueueAndWait, enqueueShift, resolveRejections } from "@/dev/testing/syncItems";
import type { TestPhone } from "@/dev/testing/testPhone";
import { pressButton } from "@/dev/testing/userActions";
import { enqueueSyncItem } from "@/services/sync";
import { calculateBackoffMs } from "@/services/sync/backoff";

jest.mock("@/services/sync/backoff");

const SYNC_URL = "hourbeam://sync";
const SYNCED_TITLE = "Everything is synced";

// A retry would otherwise drain the queue and hide a trigger that does not work.
beforeEach(() => jest.mocked(calculateBackoffMs).mockReturnValue(3_600_000));

async function renderWithPendingShift(url?: string, prepare?: (phone: TestPhone) => void) {
  const app = await renderApp({ role: "worker", url, prepare });
  const endFailure = app.server.failRequests("post", "/sync", "network_error");
  await act(() => enqueueShift(app.store, app.server.database.projects[0]?.id));
  return { ...app, endFailure };
}

async function renderWithRejectedItem(url?: string) {
  const app = await renderApp({ role: "worker", url });
  await act(() => enqueueAndWait(app.store, createShiftInputs().clockOut));
  return app;
}

describe("the banner", () => {
  test("counts punches and not logged attempts", async () => {
    const { store } = await renderWithPendingShift();

    await act(() => enqueueAndWait(store, { type: "face_mismatch", faceScore: 0.4 }));

    expect(await screen.findByText("3 items waiting to sync")).toBeOnTheScreen();
  });

  test("appears during a first upload only once that upload is slow", async () => {
    const { server, store } = await renderApp({ role: "worker" });
    await screen.findByRole("button", { name: "CLOCK IN" });
    holdNextResponse(server, "post", "/sync");

    await act(() => store.dispatch(enqueueSyncItem(createShiftInputs().clockIn)));

    expect(screen.queryByText("1 item waiting to sync")).not.toBeOnTheScreen();
    expect(await screen.findByText("1 item waiting to sync")).toBeOnTheScreen();
  });

  test("opens the list, which gives the reason for a rejection", async () => {
    await renderWithRejectedItem();

    await userEvent.press(await screen.findByText("1 item was not accepted"));

    expect(await screen.findByText("The clock-in for this shift was not accepted.")).toBeOnTheScreen();
    expect(screen.getByText("In review")).toBeOnTheScreen();
  });
});

describe("the list", () => {
  test("shows each pending punch and why it is waiting", async () => {
    await renderWithPendingShift(SYNC_URL);

    expect(await screen.findAllByText("Waiting")).toHaveLength(3);
    expect(screen.getByText(/Oak Street Apartments/)).toBeOnTheScreen();
    expect(screen.getByText("No connection")).toBeOnTheScreen();
  });

  test("says so when Sync now fails", async () => {
    await renderWithPendingShift(SYNC_URL);

    await pressButton("Sync now");

    expect(await screen.findByText("Check your signal and try again.")).toBeOnTheScreen();
  });

  test("lets the user remove a rejection only after the PM has dismissed it", async () => {
    const { server } = await renderWithRejectedItem(SYNC_URL);
    await screen.findByText("In review");
    expect(screen.queryByText("Remove from this list")).not.toBeOnTheScreen();
    resolveRejections(server, { resolution: "dismissed", resolutionReason: "Entered by hand" });
    await setAppState("active");
    await screen.findByText("Your project manager’s reason: Entered by hand");

    await pressButton("Remove from this list");

    expect(await screen.findByText(SYNCED_TITLE)).toBeOnTheScreen();
  });
});

describe("the queue drains", () => {
  test("on Sync now", async () => {
    const { endFailure } = await renderWithPendingShift(SYNC_URL);
    endFailure();

    await pressButton("Sync now");

    expect(await screen.findByText(SYNCED_TITLE)).toBeOnTheScreen();
  });

  test("on reconnect", async () => {
    const { network, endFailure } = await renderWithPendingShift(SYNC_URL);
    await act(() => network.setConnected(false));
    endFailure();

    await act(() => network.setConnected(true));

    expect(await screen.findByText(SYNCED_TITLE)).toBeOnTheScreen();
  });

  test("on foreground while the OS wrongly reports no connection", async () => {
    const { endFailure } = await renderWithPendingShift(SYNC_URL, ({ network }) => {
      network.addListener = (listener) => {
        listener(false);
        return () => undefined;
      };
    });
    endFailure();

    await setAppState("active");

    expect(await screen.findByText(SYNCED_TITLE)).toBeOnTheScreen();
  });

  test("after the backoff, with no other trigger", async () => {
    jest.mocked(calculateBackoffMs).mockReturnValue(50);
    const { endFailure } = await renderWithPendingShift(SYNC_URL);
    await waitFor(() => expect(calculateBackoffMs).toHaveBeenCalledWith(6));

    endFailure();

    expect(await screen.findByText(SYNCED_TITLE)).toBeOnTheScreen();
  });
});
