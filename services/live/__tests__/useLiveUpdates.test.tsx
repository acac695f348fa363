import { act, waitFor } from "@testing-library/react-native";

import { holdNextResponse } from "@/dev/testing/heldResponse";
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

test.each(["/time-entries", "/correction-requests"])("a colleague's punch does not refetch %s", async (url) => {
  expect(await listRefetchedUrls(false)).not.toContain(url);
});

test.each([true, undefined])("the user's own time is refetched when includesOwnTime is %s", async (value) => {
  expect(await listRefetchedUrls(value)).toEqual(expect.arrayContaining(["/time-entries", "/correction-requests"]));
});

test("a change to the user's own time during a refetch repeats the refetch", async () => {
  const { server, pushGateway } = await renderSupervisorApp();
  const emitChange = (includesOwnTime: boolean) =>
    act(() => pushGateway.emitMessage({ type: "change", topic: "timeEntries", includesOwnTime }));
  const countEntryRequests = () => server.requests.filter(({ url }) => url === "/time-entries").length;
  const initialRequestCount = countEntryRequests();
  const { requestHandled, releaseResponse } = holdNextResponse(server, "get", "/time-entries");
  await emitChange(true);
  await requestHandled;

  await emitChange(true);
  await emitChange(false);
  await act(releaseResponse);

  await waitFor(() => expect(countEntryRequests()).toBe(initialRequestCount + 2));
});
