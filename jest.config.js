const { readdirSync } = require("node:fs");

const SUPPORT_DIRECTORY = "<rootDir>/__tests__/support/jest";
const ESM_PACKAGES = ["iconv-lite", "ky", "p-limit", "p-throttle", "yocto-queue"];
const NATIVE_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "@shopify/flash-list",
  "standard-navigation",
];

// Listing the source directories keeps Jest from crawling node_modules once per project.
const roots = readdirSync(__dirname, { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && !/^(\.|node_modules$)/.test(entry.name))
  .map((entry) => `<rootDir>/${entry.name}`);

function createProject(displayName, directories, transformedPackages) {
  return {
    displayName,
    roots,
    testMatch: directories.map((directory) => `<rootDir>/__tests__/${directory}/**/*.test.js`),
    transformIgnorePatterns: [`/node_modules/(?!${transformedPackages.join("|")})`],
    setupFilesAfterEnv: [`${SUPPORT_DIRECTORY}/setup.js`],
  };
}

function createNodeProject(directory) {
  const plugins = [
    "@babel/plugin-transform-export-namespace-from",
    "@babel/plugin-transform-dynamic-import",
    "@babel/plugin-transform-modules-commonjs",
  ];
  return {
    ...createProject(directory, [directory], ESM_PACKAGES),
    transform: { "\\.js$": ["babel-jest", { configFile: false, plugins }] },
  };
}

function createNativeProject(platform, directories) {
  const project = createProject(platform, directories, [...ESM_PACKAGES, ...NATIVE_PACKAGES]);
  return {
    ...project,
    preset: `jest-expo/${platform}`,
    resolver: `${SUPPORT_DIRECTORY}/nativeResolver.js`,
    testEnvironment: `${SUPPORT_DIRECTORY}/nativeEnvironment.js`,
    setupFilesAfterEnv: [...project.setupFilesAfterEnv, `${SUPPORT_DIRECTORY}/nativeSetup.js`],
  };
}

module.exports = {
  // The emulators need the remaining CPU.
  maxWorkers: "50%",
  testTimeout: 120_000,
  workerIdleMemoryLimit: "1500MB",
  projects: [
    createNodeProject("unit"),
    createNodeProject("rules"),
    createNodeProject("functions"),
    createNativeProject("ios", ["screens", "acceptance"]),
    createNativeProject("android", ["acceptance"]),
  ],
};
