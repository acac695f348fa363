import { Clock } from "@/components/pages/clock";
import { SetupChecklist } from "@/components/pages/company";
import { HelpRequestNotices } from "@/components/pages/crew";

export function ClockScreen() {
  return (
    <Clock>
      <HelpRequestNotices />
      <SetupChecklist />
    </Clock>
  );
}
