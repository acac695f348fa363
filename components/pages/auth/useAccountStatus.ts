import { toApiError } from "@/services/api/errors";
import { offlineApi } from "@/services/api/offlineQueries";
import { useAppSelector } from "@/services/redux/hooks";
import type { RootState } from "@/services/redux/store";
import { selectCurrentUser } from "@/services/session";

type AccountStatus = "signedOut" | "deactivated" | "noCompany" | "active";

const selectCurrentUserQuery = offlineApi.endpoints.getCurrentUser.select();

export function useAccountStatus(): AccountStatus {
  return useAppSelector(selectAccountStatus);
}

function selectAccountStatus(state: RootState): AccountStatus {
  const user = selectCurrentUser(state);
  if (user === null) {
    return "signedOut";
  }
  const { error } = selectCurrentUserQuery(state);
  if (error !== undefined && toApiError(error).code === "user_deactivated") {
    return "deactivated";
  }
  return user.company === null ? "noCompany" : "active";
}
