import { render, screen } from "@testing-library/react-native";

import { Avatar } from "@/components/common";

test.each([
  ["Ana Reyes Montemayor", "AR"],
  ["Luis de la Fuente", "LF"],
  ["ana reyes", "AR"],
  ["Ana", "A"],
])("the avatar of %s shows %s", async (name, expectedInitials) => {
  await render(<Avatar name={name} />);

  expect(screen.root).toHaveTextContent(expectedInitials);
});
