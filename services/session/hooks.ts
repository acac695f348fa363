import type { Company, CurrentUser } from "@/services/api/types";
import { useAppSelector } from "@/services/redux/hooks";

/** For signed-in screens. Elsewhere, use `selectCurrentUser`. */
export function useCurrentUser(): CurrentUser {
  const user = useAppSelector((state) => state.session.lastUser);
  if (user === null) {
    throw new Error("useCurrentUser was called before sign-in");
  }
  return user;
}

export function useCompany(): Company {
  const { id, company } = useCurrentUser();
  if (company === null) {
    throw new Error(`useCompany was called for userId=${id}, who belongs to no company`);
  }
  return company;
}
