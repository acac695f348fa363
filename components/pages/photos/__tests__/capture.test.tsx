import { act, screen, waitFor } from "@testing-library/react-native";

import { PICKED_IMAGE } from "@/dev/photos/testPhotoDevices";
import { createProject, createTimeEntry } from "@/dev/server/factories";
import { listReceivedItems } from "@/dev/testing/syncItems";
import { createFixNearSite } from "@/dev/testing/testPhone";
import { fillField, pressButton, pressRadio } from "@/dev/testing/userActions";

import { renderPhotos } from "./renderPhotos";

async function saveAsIssue() {
  await screen.findByText("New photo");
  await pressRadio("Issue");
  await pressButton("Save photo");
  await screen.findByRole("button", { name: /^Issue photo by Ana Reyes.*Synced$/ });
}

test("a photo is saved to the project that the user is clocked into", async () => {
  const project = createProject({ name: "Mesa Clinic" });
  const { server } = await renderPhotos({
    prepare({ server: { database }, user }) {
      database.projects.push(project);
      database.timeEntries.push(
        createTimeEntry({ userId: user.id, projectId: project.id, inAt: new Date().toISOString() }),
      );
    },
  });

  await pressButton("Take photo");
  await saveAsIssue();

  expect(listReceivedItems(server)).toMatchObject([{ projectId: project.id, category: "issue" }]);
});

test("a user who is not clocked in gets the project at the photo's position", async () => {
  const { server } = await renderPhotos({
    prepare: ({ server: { database } }) => database.projects.unshift(createProject({ siteLat: 0, siteLng: 0 })),
  });

  await pressButton("Take photo");
  await saveAsIssue();

  expect(listReceivedItems(server)).toMatchObject([{ projectId: server.database.projects[1]!.id }]);
});

test("the project picker omits a closed project", async () => {
  await renderPhotos({
    prepare: ({ server: { database } }) =>
      database.projects.push(
        createProject({ name: "Mesa Clinic" }),
        createProject({ name: "Elm School", status: "closed" }),
      ),
  });
  await pressButton("Take photo");
  await screen.findByText("New photo");

  await pressButton(/^Project/);

  expect(await screen.findByRole("radio", { name: /Mesa Clinic/ })).toBeOnTheScreen();
  expect(screen.queryByRole("radio", { name: /Elm School/ })).not.toBeOnTheScreen();
});

test("a category is required", async () => {
  await renderPhotos();
  await pressButton("Take photo");

  await pressButton("Save photo");

  expect(await screen.findByText("Choose a category.")).toBeOnTheScreen();
});

test("a photo saves with null coordinates while the location provider is silent, and a late fix follows", async () => {
  const { location, server } = await renderPhotos({ prepare: (phone) => phone.location.setFix(null) });
  const fix = createFixNearSite({ distanceM: 20 });
  await pressButton("Take photo");
  await saveAsIssue();

  await act(() => location.setFix(fix));

  const { lat, lng } = fix;
  await waitFor(() =>
    expect(listReceivedItems(server)).toMatchObject([
      { lat: null, lng: null },
      { type: "photo_update", lat, lng },
    ]),
  );
});

test("a fix that arrives while the form is open is saved", async () => {
  const { location, server } = await renderPhotos({ prepare: (phone) => phone.location.setFix(null) });
  const fix = createFixNearSite({ distanceM: 20 });
  await pressButton("Take photo");
  await screen.findByText("No location");

  await act(() => location.setFix(fix));
  await saveAsIssue();

  expect(listReceivedItems(server)).toMatchObject([{ lat: fix.lat, lng: fix.lng }]);
});

test("a library photo without EXIF data does not get the phone's position", async () => {
  const { server } = await renderPhotos();

  await pressButton("Choose from library");
  await saveAsIssue();

  expect(listReceivedItems(server)).toMatchObject([{ isImported: true, lat: null }]);
});

test("a library photo without EXIF data is labeled as imported", async () => {
  await renderPhotos();

  await pressButton("Choose from library");

  expect(await screen.findByText("Imported")).toBeOnTheScreen();
});

test("the picker's unencrypted file is deleted even if it cannot be decoded", async () => {
  const { imagePicker } = await renderPhotos();
  imagePicker.convertToJpeg.mockRejectedValue(new Error("Decoding failed"));

  await pressButton("Choose from library");

  await screen.findByText("The file is damaged or is not a picture.");
  expect(imagePicker.removeImage).toHaveBeenCalledWith(PICKED_IMAGE.uri);
});

test("a blocked camera offers the system settings", async () => {
  const { system } = await renderPhotos({ prepare: ({ face }) => face.setPermission("blocked") });
  await pressButton("Take photo");

  await pressButton("Settings");

  expect(system.openSettings).toHaveBeenCalled();
});

test("an unsaved photo and its note survive a restart", async () => {
  const { restartApp, server } = await renderPhotos();
  await pressButton("Take photo");
  await fillField("Note (optional)", "East wall");
  await pressButton("Back");

  await restartApp("hourbeam://photos");
  await pressButton("Finish saving 1 photo");
  await saveAsIssue();

  expect(server.database.photos).toMatchObject([{ note: "East wall", syncState: "synced" }]);
});

test("a photo taken while Android killed the app is recovered without opening the Photos tab", async () => {
  const { documentFiles, restartApp } = await renderPhotos({
    url: "hourbeam://more",
    prepare: ({ imagePicker }) => imagePicker.recoverImages.mockResolvedValueOnce([PICKED_IMAGE]),
  });
  await waitFor(() => expect(documentFiles.files.size).toBe(2));

  await restartApp("hourbeam://photos");

  expect(await screen.findByText("Finish saving 1 photo")).toBeOnTheScreen();
});
