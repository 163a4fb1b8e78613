const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const jest = require("eslint-plugin-jest");
const globals = require("globals");

const VIEW_LAYERS = ["App.js", "navigation", "screens", "components", "hooks"];
const LEAF_LAYERS = ["theme", "translations", "utils"];
const APP_LAYERS = ["index.js", ...VIEW_LAYERS, "store", "services", ...LEAF_LAYERS];

// Imports point one way: screens → components, hooks → store → services → domain.
const IMPORT_ZONES = [
  { target: ["components", "hooks"], from: "screens" },
  { target: ["store", "services", ...LEAF_LAYERS], from: VIEW_LAYERS },
  { target: ["services", ...LEAF_LAYERS], from: "store" },
  { target: LEAF_LAYERS, from: "services" },
  { target: APP_LAYERS, from: "functions", except: ["domain"] },
  { target: "functions", from: APP_LAYERS },
  { target: "functions/domain", from: "functions", except: ["domain"] },
  { target: [...APP_LAYERS, "functions"], from: ["dev", "__tests__", "benchmarks"] },
];

const IO_PACKAGES = {
  group: ["firebase", "firebase-admin", "firebase-functions", "expo-sqlite"],
  message: "In the app only services/ does I/O, and the domain package does none.",
};

// Jest runs on Node, so no test fails on a built-in that the phone's JavaScript engine lacks.
const MISSING_INTL_NAMES = [
  "DisplayNames",
  "DurationFormat",
  "ListFormat",
  "Locale",
  "RelativeTimeFormat",
  "Segmenter",
  "supportedValuesOf",
];
const MISSING_HERMES_PROPERTIES = [
  { property: "toSorted" },
  ...MISSING_INTL_NAMES.map((property) => ({ object: "Intl", property })),
].map((restriction) => ({ ...restriction, message: "Hermes does not implement it." }));

module.exports = defineConfig([
  globalIgnores([".dev", "**/.expo", "**/dist", "android", "coverage", "ios"]),
  expoConfig,
  {
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: [
      "App.js",
      "{navigation,screens,components,hooks,store,theme,translations,utils}/**",
      "functions/domain/**",
    ],
    rules: { "no-restricted-imports": ["error", { patterns: [IO_PACKAGES] }] },
  },
  {
    files: [
      "{App,index}.js",
      "{navigation,screens,components,hooks,store,services,theme,translations,utils}/**",
      "functions/domain/**",
    ],
    rules: { "no-restricted-properties": ["error", ...MISSING_HERMES_PROPERTIES] },
  },
  {
    files: ["*.config.js", "{functions,dev,benchmarks,__tests__}/**"],
    ignores: ["functions/domain/**"],
    languageOptions: { ecmaVersion: "latest", globals: globals.node },
  },
  {
    files: ["__tests__/**"],
    extends: [jest.configs["flat/recommended"]],
    rules: {
      "jest/expect-expect": [
        "error",
        { assertFunctionNames: ["expect*", "assert*", "fc.assert", "waitUntil"] },
      ],
    },
  },
]);
