import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "com.importordermanagement.app";

const config: ExpoConfig = {
  name: "Import Order Management",
  slug: "import-order-management",
  scheme: "iom",
  version: "0.1.0",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: "./assets/icon.png", backgroundColor: "#121317" },
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  plugins: [
    "expo-secure-store",
    ["expo-localization", { supportedLocales: ["en", "fr"] }],
    ["expo-camera", { microphonePermission: false, recordAudioAndroid: false }],
    ["expo-image-picker", { microphonePermission: false }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "Stores see the van’s position while you drive a round.",
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    "@maplibre/maplibre-react-native",
    "@react-native-community/datetimepicker",
    "@config-plugins/react-native-blob-util",
    "@config-plugins/react-native-pdf",
  ],
};

export default config;
