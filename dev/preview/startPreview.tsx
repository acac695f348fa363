import { registerRootComponent } from "expo";
import { createRoot } from "react-dom/client";
import { Provider } from "react-redux";

import { createApp } from "@/app/createApp";
import { FacePanel } from "@/dev/face/FacePanel";
import { AccountPanel } from "@/dev/preview/AccountPanel";
import { createPreviewControls } from "@/dev/preview/controls";
import { createPreviewDependencies } from "@/dev/preview/dependencies";
import { DisplayPanel } from "@/dev/preview/DisplayPanel";
import { applyFontScale } from "@/dev/preview/fontScale";
import { LocationPanel } from "@/dev/preview/LocationPanel";
import { NetworkPanel } from "@/dev/preview/NetworkPanel";
import { createToolbarContainer } from "@/dev/preview/phoneFrame";
import { createStore } from "@/services/redux/store";
import { restoreSession } from "@/services/session";

export async function startPreview(): Promise<void> {
  applyFontScale();
  const dependencies = createPreviewDependencies();
  const store = createStore(dependencies);
  const controls = createPreviewControls(dependencies, store);
  registerRootComponent(createApp(dependencies, store));
  await store.dispatch(restoreSession());
  window.hourbeam = controls;

  const toolbarContainer = createToolbarContainer();
  if (toolbarContainer !== null) {
    createRoot(toolbarContainer).render(
      <Provider store={store}>
        <AccountPanel controls={controls} />
        <LocationPanel location={dependencies.location} />
        <FacePanel face={dependencies.face} />
        <NetworkPanel network={dependencies.network} />
        <DisplayPanel />
      </Provider>,
    );
  }
}
