import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { type Action, EmptyState, filterOptions, SearchInput } from "@/components/common";
import { GroupedList } from "@/components/layout";

import type { CrewMember } from "./crewMembers";

const MAX_MEMBER_COUNT_WITHOUT_SEARCH = 12;

type MemberListProps = {
  /** In the order of their sections. */
  members: CrewMember[];
  getSectionTitle: (member: CrewMember) => string;
  renderMember: (member: CrewMember) => ReactNode;
  header: ReactNode;
  emptyAction?: Action;
  searchText: string;
  onSearchTextChange: (searchText: string) => void;
  onRefresh: () => unknown;
};

export function MemberList({
  members,
  renderMember,
  header,
  emptyAction,
  searchText,
  onSearchTextChange,
  ...listProps
}: MemberListProps) {
  const { t } = useTranslation();
  const options = members.map(({ userId, name, trade }) => ({ value: userId, label: name, description: trade }));
  const matchingIds = new Set(filterOptions(options, searchText).map(({ value }) => value));
  const hasSearch = members.length > MAX_MEMBER_COUNT_WITHOUT_SEARCH || searchText !== "";

  const emptyState = hasSearch ? (
    <EmptyState icon="magnifying-glass" title={t("people.empty.noMatchesTitle")} message={t("common.noMatches")} />
  ) : (
    <EmptyState icon="users" title={t("crew.empty.title")} message={t("crew.empty.message")} action={emptyAction} />
  );

  return (
    <>
      {hasSearch && <SearchInput value={searchText} onChangeText={onSearchTextChange} />}
      <GroupedList
        {...listProps}
        items={members.filter(({ userId }) => matchingIds.has(userId))}
        getKey={({ userId }) => userId}
        renderItem={renderMember}
        header={searchText === "" && members.length > 0 && header}
        emptyState={emptyState}
      />
    </>
  );
}
