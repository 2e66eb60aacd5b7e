import { execFileSync } from "node:child_process";
import { transformSync } from "@babel/core";
import { buildSync } from "esbuild";
import { computeResults } from "./compute-results";

const HERMES_BINARIES = {
  linux: "linux64-bin/hermes",
  darwin: "osx-bin/hermes",
  win32: "win64-bin/hermes.exe",
};

function computeResultsOnHermes() {
  const { outputFiles } = buildSync({
    stdin: {
      contents: 'import { computeResults } from "./compute-results"; print(computeResults());',
      resolveDir: __dirname,
    },
    bundle: true,
    write: false,
    target: "es2020",
  });
  // This Hermes release predates classes and block scoping.
  const { code } = transformSync(outputFiles[0].text, {
    configFile: false,
    compact: true,
    plugins: ["@babel/plugin-transform-classes", "@babel/plugin-transform-block-scoping"],
  });
  const hermesPath = require.resolve(`hermes-engine-cli/${HERMES_BINARIES[process.platform]}`);
  return execFileSync(hermesPath, ["-w", "-"], {
    input: code,
    encoding: "utf8",
    maxBuffer: Infinity,
  });
}

// hermes-engine-cli has no binary for Linux on Arm.
const describeIfSupported =
  process.platform === "linux" && process.arch !== "x64" ? describe.skip : describe;

describeIfSupported("Hermes", () => {
  let expected;
  let actual;

  beforeAll(() => {
    expected = JSON.parse(computeResults());
    actual = JSON.parse(computeResultsOnHermes());
  });

  test.each(["questions", "verdicts", "speech", "previews", "workReports", "progress"])(
    "computes the same %s as Node",
    (name) => {
      expect(actual[name]).toBeDefined();
      expect(actual[name]).toEqual(expected[name]);
    },
  );
});
