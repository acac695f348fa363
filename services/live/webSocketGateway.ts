import type { Unsubscribe } from "@/services/device";
import { createMessageEmitter, type PushGateway, type PushMessage } from "@/services/live/pushGateway";
import { calculateBackoffMs } from "@/services/sync/backoff";

/** Values of `CloseCode` in `server/live/consumers.py`. */
const CLOSE_CODES = { unauthenticated: 4401, accessDenied: 4403, expired: 4408 };

export function createWebSocketGateway(apiUrl: string): PushGateway {
  const { emitMessage, onMessage } = createMessageEmitter();
  const socketUrl = `${apiUrl.replace(/^http/, "ws")}/live`;

  function register(token: string): Unsubscribe {
    let socket: WebSocket;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;

    function openSocket() {
      // The token travels in a header, because proxies log URLs.
      socket = new WebSocket(socketUrl, ["hourbeam", `token.${token}`]);
      socket.onmessage = ({ data }) => {
        failureCount = 0;
        emitMessage(JSON.parse(data) as PushMessage);
      };
      socket.onclose = ({ code }) => {
        if (code === CLOSE_CODES.unauthenticated || code === CLOSE_CODES.accessDenied) {
          // Refetching the current user signs them out, or shows that they are deactivated.
          emitMessage({ type: "change", topic: "users" });
        }
        failureCount += 1;
        reconnectTimer = setTimeout(openSocket, code === CLOSE_CODES.expired ? 0 : calculateBackoffMs(failureCount));
      };
    }

    openSocket();
    return () => {
      clearTimeout(reconnectTimer);
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    };
  }

  return { register, onMessage };
}
