import type { MemoryServer } from "@/dev/server/memoryServer";
import type { ApiPath, HttpMethod } from "@/services/api/types";

interface HeldResponse {
  /** Resolves once the server has handled the request. */
  requestHandled: Promise<void>;
  releaseResponse: () => void;
}

/** Lets the server handle the next matching request, and delays its response until it is released. */
export function holdNextResponse(server: MemoryServer, method: HttpMethod, path: ApiPath): HeldResponse {
  const handled = Promise.withResolvers<void>();
  const released = Promise.withResolvers<void>();
  const removeInterceptor = server.interceptRequests(method, path, (handleRequest) => {
    removeInterceptor();
    return handleRequest().finally(() => {
      handled.resolve();
      return released.promise;
    });
  });
  return { requestHandled: handled.promise, releaseResponse: released.resolve };
}
