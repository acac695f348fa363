import type { Role } from "@/services/api/types";

/** Ordered from the least to the most privileged. */
export const ROLES = ["worker", "foreman", "pm", "admin"] as const satisfies Role[];

export function hasRole(user: { role: Role }, minimumRole: Role = "worker"): boolean {
  return ROLES.indexOf(user.role) >= ROLES.indexOf(minimumRole);
}
