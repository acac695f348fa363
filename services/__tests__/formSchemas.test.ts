import { allowEmptyText, createDecimalSchema, createIntegerSchema } from "@/services/formSchemas";

const decimalSchema = createDecimalSchema({ min: 0, max: 100 });

test.each([
  ["7.5", 7.5],
  [" 7,5 ", 7.5],
  [".25", 0.25],
  ["100", 100],
])("parses the decimal %p as %p", (text, expected) => {
  expect(decimalSchema.parse(text)).toBe(expected);
});

test.each(["", "1,250", "1e1", "-1", "100.01", "ten"])("refuses the decimal %p", (text) => {
  expect(decimalSchema.safeParse(text).success).toBe(false);
});

test("refuses a fraction as an integer", () => {
  expect(createIntegerSchema({ min: 0, max: 100 }).safeParse("7.5").success).toBe(false);
});

test("parses blank optional text as null", () => {
  expect(allowEmptyText(decimalSchema).parse(" ")).toBeNull();
});
