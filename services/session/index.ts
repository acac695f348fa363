export { useCompany, useCurrentUser } from "@/services/session/hooks";
export {
  selectCurrentUser,
  selectSessionStatus,
  selectSignInNotice,
  selectToken,
} from "@/services/session/sessionSlice";
export { restoreSession, signIn, signOut } from "@/services/session/sessionThunks";
