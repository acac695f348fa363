import type { ComponentProps } from "react";

import { PendingQueryScreen, QueryContent, ScreenContainer } from "@/components/layout";

import { PhotoSpinner } from "./PhotoSpinner";

type PhotoLoadingScreenProps = { title: string; query: ComponentProps<typeof QueryContent>["query"] };

/** Stands in for a dark screen until its `query` has data. The error states need the light background. */
export function PhotoLoadingScreen({ title, query }: PhotoLoadingScreenProps) {
  if (query.error !== undefined) {
    return <PendingQueryScreen title={title} query={query} />;
  }
  return (
    <ScreenContainer title={title} background="dark" isScrollable={false}>
      <PhotoSpinner />
    </ScreenContainer>
  );
}
