import { act } from "@testing-library/react-native";

import { createPhoto } from "@/dev/server/photos";
import { renderApp } from "@/dev/testing/renderApp";
import { waitUntilIdle } from "@/dev/testing/startApp";

import type { Photo } from "../services/api";

type RenderOptions = Partial<Parameters<typeof renderApp>[0]> & { photos?: Partial<Photo>[] };

/** Opens the Photos tab with `photos` in the default project. */
export async function renderPhotos({ photos = [], prepare, ...options }: RenderOptions = {}) {
  const app = await renderApp({
    role: "worker",
    url: "hourbeam://photos",
    ...options,
    prepare(phone) {
      const { database } = phone.server;
      database.photos = photos.map((photo) => createPhoto({ projectId: database.projects[0]!.id, ...photo }));
      return prepare?.(phone);
    },
  });
  await act(() => waitUntilIdle(app.store));
  return app;
}
