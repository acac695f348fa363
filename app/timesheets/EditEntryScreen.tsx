import { EditEntry } from "@/components/pages/timesheets";
import type { RootScreenProps } from "@/constants/routes";

export function EditEntryScreen({ route }: RootScreenProps<"EditEntry">) {
  return <EditEntry {...route.params} />;
}
