import { screen } from "@testing-library/react-native";

import { Text } from "@/components/common";
import { ErrorBoundary } from "@/components/layout";
import { renderScreen } from "@/dev/testing/renderScreen";
import { pressButton } from "@/dev/testing/userActions";

const renderError = new Error("Render failed");

async function renderFailingContent() {
  jest.spyOn(console, "error").mockImplementation();
  const onError = jest.fn();
  const Content = jest.fn().mockImplementation(() => {
    throw renderError;
  });
  await renderScreen(
    <ErrorBoundary onError={onError}>
      <Content />
    </ErrorBoundary>,
  );
  return { Content, onError };
}

test("reports a render error", async () => {
  const { onError } = await renderFailingContent();

  expect(onError).toHaveBeenCalledWith(renderError);
});

test("Retry renders the content again", async () => {
  const { Content } = await renderFailingContent();
  Content.mockReturnValue(<Text>Clock</Text>);

  await pressButton("Retry");

  expect(screen.getByText("Clock")).toBeOnTheScreen();
});
