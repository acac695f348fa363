import "@/services/i18n";

import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { SiteMap } from "../SiteMap";

jest.mock("react-native-maps", () => {
  const { View } = jest.requireActual<typeof import("react-native")>("react-native");
  const MapView = (props: object) => <View {...props} ref={null} testID="map" />;
  return { __esModule: true, default: MapView, Circle: View, Marker: View };
});

const PIN = { lat: 32.7767, lng: -96.797 };

afterEach(() => jest.restoreAllMocks());

test("shows a diagram and mounts no map on Android without a Maps key", async () => {
  jest.replaceProperty(Platform, "OS", "android");

  await render(<SiteMap pin={PIN} radiusM={150} />);

  expect(screen.getByLabelText("Job site with a 150 m clock-in area")).toBeOnTheScreen();
  expect(screen.queryByTestId("map")).not.toBeOnTheScreen();
});

test("an editable map says how to place the pin", async () => {
  jest.replaceProperty(Platform, "OS", "ios");

  await render(<SiteMap pin={null} radiusM={150} onPinChange={jest.fn()} />);

  expect(screen.getByText("Tap the map to place the pin")).toBeOnTheScreen();
});

test("moves the pin to a tapped coordinate on iOS", async () => {
  jest.replaceProperty(Platform, "OS", "ios");
  const onPinChange = jest.fn();
  await render(<SiteMap pin={PIN} radiusM={150} onPinChange={onPinChange} />);

  await fireEvent(screen.getByTestId("map"), "press", {
    nativeEvent: { coordinate: { latitude: 30, longitude: -97 } },
  });

  expect(onPinChange).toHaveBeenCalledWith({ lat: 30, lng: -97 });
});
