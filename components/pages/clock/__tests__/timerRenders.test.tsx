import { screen } from "@testing-library/react-native";

import * as textModule from "@/components/common/Text";
import { renderWorkerApp } from "@/dev/testing/renderWorkerApp";
import { createInstant, setSystemTime } from "@/dev/testing/systemTime";

test("the running timer re-renders only its own card", async () => {
  const renderText = jest.spyOn(textModule, "Text");
  await renderWorkerApp({ now: createInstant(8, "11:10"), entries: [{ inAt: createInstant(8, "06:58") }] });
  renderText.mockClear();

  setSystemTime(createInstant(8, "11:11"));
  await screen.findByText("4 h 13 m");

  const renderedTexts = new Set(renderText.mock.calls.map(([{ children }]) => children));
  expect([...renderedTexts]).toEqual([
    "Today",
    "On the clock",
    "4 h 13 m",
    expect.stringContaining("In since 6:58"),
    "My hours this week",
    "4 h 13 m of 40 h",
  ]);
});
