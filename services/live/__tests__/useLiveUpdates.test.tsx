import { act, waitFor } from "@testing-library/react-native";

import { renderSupervisorApp } from "@/dev/testing/renderSupervisorApp";

/** Returns the URLs that an open Crew status refetches after one `timeEntries` message. */
async function listRefetchedUrls(includesOwnTime: boolean | undefined): Promise<string[]> {
  const { server, pushGateway } = await renderSupervisorApp({ url: "hourbeam://crew" });
  const initialRequestCount = server.requests.length;
  const listUrls = () => server.requests.slice(initialRequestCount).map(({ url }) => url);

  await act(() => pushGateway.emitMessage({ type: "change", topic: "timeEntries", includesOwnTime }));

  await waitFor(() => expect(listUrls()).toContainEqual(expect.stringContaining("/crew-status")));
  return listUrls();
}

test("a colleague's punch does not refetch the user's own entries", async () => {
  expect(await listRefetchedUrls(false)).not.toContain("/time-entries");
});

test.each([true, undefined])("the user's own entries are refetched when includesOwnTime is %s", async (value) => {
  expect(await listRefetchedUrls(value)).toContain("/time-entries");
});
