import { Children, type PropsWithChildren } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { theme } from "@/constants/theme";

const MIN_COLUMN_WIDTH = 130;

/** Lays out its children in equal columns, which stack when the text size makes them too narrow. */
export function ButtonRow({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH * fontScale };

  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={columnStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.md },
});
