const expo = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

const shipped = ["index.ts", "app/**", "src/**", "modules/**/*.ts"];

const offline = "Caseburrow makes no network call.";
const networkNames = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"];
const networkGlobals = networkNames.map((name) => ({ name, message: offline }));

const wholePackage = "Import one module: the package root adds megabytes to the bundle.";
const restrictedPaths = [
  { name: "expo/fetch", message: offline },
  { name: "date-fns", message: wholePackage },
  { name: "@expo-google-fonts/tajawal", message: wholePackage },
  { name: "lucide-react-native", message: wholePackage, allowTypeImports: true },
  { name: "zod", message: "Use zod/mini." },
  { name: "react-native", importNames: ["Alert"], message: "Use the app's own dialogs." },
];

// Imports run one way: each layer may use only those after it.
const layers = ["app", "src/components", "src/hooks", "src/stores", "src/i18n", "src/core"];
const zones = [
  ...layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1) })),
  { target: layers, from: "src/services", message: "Only an entry imports services." },
  { target: ["index.ts", "app", "src"], from: ["dev", "test", "e2e", "bench"] },
];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "android", "ios", "test-results"]),
  expo,
  {
    files: ["*.js", "dev/*.js", "test/**", "e2e/**", ".ci/**/*.{js,mjs}"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: shipped,
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "no-restricted-globals": ["error", ...networkGlobals],
      "no-restricted-properties": [
        "error",
        ...networkNames.map((property) => ({ property, message: offline })),
      ],
      "no-restricted-imports": ["error", { paths: restrictedPaths }],
    },
  },
  {
    files: ["src/core/**"],
    rules: {
      "no-restricted-globals": ["error", ...networkGlobals, "window", "document", "navigator"],
      "no-restricted-imports": [
        "error",
        {
          paths: restrictedPaths,
          patterns: [
            {
              regex: "^(@?react|@?expo($|[-/])|nativewind|zustand)",
              message: "Core is plain TypeScript: put platform behaviour behind an interface.",
            },
          ],
        },
      ],
    },
  },
]);
