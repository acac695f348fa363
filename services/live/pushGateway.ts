import type { Topic } from "@/services/api/baseApi";
import type { Unsubscribe } from "@/services/device";

interface ChangeMessage {
  type: "change";
  topic: Topic;
  /** Sent with `timeEntries`. It is false when only other people's time changed. */
  includesOwnTime?: boolean;
}

/** A message names what to refetch and carries no record. After `subscribed`, anything may have changed. */
export type PushMessage = { type: "subscribed" } | ChangeMessage;

export type PushMessageHandler = (message: PushMessage) => void;

export interface PushGateway {
  /** Starts delivery for the session `token`, until the returned function is called. */
  register(token: string): Unsubscribe;
  onMessage(handler: PushMessageHandler): Unsubscribe;
}

export function createMessageEmitter() {
  const handlers = new Set<PushMessageHandler>();
  return {
    emitMessage: (message: PushMessage) => handlers.forEach((handler) => handler(message)),
    onMessage(handler: PushMessageHandler): Unsubscribe {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
