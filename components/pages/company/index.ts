export { CompanyMenu } from "./CompanyMenu";
export { CompanySettingsForm } from "./CompanySettingsForm";
export { CostCodeList } from "./CostCodeList";
export { OvertimeRuleForm } from "./OvertimeRuleForm";
export { OvertimeRuleList } from "./OvertimeRuleList";
export { SetupChecklist } from "./SetupChecklist";
