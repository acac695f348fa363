import { createContext, type PropsWithChildren, useContext, useRef } from "react";
import { ScrollView, StyleSheet, View, type ViewInstance, type ScrollViewInstance } from "react-native";

import { ScrollToViewContext } from "@/components/common";
import { theme } from "@/constants/theme";

import { usePullToRefresh } from "./usePullToRefresh";
import { useScrollDivider } from "./useScrollDivider";

/** The padding that lets scrolling content clear the safe area and a floating button. */
export const BottomPaddingContext = createContext<number>(theme.spacing.lg);

type ScreenScrollViewProps = PropsWithChildren<{
  onRefresh?: () => unknown;
}>;

export function ScreenScrollView({ onRefresh, children }: ScreenScrollViewProps) {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);
  const paddingBottom = useContext(BottomPaddingContext);
  const refreshControl = usePullToRefresh(onRefresh);
  const { dividerStyle, handleScroll } = useScrollDivider();

  function scrollToView(view: ViewInstance) {
    if (contentRef.current) {
      view.measureLayout(contentRef.current, (_x, y) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(y - theme.spacing.md, 0) });
      });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onScroll={handleScroll}
      style={dividerStyle}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom }]}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: theme.spacing.md, paddingHorizontal: theme.spacing.lg },
});
