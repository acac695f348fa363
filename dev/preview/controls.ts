import type { PreviewDependencies } from "@/dev/preview/dependencies";
import type { AppStore } from "@/services/redux/store";
import { closeSession, signInWithToken } from "@/services/session/sessionThunks";

export type PreviewControls = ReturnType<typeof createPreviewControls>;

declare global {
  interface Window {
    /** Set once the preview has started. */
    hourbeam: PreviewControls;
  }
}

/** What the toolbar and Playwright can change. */
export function createPreviewControls({ face, location, network }: PreviewDependencies, store: AppStore) {
  return {
    async signInWithToken(token: string): Promise<void> {
      await store.dispatch(closeSession(null));
      await store.dispatch(signInWithToken(token));
    },
    signOut: () => store.dispatch(closeSession(null)),
    setConnected: network.setConnected,
    setCameraPermission: face.setPermission,
    setFaceCondition: face.setCondition,
    setFaceModelFault: face.setModelFault,
    setFacePerson: face.setPerson,
    setFix: location.setFix,
    setLocationPermission: location.setPermission,
    setLocationServiceEnabled: location.setServiceEnabled,
  };
}
