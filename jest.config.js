const onNode = {
  testEnvironment: "node",
  transform: { "\\.[jt]sx?$": "@swc/jest" },
  transformIgnorePatterns: ["/node_modules/(?!stemmer/)"],
};

function definePhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/test/phone/support/mock-native-modules.ts"],
    // Pure TypeScript needs none of Babel's React Native transforms, and SWC is much faster.
    transform: { "src.(domain|content).+\\.ts$": "@swc/jest" },
    transformIgnorePatterns: [
      "/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|stemmer/)",
      "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
    ],
    testMatch: ["<rootDir>/test/phone/**/*.test.tsx"],
  };
}

module.exports = {
  projects: [
    {
      ...onNode,
      displayName: "node",
      testMatch: ["<rootDir>/{src,dev,functions/src,test/unit,test/hermes}/**/*.test.ts"],
    },
    {
      ...onNode,
      displayName: "emulators",
      testMatch: ["<rootDir>/test/{rules,functions,sync}/**/*.test.ts"],
    },
    definePhoneProject("ios"),
    definePhoneProject("android"),
  ],
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: "100%",
  testTimeout: 60_000,
};
