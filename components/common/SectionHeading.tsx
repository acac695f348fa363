import { StyleSheet, View } from "react-native";

import { theme } from "@/constants/theme";

import { type Action, Button } from "./Button";
import { Text } from "./Text";

type SectionHeadingProps = {
  title: string;
  action?: Action & { accessibilityLabel?: string };
};

export function SectionHeading({ title, action }: SectionHeadingProps) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {action && <Button {...action} variant="link" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: theme.spacing.md,
    minHeight: 32,
  },
  // The touch target extends into the gaps around the heading.
  action: { marginVertical: -theme.spacing.sm, paddingHorizontal: 0 },
});
