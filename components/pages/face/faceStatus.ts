import type { CurrentUser } from "@/services/api/types";

/** Without the deleted template, nothing proves that a new face is the same person's, so an admin must allow it. */
export function needsAdminReset(user: CurrentUser): boolean {
  return user.faceStatus === "reset_required" && user.role !== "admin";
}
