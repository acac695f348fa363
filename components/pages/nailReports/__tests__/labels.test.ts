import { splitFastener } from "../labels";

test.each([
  ["8d common (2.5 × 0.131 in)", { name: "8d common", dimensions: "2.5 × 0.131 in" }],
  ["#8 screw", { name: "#8 screw" }],
  ["Staple (16 ga) galvanized", { name: "Staple (16 ga) galvanized" }],
])("splitFastener splits %s", (fastener, expected) => {
  expect(splitFastener(fastener)).toEqual(expected);
});
