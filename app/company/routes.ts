import type { FeatureRoutes } from "@/app/featureRoutes";
import {
  CompanyMenu,
  CompanySettingsForm,
  CostCodeList,
  OvertimeRuleForm,
  OvertimeRuleList,
} from "@/components/pages/company";
import { WebPlatformRow } from "@/components/pages/more";

export const companyRoutes: FeatureRoutes = {
  screens: [
    { name: "Company", component: CompanyMenu, path: "company", minimumRole: "pm" },
    { name: "CompanySettings", component: CompanySettingsForm, path: "company/settings", minimumRole: "admin" },
    { name: "OvertimeRules", component: OvertimeRuleList, path: "company/overtime", minimumRole: "admin" },
    { name: "OvertimeRuleEditor", component: OvertimeRuleForm, minimumRole: "admin" },
    { name: "CostCodes", component: CostCodeList, path: "company/cost-codes", minimumRole: "pm" },
  ],
  menuItems: [
    { section: "company", minimumRole: "pm", screen: "Company", icon: "building", labelKey: "company.title" },
    { section: "company", minimumRole: "pm", Row: WebPlatformRow },
  ],
};
