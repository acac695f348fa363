import { createMessageEmitter, type PushGateway, type PushMessageHandler } from "@/services/live/pushGateway";

interface FakePushGateway extends PushGateway {
  getRegisteredToken: () => string | null;
  /** Like the server's, a message is lost while no token is registered. */
  emitMessage: PushMessageHandler;
  /** Announces an alert that the server already holds. */
  emitAlert: () => void;
}

export function createFakePushGateway(): FakePushGateway {
  const emitter = createMessageEmitter();
  let registeredToken: string | null = null;

  const emitMessage: PushMessageHandler = (message) => {
    if (registeredToken !== null) {
      emitter.emitMessage(message);
    }
  };

  return {
    register(token) {
      registeredToken = token;
      return () => {
        registeredToken = null;
      };
    },
    onMessage: emitter.onMessage,
    getRegisteredToken: () => registeredToken,
    emitMessage,
    emitAlert: () => emitMessage({ type: "change", topic: "alerts" }),
  };
}
