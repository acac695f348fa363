import { render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { ListRow, Text } from "@/components/common";

test.each([
  { width: 360, fontScale: 1, props: { icon: "user" }, isStacked: false },
  { width: 320, fontScale: 1, props: { icon: "user" }, isStacked: true },
  { width: 320, fontScale: 1, props: {}, isStacked: false },
  { width: 390, fontScale: 1.5, props: {}, isStacked: true },
  { width: 390, fontScale: 2, props: { isTrailingStacked: false }, isStacked: false },
])(
  "width=$width, fontScale=$fontScale and $props give isStacked=$isStacked",
  async ({ width, fontScale, props, isStacked }) => {
    Dimensions.set({ window: { ...Dimensions.get("window"), width, fontScale } });

    await render(<ListRow title="Ana" trailing={<Text>8 h</Text>} {...props} />);

    const labelColumn = screen.getByText("Ana").parent;
    expect(labelColumn).toHaveTextContent(isStacked ? "Ana8 h" : "Ana");
  },
);
