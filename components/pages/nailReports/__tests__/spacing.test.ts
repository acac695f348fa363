import { formatInches, parseSpacing } from "../spacing";

test.each([
  ["6", 6],
  ["5.5", 5.5],
  ["5,5", 5.5],
  [".5", 0.5],
  ["5 1/2", 5.5],
  ["5-1/2", 5.5],
  ["5½", 5.5],
  ["3/8", 0.375],
  [" 5 15/16 in ", 5.9375],
  ["6”", 6],
  ["5 1/3", 5.3333],
])("parses %p as %p inches", (text, expectedInches) => {
  expect(parseSpacing(text)).toBe(expectedInches);
});

test.each(["", "six", "0", "-6", "97", "51/2", "5 1/0", "5 1/", "5 5", "1e1", "6'", "150 mm"])("refuses %p", (text) => {
  expect(parseSpacing(text)).toBeNull();
});

test.each([
  [6, "6"],
  [5.5, "5-1/2"],
  [0.375, "3/8"],
  [5.3, "5.3"],
])("formats %p inches as %p", (inches, expectedText) => {
  expect(formatInches(inches)).toBe(expectedText);
});
