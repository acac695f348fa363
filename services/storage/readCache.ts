import { randomUUID } from "expo-crypto";

import type { EncryptedCollection, EncryptedStorage } from "@/services/storage/encryptedStorage";

export const MAX_EVICTABLE_QUERY_COUNT = 100;
export const MAX_EVICTABLE_JSON_LENGTH = 1_000_000;
/** Android cannot read back an AsyncStorage value above 2 MB, and base64 adds a third. */
export const MAX_QUERY_JSON_LENGTH = 1_000_000;

export interface CachedQuery {
  endpointName: string;
  originalArgs: unknown;
  data: unknown;
  fulfilledTimeStamp: number;
}

interface CacheEntry {
  /** Random, because storage keys are not encrypted and `cacheKey` can contain search text. */
  storageId: string;
  cacheKey: string;
  query: CachedQuery;
  jsonLength: number;
}

/**
 * The signed-in user's last result of each query.
 *
 * Queries with an argument are evicted, least recently fetched first. Those without one are never evicted: there is at
 * most one per endpoint.
 */
export class ReadCache {
  private collection: EncryptedCollection<CacheEntry> | null = null;
  private entries = new Map<string, CacheEntry>();
  private readonly lastWrites = new Map<string, Promise<void>>();

  constructor(private readonly storage: EncryptedStorage) {}

  async loadQueries(userId: string): Promise<void> {
    const collection = this.getCollection(userId);
    const entries = [...(await collection.readAllValues()).values()];
    this.entries = new Map(entries.map((entry) => [entry.cacheKey, entry]));
    this.collection = collection;
  }

  /** Nothing is saved afterwards until `loadQueries` is called again. */
  async removeAllQueries(userId: string): Promise<void> {
    this.collection = null;
    this.entries.clear();
    this.lastWrites.clear();
    await this.getCollection(userId).removeAllValues();
  }

  getQuery(cacheKey: string): CachedQuery | undefined {
    return this.entries.get(cacheKey)?.query;
  }

  async saveQuery(cacheKey: string, query: CachedQuery): Promise<void> {
    if (this.collection === null) {
      return;
    }
    const storageId = this.entries.get(cacheKey)?.storageId ?? randomUUID();
    const entry = { storageId, cacheKey, query, jsonLength: JSON.stringify(query).length };
    if (entry.jsonLength > MAX_QUERY_JSON_LENGTH) {
      throw new Error(`endpoint=${query.endpointName} has jsonLength=${entry.jsonLength}, too large to cache`);
    }
    const write = this.collection.writeValue(storageId, entry);
    this.entries.set(cacheKey, entry);
    this.lastWrites.set(cacheKey, write);
    await Promise.all([write, ...this.listExcessKeys().map((excessKey) => this.removeQuery(excessKey))]);
  }

  async removeQuery(cacheKey: string): Promise<void> {
    const entry = this.entries.get(cacheKey);
    if (entry !== undefined) {
      this.entries.delete(cacheKey);
      this.lastWrites.delete(cacheKey);
      await this.collection?.removeValue(entry.storageId);
    }
  }

  /** Resolves once the latest result for `cacheKey` is on disk, and throws if its write failed. */
  async waitForWrite(cacheKey: string): Promise<void> {
    await this.lastWrites.get(cacheKey);
  }

  private getCollection(userId: string): EncryptedCollection<CacheEntry> {
    return this.storage.getCollection("readCache.v1", userId);
  }

  private listExcessKeys(): string[] {
    const newestFirst = [...this.entries.values()]
      .filter(({ query }) => query.originalArgs !== undefined)
      .sort((first, second) => second.query.fulfilledTimeStamp - first.query.fulfilledTimeStamp);
    const excessKeys: string[] = [];
    let totalJsonLength = 0;
    for (const [index, { cacheKey, jsonLength }] of newestFirst.entries()) {
      totalJsonLength += jsonLength;
      if (index >= MAX_EVICTABLE_QUERY_COUNT || totalJsonLength > MAX_EVICTABLE_JSON_LENGTH) {
        excessKeys.push(cacheKey);
      }
    }
    return excessKeys;
  }
}
