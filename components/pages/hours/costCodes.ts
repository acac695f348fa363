import { useGetCostCodesQuery } from "@/services/api/offlineQueries";
import type { CostCode } from "@/services/api/types";

export function formatCostCode({ code, name }: CostCode): string {
  return `${code} ${name}`;
}

export function useCostCodeLabel(costCodeId: string | null): string | undefined {
  const costCode = useGetCostCodesQuery().data?.find(({ id }) => id === costCodeId);
  return costCode && formatCostCode(costCode);
}
