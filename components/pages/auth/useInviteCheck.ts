import { useTranslation } from "react-i18next";

import { showToast } from "@/components/common";
import { showErrorToast } from "@/components/layout";
import { useGetCurrentUserQuery } from "@/services/api/offlineQueries";

/** An invite adds the user to the company on the server, so refetching the user completes the join. */
export function useInviteCheck() {
  const { t } = useTranslation();
  const { refetch, isFetching } = useGetCurrentUserQuery();

  async function checkForInvite() {
    const { data: user, error } = await refetch();
    if (error !== undefined) {
      showErrorToast(error);
    } else if (user?.company) {
      showToast(t("auth.invite.joined", { companyName: user.company.name }));
    } else {
      showToast(t("auth.invite.notFound"), "error");
    }
  }

  return { checkForInvite, isChecking: isFetching };
}
