import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, SearchInput, SegmentedControl } from "@/components/common";
import { PaginatedList, ScreenContainer } from "@/components/layout";
import { useDebouncedSearch } from "@/services/useDebouncedSearch";

import { DuplicateFaceNotice } from "./DuplicateFaceNotice";
import { PersonRow } from "./PersonRow";
import { useGetUsersInfiniteQuery } from "./services/api";

const FILTERS = ["active", "deactivated"] as const;

export function PeopleList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("active");
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedSearch(searchText);
  const query = useGetUsersInfiniteQuery({ active: filter === "active", search });

  const emptyState = search ? (
    <EmptyState
      icon="magnifying-glass"
      title={t("people.empty.noMatchesTitle")}
      message={t("people.empty.noMatchesMessage")}
    />
  ) : (
    <EmptyState
      icon="user-slash"
      title={t("people.empty.noDeactivatedTitle")}
      message={t("people.empty.noDeactivatedMessage")}
    />
  );

  return (
    <ScreenContainer
      title={t("people.title")}
      isScrollable={false}
      footer={
        <Button icon="user-plus" label={t("people.invite")} onPress={() => navigation.navigate("PersonEditor")} />
      }
    >
      <SearchInput value={searchText} onChangeText={setSearchText} />
      <SegmentedControl
        options={FILTERS.map((value) => ({ value, label: t(`people.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      {filter === "active" && !search && <DuplicateFaceNotice />}
      <PaginatedList
        query={query}
        getKey={({ id }) => id}
        renderItem={(user) => <PersonRow user={user} />}
        emptyState={emptyState}
      />
    </ScreenContainer>
  );
}
