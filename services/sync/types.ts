import type { RequestBody, ResponseBody } from "@/services/api/types";

export type SyncRequest = RequestBody<"/sync", "post">;
export type SyncResponse = ResponseBody<"/sync", "post">;
export type SyncItem = SyncRequest["items"][number];
export type SyncResult = SyncResponse["results"][number];

type OmitFromEach<Union, Key extends PropertyKey> = Union extends unknown ? Omit<Union, Key> : never;

/** An item without the fields that `enqueueSyncItem` adds. */
export type SyncItemInput = OmitFromEach<SyncItem, "id" | "deviceCreatedAt" | "isOffline" | "earliestPossibleAt">;

/** A JPEG among the user's durable files, which is deleted with its record. */
export interface QueuedFile {
  name: string;
  /** Absent once the server has confirmed the file, and for one that is only displayed. */
  uploadUrl?: string;
}

export interface QueueRecord {
  item: SyncItem;
  /** Orders the queue. `deviceCreatedAt` cannot, because the phone's clock can be set back. */
  sequence: number;
  /** A `synced` record stays in the queue until the read cache holds its effect. */
  syncState: "pending" | "synced" | "rejected";
  /** The reason for a rejection. */
  code?: string;
  /** Set once a PM has dismissed the rejection. */
  dismissalReason?: string;
  /** Uploaded after the server has accepted the item. */
  files?: QueuedFile[];
  /** The reason why one of `files` was refused. */
  fileErrorCode?: string;
}
