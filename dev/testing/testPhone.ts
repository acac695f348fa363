import { createFakeFaceDevices } from "@/dev/face/fakeFaceDevices";
import { nodeFaceAssets } from "@/dev/face/nodeFaceAssets";
import { FakeSignaturePad } from "@/dev/fakes/FakeSignaturePad";
import { FakeSiteMap } from "@/dev/fakes/FakeSiteMap";
import { createMemoryStore } from "@/dev/fakes/keyValueStores";
import { createFakeLocation, createFixAtDistance, type FakeFix } from "@/dev/fakes/location";
import { createFakeNetwork } from "@/dev/fakes/network";
import { createFakePushGateway } from "@/dev/fakes/pushGateway";
import { createTestPhotoDevices } from "@/dev/photos/testPhotoDevices";
import { TEST_SITE } from "@/dev/server/factories";
import { MemoryServer } from "@/dev/server/memoryServer";
import { issueToken } from "@/dev/server/session";
import type { CurrentUser, Role } from "@/services/api/types";
import type { Dependencies } from "@/services/dependencies";
import { createThunkContext } from "@/services/redux/thunkContext";
import { unlockStorage, writeSession } from "@/services/session/sessionStorage";

export type TestPhone = ReturnType<typeof createTestPhone>;

export function createFixNearSite({ distanceM, accuracyM }: { distanceM: number; accuracyM?: number }): FakeFix {
  return createFixAtDistance(TEST_SITE, distanceM, accuracyM);
}

/** Returns the fakes and the server, which outlive any one run of the app. */
export function createTestPhone() {
  const server = new MemoryServer();
  const network = createFakeNetwork(server.httpAdapter);
  const dependencies = {
    ...createFakeFaceDevices(nodeFaceAssets),
    ...createTestPhotoDevices(),
    apiUrl: "https://api.hourbeam.test",
    asyncStorage: createMemoryStore(),
    crashReporter: { setUserId: jest.fn(), recordError: jest.fn() },
    httpAdapter: network.httpAdapter,
    keychain: createMemoryStore(),
    location: createFakeLocation(createFixNearSite({ distanceM: 80 })),
    network,
    pushGateway: createFakePushGateway(),
    system: { getUptimeMs: jest.fn(async () => 0), openSettings: jest.fn(async () => undefined) },
    SignaturePad: FakeSignaturePad,
    SiteMap: FakeSiteMap,
  } satisfies Dependencies;
  return { ...dependencies, server };
}

export function getUserByRole({ server }: TestPhone, role: Role): CurrentUser {
  const user = server.database.users.find((candidate) => candidate.role === role);
  if (user === undefined) {
    throw new Error(`The database has no user with role=${role}`);
  }
  return user;
}

/** Stores a session, so that the app starts signed in as `user`. */
export async function storeSession(phone: TestPhone, user: CurrentUser): Promise<void> {
  const context = createThunkContext(phone);
  await unlockStorage(context);
  await writeSession(context, { token: issueToken(phone.server.database, user), user });
}
