import type { FeatureRoutes } from "@/app/featureRoutes";
import { ProjectList } from "@/components/pages/projects";

import { ProjectEditorScreen } from "./ProjectEditorScreen";

export const projectRoutes: FeatureRoutes = {
  screens: [
    { name: "Projects", component: ProjectList, path: "projects", minimumRole: "pm" },
    { name: "ProjectEditor", component: ProjectEditorScreen, path: "projects/:projectId", minimumRole: "pm" },
  ],
  menuItems: [
    { section: "company", minimumRole: "pm", screen: "Projects", icon: "helmet-safety", labelKey: "projects.title" },
  ],
};
