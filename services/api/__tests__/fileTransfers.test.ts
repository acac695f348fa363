import { type AxiosProgressEvent, CanceledError, type InternalAxiosRequestConfig } from "axios";

import { createTestPhone } from "@/dev/testing/testPhone";
import { uploadJpeg } from "@/services/api/fileTransfers";
import { createStore } from "@/services/redux/store";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("an upload times out only after 15 s without progress", async () => {
  const httpAdapter = jest.fn(
    ({ signal }: InternalAxiosRequestConfig) =>
      new Promise<never>((_resolve, reject) => signal?.addEventListener?.("abort", () => reject(new CanceledError()))),
  );
  const handleError = jest.fn();
  createStore({ ...createTestPhone(), httpAdapter })
    .dispatch(uploadJpeg("/photos/1/original", new Uint8Array(1), {}))
    .catch(handleError);

  await jest.advanceTimersByTimeAsync(14_000);
  httpAdapter.mock.calls[0]![0].onUploadProgress!({ progress: 0.5 } as AxiosProgressEvent);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(handleError).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: "timeout" }));
});
