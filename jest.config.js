// A zone behind UTC exposes any code that reads a calendar date as UTC midnight.
process.env.TZ = "America/Los_Angeles";

const UNCOMPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "@gorhom",
  "@firebase/firestore/dist/(?!lite)",
];

function createNodeProject(displayName, directory) {
  return {
    displayName,
    testMatch: [`<rootDir>/${directory}/**/*.test.js`],
    transform: {
      "\\.js$": ["babel-jest", { plugins: ["@babel/plugin-transform-modules-commonjs"] }],
    },
    setupFiles: ["<rootDir>/test/support/emulatorEnvironment.js"],
  };
}

function createNativeProject(displayName, directory, platform) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/${directory}/**/*.test.js`],
    testEnvironment: "<rootDir>/test/support/native/environment.js",
    resolver: "<rootDir>/test/support/native/resolver.js",
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        {
          presets: ["babel-preset-expo"],
          caller: { name: "metro", bundler: "jest", platform },
        },
      ],
    },
    transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES.join("|")})`],
    setupFilesAfterEnv: [
      "<rootDir>/test/support/native/network.js",
      "<rootDir>/test/support/native/moduleMocks.js",
    ],
    clearMocks: true,
  };
}

module.exports = {
  // Covers the cold start of an emulated function, and transactions that retry after a lock timeout.
  testTimeout: 120_000,
  projects: [
    createNodeProject("domain", "functions"),
    createNativeProject("app", "Src", "ios"),
    createNodeProject("rules", "test/rules"),
    createNodeProject("functions", "test/functions"),
    createNativeProject("ios", "test/acceptance", "ios"),
    createNativeProject("android", "test/acceptance", "android"),
    createNativeProject("faults", "test/faults", "ios"),
    createNodeProject("browser", "test/browser"),
    createNodeProject("project", "test/project"),
  ],
};
