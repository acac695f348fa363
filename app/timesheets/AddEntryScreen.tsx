import { AddEntry } from "@/components/pages/timesheets";
import type { RootScreenProps } from "@/constants/routes";

export function AddEntryScreen({ route }: RootScreenProps<"AddEntry">) {
  return <AddEntry {...route.params} />;
}
