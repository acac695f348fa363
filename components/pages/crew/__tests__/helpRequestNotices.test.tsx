import { act, screen } from "@testing-library/react-native";

import { renderSupervisorApp } from "@/dev/testing/renderSupervisorApp";
import { createInstant } from "@/dev/testing/systemTime";
import { getUserByRole } from "@/dev/testing/testPhone";
import { pressButton } from "@/dev/testing/userActions";
import type { Role } from "@/services/api/types";

const REQUEST_TEXT = /Asks to clock in at 6:57.AM/;

function renderWithRequestFrom(role: Role) {
  const helpRequest = { punchType: "clock_in", cause: "no_fix", firstAttemptAt: createInstant(8, "06:57") } as const;
  return renderSupervisorApp({
    prepare: (phone) => (phone.server.database.crewMemberOverrides[getUserByRole(phone, role).id] = { helpRequest }),
  });
}

test("a request on the foreman's Clock screen disappears once it is recorded, offline too", async () => {
  const { network } = await renderWithRequestFrom("worker");
  await act(() => network.setConnected(false));

  await pressButton(REQUEST_TEXT);
  await pressButton("Record clock-in");

  await screen.findByRole("button", { name: "CLOCK IN" });
  expect(screen.queryByText(REQUEST_TEXT)).toBeNull();
});

test("a foreman is not offered their own request", async () => {
  await renderWithRequestFrom("foreman");

  expect(screen.queryByText(REQUEST_TEXT)).toBeNull();
});
