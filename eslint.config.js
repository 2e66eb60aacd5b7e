const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** The other folders under src/ that each one may import. */
const MAY_IMPORT = {
  domain: [],
  content: ["domain"],
  constants: ["domain"],
  services: ["domain", "content", "constants"],
  firebase: ["domain", "services"],
  hooks: ["services", "domain", "content", "constants", "assets"],
  components: ["domain", "constants", "assets"],
  app: ["components", "hooks", "services", "domain", "content", "constants", "assets"],
};

const zones = [
  ...Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
    target: `./src/${folder}`,
    from: "./src",
    except: [folder, ...allowed].map((name) => `./${name}`),
  })),
  { target: "./functions", from: "./src", except: ["./domain", "./content"] },
  { target: ["./src", "./index.ts"], from: "./functions" },
  { target: ["./src", "./functions", "./index.ts"], from: ["./dev", "./test"] },
];

const TESTS = ["**/*.test.{ts,tsx}", "test/**"];
const FIREBASE = { regex: "^@?firebase(/|$)", message: "Only src/firebase uses the client SDK." };
const PLATFORM = { regex: "^@?(react|expo|node:)", message: "This folder is pure TypeScript." };

module.exports = defineConfig([
  { ignores: ["**/dist", "**/lib", "**/.expo", "test-results", "playwright-report"] },
  expoConfig,
  // Several libraries document a default import and also export the same name.
  { rules: { "import/no-named-as-default": "off", "import/no-named-as-default-member": "off" } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones }],
    },
  },
  {
    files: ["src/**"],
    ignores: ["src/firebase/**", ...TESTS],
    rules: { "no-restricted-imports": ["error", { patterns: [FIREBASE] }] },
  },
  {
    files: ["src/{domain,content}/**"],
    ignores: TESTS,
    rules: { "no-restricted-imports": ["error", { patterns: [FIREBASE, PLATFORM] }] },
  },
]);
