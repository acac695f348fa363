import { Children, type PropsWithChildren } from "react";
import { StyleSheet } from "react-native";

import { Card } from "./Card";
import { Divider } from "./Divider";

export function ListCard({ children }: PropsWithChildren) {
  const rows = Children.toArray(children);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
});
