export { ProjectEditor } from "./ProjectEditor";
export { ProjectForm } from "./ProjectForm";
export { ProjectList } from "./ProjectList";
