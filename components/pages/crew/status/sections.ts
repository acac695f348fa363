import { type CrewMember, listAttentionFlags, needsHelp } from "../crewMembers";

const SECTIONS = ["attention", "not_in", "on_site", "clocked_out", "other_project"] as const;

export function getSection(member: CrewMember): (typeof SECTIONS)[number] {
  if (needsHelp(member) || listAttentionFlags(member).length > 0) {
    return "attention";
  }
  return member.state === "working" || member.state === "on_break" ? "on_site" : member.state;
}

/** Keeps the server's order within each section, which puts help requests first. */
export function sortBySection(members: readonly CrewMember[]): CrewMember[] {
  return SECTIONS.flatMap((section) => members.filter((member) => getSection(member) === section));
}
