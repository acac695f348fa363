import { createWebSocketGateway } from "@/services/live/webSocketGateway";

function registerGateway() {
  const sockets: Pick<WebSocket, "close" | "onclose" | "onmessage">[] = [];
  const createSocket = jest.spyOn(globalThis, "WebSocket").mockImplementation(() => {
    sockets.unshift({ close: jest.fn(), onclose: null, onmessage: null });
    return sockets[0] as WebSocket;
  });
  const gateway = createWebSocketGateway("https://api.hourbeam.test");
  const handleMessage = jest.fn();
  gateway.onMessage(handleMessage);

  return {
    createSocket,
    handleMessage,
    sockets,
    unregister: gateway.register("secret"),
    receiveMessage: (message: object) =>
      (sockets[0] as WebSocket).onmessage?.({ data: JSON.stringify(message) } as MessageEvent),
    receiveClose: (code = 1006) => (sockets[0] as WebSocket).onclose?.({ code } as CloseEvent),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValue(0);
});

afterEach(() => jest.restoreAllMocks());

test("sends the token as a subprotocol and not in the URL", () => {
  const { createSocket } = registerGateway();

  expect(createSocket).toHaveBeenCalledWith("wss://api.hourbeam.test/live", ["hourbeam", "token.secret"]);
});

test("passes each message to the handler", () => {
  const { handleMessage, receiveMessage } = registerGateway();

  receiveMessage({ type: "change", topic: "alerts" });

  expect(handleMessage).toHaveBeenCalledWith({ type: "change", topic: "alerts" });
});

describe("the reconnect delay", () => {
  function measureDelayMs(closeSocket: () => void): number {
    const startMs = Date.now();
    closeSocket();
    jest.runOnlyPendingTimers();
    return Date.now() - startMs;
  }

  test("doubles with each failure", () => {
    const { receiveClose } = registerGateway();

    expect([1, 2, 3].map(() => measureDelayMs(receiveClose))).toEqual([2000, 4000, 8000]);
  });

  test("resets after a subscription", () => {
    const { receiveClose, receiveMessage } = registerGateway();
    measureDelayMs(receiveClose);

    receiveMessage({ type: "subscribed" });

    expect(measureDelayMs(receiveClose)).toBe(2000);
  });

  test("is zero at the end of a socket's lifetime", () => {
    const { receiveClose, sockets } = registerGateway();

    expect(measureDelayMs(() => receiveClose(4408))).toBe(0);
    expect(sockets).toHaveLength(2);
  });
});

test.each([4401, 4403])("close code %i causes a refetch of the current user", (code) => {
  const { handleMessage, receiveClose } = registerGateway();

  receiveClose(code);

  expect(handleMessage).toHaveBeenCalledWith({ type: "change", topic: "users" });
});

test("unregistering closes the socket without a reconnect", () => {
  const { receiveClose, sockets, unregister } = registerGateway();

  unregister();
  receiveClose();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
  expect(sockets[0]?.close).toHaveBeenCalled();
});

test("unregistering cancels a pending reconnect", () => {
  const { receiveClose, sockets, unregister } = registerGateway();

  receiveClose();
  unregister();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
