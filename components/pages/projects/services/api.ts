import { baseApi } from "@/services/api/baseApi";
import type { Project, RequestBody } from "@/services/api/types";

const projectsApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    createProject: builder.mutation<Project, RequestBody<"/projects", "post">>({
      query: (data) => ({ url: "/projects", method: "POST", data }),
      invalidatesTags: ["projects", "users", "faceProfiles"],
    }),
    updateProject: builder.mutation<Project, { projectId: string; changes: RequestBody<"/projects/{id}", "patch"> }>({
      query: ({ projectId, changes }) => ({ url: `/projects/${projectId}`, method: "PATCH", data: changes }),
      invalidatesTags: ["projects", "users", "faceProfiles"],
    }),
    changeProjectStatus: builder.mutation<Project, { projectId: string; action: "close" | "reopen" }>({
      query: ({ projectId, action }) => ({ url: `/projects/${projectId}/${action}`, method: "POST" }),
      invalidatesTags: ["projects", "faceProfiles"],
    }),
  }),
});

export const { useChangeProjectStatusMutation, useCreateProjectMutation, useUpdateProjectMutation } = projectsApi;
