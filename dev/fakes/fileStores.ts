import type { FileStore } from "@/services/files";

interface FakeFile {
  bytes: Uint8Array;
  modifiedAtMs: number;
}

/** The part of `Map` that a fake store needs, possibly asynchronous. */
interface FileTable {
  get(path: string): FakeFile | undefined | Promise<FakeFile | undefined>;
  set(path: string, file: FakeFile): unknown;
  delete(path: string): unknown;
  keys(): Iterable<string> | Promise<Iterable<string>>;
}

function createFileStore(table: FileTable): FileStore {
  async function listPaths(directoryPath: string): Promise<string[]> {
    return [...(await table.keys())].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  async function describeFile(path: string) {
    const { bytes, modifiedAtMs } = (await table.get(path))!;
    return { name: path.slice(path.lastIndexOf("/") + 1), sizeBytes: bytes.length, modifiedAtMs };
  }

  return {
    readFile: async (path) => (await table.get(path))?.bytes ?? null,
    writeFile: async (path, bytes) => void (await table.set(path, { bytes, modifiedAtMs: Date.now() })),
    removeFile: async (path) => void (await table.delete(path)),
    removeDirectory: async (path) => void (await Promise.all((await listPaths(path)).map((key) => table.delete(key)))),
    listFiles: async (path) => Promise.all((await listPaths(path)).map(describeFile)),
  };
}

export function createMemoryFileStore(): FileStore & { files: Map<string, FakeFile> } {
  const files = new Map<string, FakeFile>();
  return { ...createFileStore(files), files };
}

/** Uses the browser's Cache Storage, which survives a reload and has room for photos. */
export function createBrowserFileStore(name: string): FileStore {
  const openCache = () => caches.open(`fake/${name}`);
  return createFileStore({
    async get(path) {
      const response = await (await openCache()).match(`/${path}`);
      const modifiedAtMs = Number(response?.headers.get("Modified-At-Ms"));
      return response && { bytes: new Uint8Array(await response.arrayBuffer()), modifiedAtMs };
    },
    async set(path, { bytes, modifiedAtMs }) {
      const headers = { "Modified-At-Ms": String(modifiedAtMs) };
      await (await openCache()).put(`/${path}`, new Response(bytes.slice(), { headers }));
    },
    delete: async (path) => (await openCache()).delete(`/${path}`),
    keys: async () => (await (await openCache()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
  });
}
