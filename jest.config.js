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
    { ...onNode, displayName: "bundles", testMatch: ["<rootDir>/test/bundles/*.test.ts"] },
    definePhoneProject("ios"),
    definePhoneProject("android"),
  ],
  testTimeout: 60_000,
};
