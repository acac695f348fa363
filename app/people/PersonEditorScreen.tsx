import { PersonEditor, PersonForm } from "@/components/pages/people";
import type { RootScreenProps } from "@/constants/routes";

export function PersonEditorScreen({ route }: RootScreenProps<"PersonEditor">) {
  return route.params ? <PersonEditor userId={route.params.userId} /> : <PersonForm />;
}
