import { z } from "zod";

import { getErrorCodeMessage, getErrorMessage } from "@/services/i18n";

test("a server code becomes users' words", () => {
  expect(getErrorCodeMessage("code_expired")).toBe("That code has expired. Ask for a new one.");
});

test("an unknown code becomes the generic message", () => {
  expect(getErrorCodeMessage("code_from_a_newer_server")).toBe("Something went wrong. Try again.");
});

test("an exception's technical message is not shown", () => {
  expect(getErrorMessage(new TypeError("undefined is not a function"))).toBe("Something went wrong. Try again.");
});

test.each([
  { schema: z.string().trim().min(1), input: "  ", expected: "This is required." },
  { schema: z.string(), input: null, expected: "This is required." },
  { schema: z.string().max(3), input: "abcd", expected: "Use 3 characters or fewer." },
  { schema: z.email(), input: "ana@", expected: "Enter an email like name@example.com." },
  { schema: z.array(z.string()).min(1), input: [], expected: "Choose at least one." },
])("the invalid input $input gets the message $expected", ({ schema, input, expected }) => {
  expect(schema.safeParse(input).error?.issues[0]?.message).toBe(expected);
});
