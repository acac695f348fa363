import { EntryDetail } from "@/components/pages/hours";
import { canDecideTime, EntryActions } from "@/components/pages/timesheets";
import type { RootScreenProps } from "@/constants/routes";
import { useCurrentUser } from "@/services/session";

export function TimeEntryScreen({ route }: RootScreenProps<"TimeEntry">) {
  const user = useCurrentUser();

  return (
    <EntryDetail
      entryId={route.params.entryId}
      renderFooter={(entry) =>
        entry.voidedAt === null && canDecideTime(user, entry.userId) ? <EntryActions entry={entry} /> : null
      }
    />
  );
}
