import type { ExpoConfig } from "expo/config";

type Plugins = NonNullable<ExpoConfig["plugins"]>;

const INK = "#121317";

const {
  APPLICATION_ID = "com.importordermanagement.app",
  EAS_BUILD,
  EAS_PROJECT_ID,
  EXPO_PUBLIC_SERVER_URL: SERVER_URL = "",
  GOOGLE_SERVICES_JSON,
  GOOGLE_SERVICES_PLIST,
} = process.env;

const linkHosts = SERVER_URL.startsWith("https://") ? [new URL(SERVER_URL).hostname] : [];
if (EAS_BUILD && linkHosts.length === 0) {
  throw new Error("EXPO_PUBLIC_SERVER_URL is required, as in https://app.example.com");
}

const hasCrashlytics = Boolean(GOOGLE_SERVICES_JSON);
if (hasCrashlytics !== Boolean(GOOGLE_SERVICES_PLIST)) {
  throw new Error("Set both GOOGLE_SERVICES_JSON and GOOGLE_SERVICES_PLIST, or neither");
}

// The app never asks for the last two. expo-location links their APIs, and App Store Connect
// requires a text for every linked API.
const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: "Photograph documents and goods, and scan barcodes.",
    NSPhotoLibraryUsageDescription: "Add the photos that you choose to a product or an import.",
    NSPhotoLibraryAddUsageDescription: "Save a photo from the app to your library.",
    NSLocationWhenInUseUsageDescription: "Stores see the van’s position while you drive a round.",
    NSLocationAlwaysAndWhenInUseUsageDescription: "Your position is used only during a round.",
    NSMotionUsageDescription: "This app does not read your motion activity.",
  },
  fr: {
    NSCameraUsageDescription:
      "Photographiez vos documents et vos marchandises, et scannez les codes-barres.",
    NSPhotoLibraryUsageDescription: "Ajoutez les photos choisies à un produit ou à un import.",
    NSPhotoLibraryAddUsageDescription: "Enregistrez une photo de l’app dans votre photothèque.",
    NSLocationWhenInUseUsageDescription:
      "Les magasins voient la position du camion pendant votre tournée.",
    NSLocationAlwaysAndWhenInUseUsageDescription: "Votre position ne sert que pendant une tournée.",
    NSMotionUsageDescription: "Cette app ne lit pas vos données de mouvement.",
  },
};

// Static frameworks from CocoaPods: Swift packages need dynamic linkage, and ML Kit is static.
const CRASHLYTICS_PLUGINS: Plugins = [
  ["@react-native-firebase/app", { ios: { disableSPM: true } }],
  "@react-native-firebase/crashlytics",
  [
    "expo-build-properties",
    { ios: { useFrameworks: "static", forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"] } },
  ],
];

const PLUGINS: Plugins = [
  [
    "expo-splash-screen",
    {
      image: "./assets/mark-ink.png",
      imageWidth: 240,
      backgroundColor: "#FFFFFF",
      dark: { image: "./assets/mark-white.png", backgroundColor: "#101113" },
    },
  ],
  ["expo-secure-store", { faceIDPermission: false }],
  ["expo-localization", { supportedLocales: ["en", "fr"] }],
  ["expo-camera", { microphonePermission: false, recordAudioAndroid: false }],
  ["expo-image-picker", { microphonePermission: false }],
  [
    "expo-location",
    {
      locationAlwaysPermission: false,
      isIosBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
    },
  ],
  "@maplibre/maplibre-react-native",
  "@react-native-community/datetimepicker",
  "@config-plugins/react-native-blob-util",
  "@config-plugins/react-native-pdf",
];

const config: ExpoConfig = {
  name: "Import Order Management",
  slug: "import-order-management",
  scheme: "iom",
  version: "0.1.0",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  locales: { en: { ios: PERMISSION_TEXTS.en }, fr: { ios: PERMISSION_TEXTS.fr } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...PERMISSION_TEXTS.en },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/mark-white.png",
      monochromeImage: "./assets/mark-white.png",
      backgroundColor: INK,
    },
    // A restored backup would put cached figures and unsent writes on another device.
    allowBackup: false,
    intentFilters: linkHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: { scheme: "https", host },
    })),
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // expo-task-manager delivers positions in persisted jobs, which Android refuses without it.
    permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
    // Libraries declare these. WRITE_EXTERNAL_STORAGE stays: the camera needs it before Android 10.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.DOWNLOAD_WITHOUT_NOTIFICATION",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.VIBRATE",
    ],
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  plugins: hasCrashlytics ? [...PLUGINS, ...CRASHLYTICS_PLUGINS] : PLUGINS,
  extra: { hasCrashlytics, eas: { projectId: EAS_PROJECT_ID } },
};

export default config;
