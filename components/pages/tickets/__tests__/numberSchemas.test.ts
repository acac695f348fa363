import "@/services/i18n";

import { hoursSchema, priceSchema, quantitySchema } from "../numberSchemas";

const SCHEMAS = { hours: hoursSchema, price: priceSchema, quantity: quantitySchema };

test.each([
  ["hours", "0.25", 0.25],
  ["hours", "2,5", 2.5],
  ["hours", " 24 ", 24],
  ["quantity", "2,5", 2.5],
  ["quantity", ".5", 0.5],
  ["quantity", "3.", 3],
  ["quantity", "1.005", 1.005],
  ["quantity", "0,333", 0.333],
  ["quantity", "1,250.5", 1250.5],
  ["price", "$1,250.00", 125_000],
  ["price", "1,250", 125_000],
  ["price", "1.250,50", 125_050],
  ["price", "$ 12,5", 1250],
  ["price", "19.99", 1999],
  ["price", "0", 0],
] as const)("parses the %s %j as %d", (schemaName, text, expected) => {
  expect(SCHEMAS[schemaName].parse(text)).toBe(expected);
});

test.each([
  ["hours", "", "This is required."],
  ["hours", "0", "Enter at least 0.25 hours."],
  ["hours", "0.3", "Use quarter hours, such as 1.25 or 1.5."],
  ["hours", "24.25", "Enter 24 hours or fewer."],
  ["hours", "1:30", "Enter a number, such as 2.5."],
  ["quantity", "0", "Enter a quantity above 0."],
  ["quantity", "-1", "Enter a quantity above 0."],
  ["quantity", "1,250", "The comma is unclear. Write it like 1250 or 1.25."],
  ["quantity", "1.0005", "Use up to 3 decimals."],
  ["quantity", "100000", "Enter a quantity below 100,000."],
  ["quantity", "1e3", "Enter a number, such as 2.5."],
  ["price", "-5", "Enter a price from $0 to $1,000,000."],
  ["price", "1.255", "Use dollars and cents, such as 12.50."],
  ["price", "1,2,3", "Enter a number, such as 2.5."],
] as const)("refuses the %s %j with one message", (schemaName, text, message) => {
  expect(SCHEMAS[schemaName].safeParse(text).error?.issues).toMatchObject([{ message }]);
});
