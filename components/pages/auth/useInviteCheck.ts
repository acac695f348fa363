import { useTranslation } from "react-i18next";

import { showToast } from "@/components/common";
import { useGetCurrentUserQuery } from "@/services/api/offlineQueries";
import { getErrorMessage } from "@/services/i18n";

/** An invite adds the user to the company on the server, so refetching the user completes the join. */
export function useInviteCheck() {
  const { t } = useTranslation();
  const { refetch, isFetching } = useGetCurrentUserQuery();

  async function checkForInvite() {
    const { data: user, error } = await refetch();
    if (error !== undefined) {
      showToast(getErrorMessage(error), "error");
    } else if (user?.company) {
      showToast(t("auth.invite.joined", { companyName: user.company.name }));
    } else {
      showToast(t("auth.invite.notFound"), "error");
    }
  }

  return { checkForInvite, isChecking: isFetching };
}
