import { useTranslation } from "react-i18next";

import type { Option } from "@/components/common";
import { useGetCostCodesQuery } from "@/services/api/offlineQueries";
import type { CostCode } from "@/services/api/types";

export function formatCostCode({ code, name }: CostCode): string {
  return `${code} ${name}`;
}

export function useCostCodeLabel(costCodeId: string | null): string | undefined {
  const costCode = useGetCostCodesQuery().data?.find(({ id }) => id === costCodeId);
  return costCode && formatCostCode(costCode);
}

/** Returns "No cost code", the active codes, and `currentId` even if it is inactive. */
export function useCostCodeOptions(currentId: string | null = null): Option<string | null>[] {
  const { t } = useTranslation();
  const { data: costCodes = [] } = useGetCostCodesQuery();
  return [
    { value: null, label: t("clock.job.noCostCode") },
    ...costCodes
      .filter(({ id, isActive }) => isActive || id === currentId)
      .map((costCode) => ({ value: costCode.id, label: formatCostCode(costCode) })),
  ];
}
