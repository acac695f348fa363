import { screen, waitFor } from "@testing-library/react-native";

import { PICKED_IMAGE } from "@/dev/photos/testPhotoDevices";
import { listReceivedItems } from "@/dev/testing/syncItems";
import { pressButton, pressRadio } from "@/dev/testing/userActions";

import { renderPhotos } from "./renderPhotos";

const DATED_IMAGE = {
  ...PICKED_IMAGE,
  exif: { DateTimeOriginal: "2020:10:08 11:00:00", OffsetTimeOriginal: "-07:00" },
};

function renderWithTwoLibraryImages() {
  return renderPhotos({
    prepare: ({ imagePicker }) => imagePicker.pickImages.mockResolvedValueOnce([DATED_IMAGE, PICKED_IMAGE]),
  });
}

test("the photos of one selection share their details and keep their own times", async () => {
  const { server } = await renderWithTwoLibraryImages();
  await pressButton("Choose from library");
  await screen.findByText("2 new photos");
  await pressRadio("Before");

  await pressButton("Save 2 photos");

  await waitFor(() => expect(screen.getAllByRole("button", { name: /^Before photo.*Synced$/ })).toHaveLength(2));
  expect(listReceivedItems(server)).toMatchObject([{ takenAt: "2020-10-08T18:00:00.000Z" }, { isImported: true }]);
});

test("an undecodable file is skipped and the other is kept", async () => {
  const { imagePicker } = await renderWithTwoLibraryImages();
  imagePicker.convertToJpeg.mockRejectedValueOnce(new Error("Decoding failed"));

  await pressButton("Choose from library");

  expect(await screen.findByText(/^1 file was left out/)).toBeOnTheScreen();
  expect(await screen.findByText("New photo")).toBeOnTheScreen();
});

test("an unsaved selection reopens together after a restart, apart from a later photo", async () => {
  const { restartApp } = await renderWithTwoLibraryImages();
  for (const buttonName of ["Choose from library", "Back", "Take photo", "Back"]) {
    await pressButton(buttonName);
  }

  await restartApp("hourbeam://photos");
  await pressButton("Finish saving 3 photos");

  expect(await screen.findByText("2 new photos")).toBeOnTheScreen();
});

test("a discarded selection leaves no file", async () => {
  const { documentFiles } = await renderWithTwoLibraryImages();
  await pressButton("Choose from library");

  await pressButton("Discard photos");
  await pressButton("Discard photos");

  await screen.findByText("No photos yet – tap camera");
  expect(documentFiles.files.size).toBe(0);
});
