const untranspiled = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "nativewind",
  "lucide-react-native",
  "@shopify/flash-list",
  "@iconify-icons",
  "nanoid",
  "uuid",
];

const shared = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join("|")})`],
};

const core = {
  ...shared,
  displayName: "core",
  testMatch: ["<rootDir>/test/core/**/*.test.ts"],
  transform: { "\\.[jt]s$": ["babel-jest", { configFile: false, presets: ["babel-preset-expo"] }] },
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/native/**/*.test.{ts,tsx}"],
  resolver: "react-native-worklets/jest/resolver.js",
  transform: { "\\.mjs$": "babel-jest" },
  // Like Metro, look among Expo's own packages: expo-font uses expo-asset without declaring it.
  modulePaths: ["<rootDir>/node_modules/expo/node_modules"],
  setupFilesAfterEnv: ["<rootDir>/test/support/nativeLibraries.tsx"],
  clearMocks: true,
});

module.exports = { projects: [core, phone("ios"), phone("android")], testTimeout: 60_000 };
