import type { AxiosInstance } from "axios";

import { createApiClient } from "@/services/api/client";
import type { Dependencies } from "@/services/dependencies";
import { EncryptedStorage } from "@/services/storage/encryptedStorage";
import { ReadCache } from "@/services/storage/readCache";
import { ServerClock } from "@/services/sync/serverClock";
import {
  type CoalescingRunner,
  createCoalescingRunner,
  createSerialRunner,
  type SerialRunner,
} from "@/services/taskRunners";

/** The third argument of every thunk: the device I/O and the stateful services of one store. */
export interface ThunkContext extends Dependencies {
  apiClient: AxiosInstance;
  encryptedStorage: EncryptedStorage;
  readCache: ReadCache;
  serverClock: ServerClock;
  runFlush: CoalescingRunner;
  runFileUploads: CoalescingRunner;
  runSessionChange: SerialRunner;
}

export function createThunkContext(dependencies: Dependencies): ThunkContext {
  const encryptedStorage = new EncryptedStorage(dependencies);
  return {
    ...dependencies,
    apiClient: createApiClient(dependencies),
    encryptedStorage,
    readCache: new ReadCache(encryptedStorage),
    serverClock: new ServerClock(dependencies.system),
    runFlush: createCoalescingRunner(),
    runFileUploads: createCoalescingRunner(),
    runSessionChange: createSerialRunner(),
  };
}
