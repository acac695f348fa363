import { baseApi } from "@/services/api/baseApi";
import type { Dependencies } from "@/services/dependencies";
import type { KeyValueStore } from "@/services/device";
import type { FileStore } from "@/services/files";
import { type AppStore, createStore } from "@/services/redux/store";
import type { EncryptedStorage } from "@/services/storage/encryptedStorage";

const startedProcesses = new Set<AppProcess>();

/** One run of the app. Once it is killed, its writes and requests have no effect and never settle. */
export class AppProcess {
  readonly dependencies: Dependencies;
  readonly store: AppStore;
  /** The number of writes and requests that succeed before the process is killed. */
  remainingEffectCount = Infinity;
  isKilled = false;
  private readonly getCollectionSpy: jest.SpiedFunction<EncryptedStorage["getCollection"]>;

  constructor(phone: Dependencies) {
    this.dependencies = {
      ...phone,
      asyncStorage: { ...this.guardStore(phone.asyncStorage), getAllKeys: () => phone.asyncStorage.getAllKeys() },
      keychain: this.guardStore(phone.keychain),
      documentFiles: this.guardFiles(phone.documentFiles),
      httpAdapter: (config) => this.runEffect(() => phone.httpAdapter(config)),
    };
    this.store = createStore(this.dependencies);
    this.getCollectionSpy = this.store.dispatch((_dispatch, _getState, { encryptedStorage }) =>
      jest.spyOn(encryptedStorage, "getCollection"),
    );
    startedProcesses.add(this);
  }

  /** A collection runs its operations in call order, so a read settles after every write that has started. */
  async waitForWrites(): Promise<void> {
    await Promise.all(this.getCollectionSpy.mock.results.map(({ value: collection }) => collection.readValue("")));
  }

  killProcess(): void {
    this.isKilled = true;
  }

  private guardStore(store: KeyValueStore): KeyValueStore {
    return {
      getItem: (key) => store.getItem(key),
      setItem: (key, value) => this.runEffect(() => store.setItem(key, value)),
      removeItem: (key) => this.runEffect(() => store.removeItem(key)),
    };
  }

  private guardFiles(store: FileStore): FileStore {
    return {
      ...store,
      writeFile: (path, bytes) => this.runEffect(() => store.writeFile(path, bytes)),
      removeFile: (path) => this.runEffect(() => store.removeFile(path)),
    };
  }

  private runEffect<Result>(effect: () => Promise<Result>): Promise<Result> {
    this.isKilled ||= this.remainingEffectCount === 0;
    this.remainingEffectCount -= 1;
    return this.isKilled ? new Promise(() => undefined) : effect();
  }
}

afterAll(() => {
  // Cancels RTK Query's cache timers, which would keep Jest from exiting.
  startedProcesses.forEach(({ store }) => store.dispatch(baseApi.util.resetApiState()));
});

afterEach(() => startedProcesses.forEach((appProcess) => appProcess.killProcess()));
