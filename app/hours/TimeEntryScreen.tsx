import { EntryDetail } from "@/components/pages/hours";
import type { RootScreenProps } from "@/constants/routes";

export function TimeEntryScreen({ route }: RootScreenProps<"TimeEntry">) {
  return <EntryDetail entryId={route.params.entryId} />;
}
