import totalCases from "@/fixtures/ticket_total_cases.json";
import { calculateTotalCents } from "@/utils/ticketTotal";

test.each(totalCases)("$name", ({ materials, equipment, expectedTotalCents }) => {
  expect(calculateTotalCents([...materials, ...equipment])).toBe(expectedTotalCents);
});
