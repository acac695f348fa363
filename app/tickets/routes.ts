import type { FeatureRoutes } from "@/app/featureRoutes";
import { RateClassList } from "@/components/pages/tickets";

import { TicketApprovalScreen } from "./TicketApprovalScreen";
import { TicketScreen } from "./TicketScreen";
import { TicketSignatureScreen } from "./TicketSignatureScreen";

export const ticketRoutes: FeatureRoutes = {
  screens: [
    { name: "Ticket", component: TicketScreen, path: "tickets/:ticketId" },
    {
      name: "TicketSignature",
      component: TicketSignatureScreen,
      minimumRole: "foreman",
      // On iOS, a stroke from left to right would otherwise close the screen.
      options: { gestureEnabled: false },
    },
    { name: "TicketApproval", component: TicketApprovalScreen, minimumRole: "pm" },
    { name: "RateClasses", component: RateClassList, path: "company/rate-classes", minimumRole: "pm" },
  ],
};
