import { baseApi, OTHERS_TIME_TAG } from "@/services/api/baseApi";
import { fetchAllPages } from "@/services/api/pagination";
import type { FaceTemplate, Schemas } from "@/services/api/types";
import { FACE_MODEL_VERSION } from "@/services/face/embedding";
import type { AppThunk, RootState } from "@/services/redux/store";

/** At full precision, 500 templates exceed `MAX_QUERY_JSON_LENGTH`. Rounding moves a score by less than 0.001. */
const TEMPLATE_FRACTION_DIGITS = 4;
const TEMPLATES_CACHE_KEY = "getCrewTemplates";

export type CrewStatus = Schemas["CrewStatus"];
type TemplateVectorsByUserId = Record<string, number[]>;

function compactTemplates(templates: FaceTemplate[]): TemplateVectorsByUserId {
  return Object.fromEntries(
    templates
      .filter(({ modelVersion }) => modelVersion === FACE_MODEL_VERSION)
      .map(({ userId, templateVector }) => [
        userId,
        templateVector.map((value) => Number(value.toFixed(TEMPLATE_FRACTION_DIGITS))),
      ]),
  );
}

/** What a foreman's phone needs to punch for a crew with no network. */
export const crewApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getCrewStatus: builder.query<CrewStatus, string>({
      query: (projectId) => ({ url: `/projects/${projectId}/crew-status` }),
      providesTags: ["projects", OTHERS_TIME_TAG, "users"],
    }),
    getCrewTemplates: builder.query<TemplateVectorsByUserId, void>({
      async queryFn(_arg, _api, _options, baseQuery) {
        const result = await fetchAllPages<FaceTemplate>(baseQuery, { url: "/face-profiles" });
        return "error" in result ? result : { data: compactTemplates(result.data) };
      },
      serializeQueryArgs: () => TEMPLATES_CACHE_KEY,
      providesTags: ["faceProfiles", "projects"],
    }),
  }),
});

export const { useGetCrewStatusQuery, useGetCrewTemplatesQuery } = crewApi;

export function selectCrewMemberName(state: RootState, userId: string | null | undefined): string | undefined {
  return crewApi.util
    .selectCachedArgsForQuery(state, "getCrewStatus")
    .flatMap((projectId) => crewApi.endpoints.getCrewStatus.select(projectId)(state).data?.members ?? [])
    .find((member) => member.userId === userId)?.name;
}

/** The read cache would otherwise keep the templates until sign-out. */
export function removeCachedCrewTemplates(): AppThunk {
  return (_dispatch, _getState, { crashReporter, readCache }) => {
    readCache.removeQuery(TEMPLATES_CACHE_KEY).catch(crashReporter.recordError);
  };
}
