import { act, renderHook } from "@testing-library/react-native";

import { useNow } from "@/services/useNow";

test("useNow re-renders when the minute changes and not before", async () => {
  jest.useFakeTimers({ now: Date.parse("2026-10-08T12:00:20Z") });
  const useCountedNow = jest.fn(useNow);
  const { result } = await renderHook(useCountedNow);

  await act(() => jest.advanceTimersByTimeAsync(39_000));
  expect(useCountedNow).toHaveBeenCalledTimes(1);
  await act(() => jest.advanceTimersByTimeAsync(1_000));

  expect(result.current).toBe(Date.parse("2026-10-08T12:01:00Z"));
});
