import { QueryContent, type QueryState } from "./QueryContent";
import { ScreenContainer, type ScreenContainerProps } from "./ScreenContainer";

type PendingQueryScreenProps = Pick<ScreenContainerProps, "title" | "background" | "children"> & {
  query: QueryState<unknown>;
};

/** Replaces a screen until `query` provides its record. `children` are shown if the result does not contain it. */
export function PendingQueryScreen({ query, children, ...screenProps }: PendingQueryScreenProps) {
  return (
    <ScreenContainer {...screenProps}>
      <QueryContent query={query}>{() => children}</QueryContent>
    </ScreenContainer>
  );
}
