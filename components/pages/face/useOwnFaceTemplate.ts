import { useGetOwnFaceProfileQuery } from "@/services/api/offlineQueries";
import { FACE_MODEL_VERSION } from "@/services/face/embedding";
import { useCurrentUser } from "@/services/session";

import { needsAdminReset } from "./faceStatus";

export type FaceTemplateState = { refetch: () => unknown } & (
  | { status: "enrolled"; templateVector: number[] }
  | { status: "loading" | "not_enrolled" | "reset_required" | "unavailable"; templateVector?: undefined }
);

/** Returns the signed-in user's template, from the read cache when offline. `unavailable` means it was never loaded. */
export function useOwnFaceTemplate(): FaceTemplateState {
  const user = useCurrentUser();
  const { data: profile, isError, refetch } = useGetOwnFaceProfileQuery();

  if (profile === undefined) return { status: isError ? "unavailable" : "loading", refetch };
  if (profile?.modelVersion !== FACE_MODEL_VERSION) {
    return { status: needsAdminReset(user) ? "reset_required" : "not_enrolled", refetch };
  }
  return { status: "enrolled", templateVector: profile.templateVector, refetch };
}
