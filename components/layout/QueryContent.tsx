import type { ReactNode } from "react";

import { Skeleton } from "@/components/common";
import { isAccessDenied } from "@/services/api/errors";

import { AccessDeniedState } from "./AccessDeniedState";
import { ErrorState } from "./ErrorState";
import { StaleDataNotice } from "./StaleDataNotice";

/** The part of an RTK Query hook's result that is needed here. */
export type QueryState<Data> = {
  /** Unlike `data`, this never holds the result for a previous argument. */
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
};

type QueryContentProps<Data> = {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
};

export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  const { currentData, error, isFetching, fulfilledTimeStamp, refetch } = query;
  const hasError = error !== undefined;

  if (hasError && isAccessDenied(error)) {
    return <AccessDeniedState />;
  }
  if (currentData === undefined) {
    return hasError ? <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} /> : <Skeleton />;
  }
  return (
    <>
      {hasError && fulfilledTimeStamp !== undefined && (
        <StaleDataNotice error={error} updatedAtMs={fulfilledTimeStamp} onRetry={refetch} />
      )}
      {children(currentData)}
    </>
  );
}
