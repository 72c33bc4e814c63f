// These packages are published as untranspiled JSX or ES modules.
const TRANSFORMED_PACKAGES = [
  "@?expo",
  "@?firebase",
  "@?react-native",
  "@react-navigation",
  "@shopify/flash-list",
  "jsbarcode",
  "nativewind",
  "standard-navigation",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: "client",
    roots: ["<rootDir>", "<rootDir>/../test/screens"],
    // React schedules its work with these. Work queued on a fake one is lost when a test ends.
    fakeTimers: { doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] },
    testMatch: ["**/*.test.{ts,tsx}"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    setupFilesAfterEnv: ["<rootDir>/../test/screens/support/setup.ts"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "/node_modules/react-native-(reanimated|worklets)/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

export default { projects: ["ios", "android"].map(createProject), testTimeout: 60_000 };
