// A zone with daylight saving, so that date assertions agree on every machine.
process.env.TZ = "Europe/London"

const UNTRANSPILED_PACKAGE_PREFIXES = [
  "@react-native",
  "@react-navigation",
  "@shopify/flash-list",
  "crypto-es",
  "mobx",
  "nanoid",
  "p-limit",
  "phosphor-react-native",
  "react-native",
  "reanimated-color-picker",
  "yocto-queue",
]

module.exports = {
  preset: "@react-native/jest-preset",
  haste: { defaultPlatform: "android", platforms: ["android", "native"] },
  resolver: "react-native-reanimated/jest/resolver",
  roots: ["<rootDir>/app", "<rootDir>/core", "<rootDir>/test"],
  setupFiles: ["react-native-gesture-handler/jestSetup", "@shopify/flash-list/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  clearMocks: true,
  testTimeout: 60_000,
  // A worker's heap grows past 1 GB, and Jest warns if the worker takes over 500 ms to exit.
  workerIdleMemoryLimit: "600MB",
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join("|")})`],
}
