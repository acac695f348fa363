import type { FeatureRoutes } from "@/app/featureRoutes";
import { ExportList, IntegrationsMenuRow } from "@/components/pages/integrations";

export const integrationRoutes: FeatureRoutes = {
  screens: [{ name: "Integrations", component: ExportList, path: "integrations", minimumRole: "pm" }],
  menuItems: [{ section: "company", minimumRole: "pm", Row: IntegrationsMenuRow }],
};
