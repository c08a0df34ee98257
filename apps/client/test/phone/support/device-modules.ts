import { configure } from "@testing-library/react-native";
import "react-native-gesture-handler/jestSetup";

// The first render also transpiles React Native's lazily loaded components.
configure({ asyncUtilTimeout: 60_000 });

// In-memory stand-ins for the native modules that the app needs to start.

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

jest.mock("expo-linking", () => ({
  getLinkingURL: jest.fn(() => null),
  addEventListener: (name, listener) =>
    require("react-native").DeviceEventEmitter.addListener(name, listener),
}));

jest.mock("expo-location", () => ({
  Accuracy: {},
  ActivityType: {},
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  hasServicesEnabledAsync: async () => true,
  getCurrentPositionAsync: async () => ({ coords: { latitude: 48.9, longitude: 2.37 } }),
  startLocationUpdatesAsync: jest.fn(async () => {}),
  hasStartedLocationUpdatesAsync: async () => true,
  stopLocationUpdatesAsync: jest.fn(async () => {}),
}));

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

jest.mock("@shopify/react-native-skia", () => ({}));

jest.mock("@maplibre/maplibre-react-native", () => {
  const { View } = require("react-native");
  return { Map: View, Camera: View, GeoJSONSource: View, Layer: View, Marker: View };
});

jest.mock("victory-native", () => ({ CartesianChart: () => null }));

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock("react-native-blob-util", () => ({
  fs: { dirs: { DocumentDir: "/app/Documents" } },
  ios: { excludeFromBackupKey: jest.fn(async () => {}) },
}));

jest.mock("react-native-pdf", () => () => null);

jest.mock("react-native-webview", () => ({ WebView: () => null }));

jest.mock("expo-camera", () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })) },
  CameraView: () => null,
}));

jest.mock("expo-image", () => ({
  Image: Object.assign(() => null, { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() }),
}));

jest.mock("expo-sharing", () => ({
  isAvailableAsync: jest.fn(async () => true),
  shareAsync: jest.fn(async () => {}),
}));

jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    getItem: jest.fn((key: string) => values.get(key) ?? null),
    setItemAsync: jest.fn(async (key: string, value: string) => void values.set(key, value)),
  };
});
