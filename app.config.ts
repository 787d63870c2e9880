import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import { palettes } from "./src/theme/tokens.js";

const APP_ID = "com.caseburrow.app";

/** What Expo's template and the libraries ask for. The app itself needs no permission. */
const UNUSED_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.VIBRATE",
];

/** Apple's codes for why React Native, Expo and MMKV call these. Each is for on-device use. */
const API_REASONS = {
  FileTimestamp: ["C617.1", "3B52.1"],
  UserDefaults: ["CA92.1"],
  SystemBootTime: ["35F9.1"],
  DiskSpace: ["E174.1"],
};

const config: ExpoConfig = {
  name: "Caseburrow",
  slug: "caseburrow",
  scheme: "caseburrow",
  version,
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  primaryColor: palettes.light.action,
  updates: { enabled: false },
  experiments: { typedRoutes: true },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: palettes.light.action,
    },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 160,
        backgroundColor: palettes.light.background,
        dark: { image: "./assets/splash-dark.png", backgroundColor: palettes.dark.background },
      },
    ],
    "./plugins/withAndroidPrivacy.js",
  ],
};

export default config;
