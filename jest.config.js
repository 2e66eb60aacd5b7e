const onNode = {
  testEnvironment: "node",
  transform: { "\\.[jt]sx?$": "@swc/jest" },
  transformIgnorePatterns: ["/node_modules/(?!stemmer/)"],
};

module.exports = {
  projects: [
    {
      ...onNode,
      displayName: "node",
      testMatch: ["<rootDir>/{src,dev,functions/src,test/unit}/**/*.test.ts"],
    },
    {
      ...onNode,
      displayName: "emulators",
      testMatch: ["<rootDir>/test/{rules,functions,sync}/**/*.test.ts"],
    },
  ],
  testTimeout: 60_000,
};
