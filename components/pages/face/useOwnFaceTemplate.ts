import { useGetOwnFaceProfileQuery } from "@/services/api/offlineQueries";
import { FACE_MODEL_VERSION } from "@/services/face/embedding";

export type FaceTemplateState = { refetch: () => unknown } & (
  | { status: "enrolled"; templateVector: number[] }
  | { status: "loading" | "not_enrolled" | "unavailable"; templateVector?: undefined }
);

/** Returns the signed-in user's template, from the read cache when offline. `unavailable` means it was never loaded. */
export function useOwnFaceTemplate(): FaceTemplateState {
  const { data: profile, isError, refetch } = useGetOwnFaceProfileQuery();

  if (profile === undefined) return { status: isError ? "unavailable" : "loading", refetch };
  if (profile?.modelVersion !== FACE_MODEL_VERSION) return { status: "not_enrolled", refetch };
  return { status: "enrolled", templateVector: profile.templateVector, refetch };
}
