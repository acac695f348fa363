import type { CurrentUser } from "@/services/api/types";
import { hasRole } from "@/services/roles";

/** Whether `user` may change or approve the time of `workerId`. The server checks it again. */
export function canDecideTime(user: CurrentUser, workerId: string): boolean {
  return hasRole(user, workerId === user.id ? "admin" : "pm");
}
