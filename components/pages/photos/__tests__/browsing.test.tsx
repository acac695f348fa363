import { randomUUID } from "node:crypto";

import { act, screen, waitFor } from "@testing-library/react-native";

import { CONVERTED_IMAGE } from "@/dev/photos/testPhotoDevices";
import { DOWNLOADED_IMAGE } from "@/dev/server/photos";
import { HttpError } from "@/dev/server/route";
import { listReceivedItems } from "@/dev/testing/syncItems";
import { fillField, pressButton, pressRadio } from "@/dev/testing/userActions";
import { flushSyncQueue } from "@/services/sync";

import { renderPhotos } from "./renderPhotos";

const TILE_NAME = /photo by/;

async function takePhoto() {
  await pressButton("Take photo");
  await screen.findByText("New photo");
  await pressRadio("Safety");
  await pressButton("Save photo");
}

async function editNote(note: string) {
  await pressButton(TILE_NAME);
  await pressButton("Edit");
  await fillField("Note (optional)", note);
  await pressButton("Save");
  await screen.findByText(note);
  await pressButton("Back");
}

describe("the grid", () => {
  test("does not tell a user without a project to tap the camera", async () => {
    await renderPhotos({ prepare: ({ server: { database } }) => database.projects.splice(0) });

    expect(await screen.findByRole("heading", { name: "No photos here yet" })).toBeOnTheScreen();
  });

  test("names the year in the heading of an earlier year", async () => {
    await renderPhotos({ photos: [{ takenAt: "2020-10-08T18:00:00Z" }] });

    expect(await screen.findByRole("heading", { name: "Oct 8, 2020" })).toBeOnTheScreen();
  });

  test("filters stored and queued photos by category", async () => {
    const { server } = await renderPhotos({ photos: [{ category: "issue" }, { category: "delivery" }] });
    server.failRequests("post", "/sync");
    await takePhoto();
    await screen.findByRole("button", { name: /Waiting$/ });

    await pressRadio("Issue");

    expect(await screen.findByRole("button", { name: TILE_NAME })).toHaveAccessibleName(/^Issue/);
  });

  test("caches a downloaded thumbnail encrypted", async () => {
    const { cacheFiles } = await renderPhotos({ photos: [{}] });

    await waitFor(() => expect(cacheFiles.files.size).toBe(1));

    expect(Buffer.from([...cacheFiles.files.values()][0]!.bytes).includes(DOWNLOADED_IMAGE)).toBe(false);
  });

  test("keeps a synced photo when the list cannot be fetched again", async () => {
    const { server } = await renderPhotos();
    server.failRequests("get", "/photos", "network_error");

    await takePhoto();

    await screen.findByText(/^Offline/);
    expect(screen.getByRole("button", { name: /Synced$/ })).toBeOnTheScreen();
  });
});

describe("the viewer", () => {
  test("sends only the edited field", async () => {
    const { server } = await renderPhotos({ role: "foreman", photos: [{}] });

    await editNote("East wall");

    await screen.findByRole("button", { name: /East wall, Synced$/ });
    expect(listReceivedItems(server)[0]).not.toHaveProperty("category");
  });

  test("offers a worker no edit of a colleague's photo", async () => {
    await renderPhotos({ photos: [{}] });

    await pressButton(TILE_NAME);

    await screen.findByText("Dana Whitt");
    expect(screen.queryByRole("button", { name: /Edit|Mark up/ })).not.toBeOnTheScreen();
  });

  test("denies a link to another company's photo", async () => {
    await renderPhotos({ url: `hourbeam://photos/${randomUUID()}` });

    expect(await screen.findByText("Access denied")).toBeOnTheScreen();
  });

  test("leads to a retry of a refused file", async () => {
    const { server } = await renderPhotos();
    const endRefusal = server.failRequests("put", "/photos/{id}/original", new HttpError(413, "server_error"));
    await takePhoto();
    await pressButton(/Not sent$/);
    await pressButton("See why it was not sent");
    await screen.findByText("The file is larger than 10 MB.");
    endRefusal();

    await pressButton("Retry");

    expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
  });

  test("leads to the deletion of a refused file, which discards the server's row", async () => {
    const { server } = await renderPhotos();
    server.failRequests("put", "/photos/{id}/original", new HttpError(400, "invalid_image"));
    await takePhoto();
    await pressButton(/Not sent$/);
    await pressButton("See why it was not sent");

    await pressButton("Delete");
    await pressButton("Delete picture");

    await screen.findByText("Everything is synced");
    expect(server.database.photos).toMatchObject([{ isDiscarded: true }]);
  });
});

describe("offline", () => {
  async function renderWithQueuedPhoto() {
    const app = await renderPhotos();
    await act(() => app.network.setConnected(false));
    await takePhoto();
    return app;
  }

  test("a photo and its edit count as one item", async () => {
    await renderWithQueuedPhoto();

    await editNote("East wall");

    await screen.findByRole("button", { name: /East wall, Waiting$/ });
    expect(screen.getByText("1 item waiting to sync")).toBeOnTheScreen();
  });

  test("a photo that synced while its list was closed is still listed", async () => {
    const { network, restartApp } = await renderWithQueuedPhoto();
    await screen.findByRole("button", { name: TILE_NAME });
    const store = await restartApp("hourbeam://more");
    await act(() => network.setConnected(true));
    await act(() => store.dispatch(flushSyncQueue()));
    await act(() => network.setConnected(false));

    await restartApp("hourbeam://photos");
    await pressRadio("Safety");

    expect(await screen.findByRole("button", { name: /^Safety photo.*Synced$/ })).toBeOnTheScreen();
  });

  test("a queued photo can be shared after a restart", async () => {
    const { restartApp, sharing } = await renderWithQueuedPhoto();
    await screen.findByRole("button", { name: TILE_NAME });
    await restartApp("hourbeam://photos");

    await pressButton(TILE_NAME);
    await pressButton("Share photo");

    await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
    expect(Buffer.from(sharing.shareFile.mock.calls[0]![0].bytes)).toEqual(CONVERTED_IMAGE);
  });
});
