import { screen, userEvent } from "@testing-library/react-native";

import { HttpError } from "@/dev/server/route";
import { renderApp } from "@/dev/testing/renderApp";
import { fillField, pressButton, selectOption } from "@/dev/testing/userActions";

function renderWithoutCompany({ canCreateCompany }: { canCreateCompany: boolean }) {
  return renderApp({ role: "worker", prepare: ({ user }) => Object.assign(user, { company: null, canCreateCompany }) });
}

async function submitCompany(weeklyHours: string) {
  await fillField("Company name", "Test Build Co");
  await selectOption(/^Time zone/, /Central Time/);
  await fillField("Weekly overtime starts after", weeklyHours);
  await pressButton("Create company");
}

test("creates a company from the form's values", async () => {
  const { server } = await renderWithoutCompany({ canCreateCompany: true });

  await submitCompany("37,5");

  await screen.findByRole("tab", { name: "More" });
  const request = server.requests.find(({ url }) => url === "/companies");
  expect(request?.body).toMatchObject({ name: "Test Build Co", timeZone: "America/Chicago", weeklyOTHours: 37.5 });
});

test.each(["0", "169", "forty"])("refuses %s as the weekly overtime limit", async (weeklyHours) => {
  await renderWithoutCompany({ canCreateCompany: true });

  await submitCompany(weeklyHours);

  expect(await screen.findByText(/from 1 to 168/)).toBeOnTheScreen();
});

test("tells a user who may not create a company to ask for an invite", async () => {
  await renderWithoutCompany({ canCreateCompany: false });

  expect(await screen.findByText("Ask your office for an invite")).toBeOnTheScreen();
});

test("Check again joins the company once the office has sent an invite", async () => {
  const { server, user } = await renderWithoutCompany({ canCreateCompany: false });
  const button = await screen.findByRole("button", { name: "Check again", busy: false });
  user.company = server.database.company;

  await userEvent.press(button);

  expect(await screen.findByRole("tab", { name: "More" })).toBeOnTheScreen();
});

test("tells a deactivated user instead of showing the tabs", async () => {
  await renderApp({
    role: "worker",
    prepare: ({ server }) => server.failRequests("get", "/me", new HttpError(403, "user_deactivated")),
  });

  expect(await screen.findByText("Your account is deactivated")).toBeOnTheScreen();
  expect(screen.queryByRole("tab")).not.toBeOnTheScreen();
});
