import { ProjectEditor, ProjectForm } from "@/components/pages/projects";
import type { RootScreenProps } from "@/constants/routes";

export function ProjectEditorScreen({ route }: RootScreenProps<"ProjectEditor">) {
  return route.params ? <ProjectEditor projectId={route.params.projectId} /> : <ProjectForm />;
}
