import { act, render } from "@testing-library/react-native";

import { SignaturePad } from "@/components/native/SignaturePad";

const mockWebView = { injectJavaScript: jest.fn(), onMessage: (_event: object) => undefined };

// Only the native view is replaced, so the library's own message handling runs.
jest.mock("react-native-webview", () => ({
  WebView({ ref, onMessage }: { ref: { current: unknown }; onMessage: typeof mockWebView.onMessage }) {
    Object.assign(ref, { current: Object.assign(mockWebView, { onMessage }) });
    return null;
  },
}));

function postMessage(data: string) {
  return act(() => mockWebView.onMessage({ nativeEvent: { data } }));
}

test("requests the points when a stroke ends", async () => {
  await render(<SignaturePad onChange={jest.fn()} />);

  await postMessage("END");

  expect(mockWebView.injectJavaScript).toHaveBeenCalledWith("getData();true;");
});

test("reports the pad's point groups as whole-number strokes", async () => {
  const onChange = jest.fn();
  await render(<SignaturePad onChange={onChange} />);

  await postMessage(JSON.stringify([{ color: "black", points: [{ x: 10.4, y: 20.6, time: 1 }] }, { points: [] }]));

  expect(onChange).toHaveBeenCalledWith([[[10, 21]]]);
});
