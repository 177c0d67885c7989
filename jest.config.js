/** Packages that ship untranspiled sources or only ES modules. */
const TRANSFORMED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "image-dimensions",
  "linebreak",
  "unicode-trie",
  "tiny-inflate",
  "p-limit",
  "p-timeout",
  "yocto-queue"
];

module.exports = {
  testTimeout: 120_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/phone/**/*.test.{ts,tsx}"],
    testPathIgnorePatterns: [platform === "ios" ? ".android.test." : ".ios.test."],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/phone/support/setUpNativeMocks.ts"],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
    clearMocks: true
  }))
};
