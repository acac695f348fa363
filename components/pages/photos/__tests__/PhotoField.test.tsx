import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { useForm } from "react-hook-form";
import { Provider as StoreProvider } from "react-redux";

import { createPhoto } from "@/dev/server/photos";
import { renderScreen } from "@/dev/testing/renderScreen";
import { startSignedInApp } from "@/dev/testing/startApp";
import { createFixNearSite } from "@/dev/testing/testPhone";
import { pressButton } from "@/dev/testing/userActions";
import { DependenciesContext } from "@/services/dependencies";
import { selectQueueRecords } from "@/services/sync";

import { PhotoField } from "../field/PhotoField";

function TestForm({ projectId }: { projectId: string }) {
  const { control } = useForm({ defaultValues: { photoIds: [] as string[] } });
  return (
    <PhotoField control={control} name="photoIds" label="Photos" projectId={projectId} category="issue" maxCount={2} />
  );
}

async function renderField() {
  const app = await startSignedInApp();
  const projectId = app.server.database.projects[0]!.id;
  await renderScreen(
    <DependenciesContext value={app}>
      <StoreProvider store={app.store}>
        <TestForm projectId={projectId} />
      </StoreProvider>
    </DependenciesContext>,
  );
  await pressButton("Add photo");
  return { ...app, projectId };
}

test("a photo taken offline is queued in the field's project and category", async () => {
  const { network, projectId, store } = await renderField();
  network.setConnected(false);

  await pressButton("Take photo");

  await screen.findByRole("button", { name: "Remove photo 1" });
  expect(selectQueueRecords(store.getState())).toMatchObject([{ item: { projectId, category: "issue" } }]);
});

test("a fix that arrives after the photo is queued follows as an update", async () => {
  const { location, network, store } = await renderField();
  const fix = createFixNearSite({ distanceM: 20 });
  network.setConnected(false);
  location.setFix(null);
  await pressButton("Take photo");
  await screen.findByRole("button", { name: "Remove photo 1" });

  await act(() => location.setFix(fix));

  const expectedItem = { type: "photo_update", lat: fix.lat, lng: fix.lng };
  await waitFor(() => expect(selectQueueRecords(store.getState())[1]?.item).toMatchObject(expectedItem));
});

test("no more than maxCount photos are linked", async () => {
  const { projectId, server } = await renderField();
  server.database.photos = Array.from({ length: 3 }, () => createPhoto({ projectId }));
  await pressButton("Project photos");

  for (const tile of await screen.findAllByRole("checkbox")) {
    await userEvent.press(tile);
  }
  await pressButton("Done");

  expect(screen.getAllByRole("button", { name: /^Open photo/ })).toHaveLength(2);
});

test("removing a photo unlinks it and leaves it in the project", async () => {
  const { server } = await renderField();
  await pressButton("Take photo");

  await pressButton("Remove photo 1");

  expect(screen.queryByRole("button", { name: "Open photo 1" })).not.toBeOnTheScreen();
  expect(server.database.photos).toHaveLength(1);
});

test("the library selection is limited to the remaining count", async () => {
  const { imagePicker } = await renderField();
  await pressButton("Take photo");
  await screen.findByRole("button", { name: "Remove photo 1" });

  await pressButton("Add photo");
  await pressButton("Choose from library");

  await screen.findByRole("button", { name: "Remove photo 2" });
  expect(imagePicker.pickImages).toHaveBeenLastCalledWith("library", 1);
});
