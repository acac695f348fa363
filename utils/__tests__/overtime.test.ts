import fixture from "@/fixtures/overtime_cases.json";
import { calculateOvertime, sumPayMinutes } from "@/utils/overtime";

const { rules, cases } = fixture;

function createDays(dailyMinutes: number[]) {
  return dailyMinutes.map((workedMinutes) => ({ workedMinutes }));
}

test.each(cases)("$name", ({ rule, dailyMinutes, expected }) => {
  const days = calculateOvertime(createDays(dailyMinutes), rules[rule as keyof typeof rules]);

  expect(sumPayMinutes(days)).toEqual(expected);
});

test("weekly overtime falls on the day that passes the limit", () => {
  const days = calculateOvertime(createDays([510, 480, 540, 510, 510, 0, 0]), rules.federal);

  expect(days.map((day) => day.overtimeMinutes)).toEqual([0, 0, 0, 0, 150, 0, 0]);
});
