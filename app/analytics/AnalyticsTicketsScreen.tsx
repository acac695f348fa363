import { BilledTicketList } from "@/components/pages/analytics";
import type { RootScreenProps } from "@/constants/routes";

export function AnalyticsTicketsScreen({ route }: RootScreenProps<"AnalyticsTickets">) {
  return <BilledTicketList {...route.params} />;
}
