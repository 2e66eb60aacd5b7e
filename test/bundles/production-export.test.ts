import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

/** Written by `npm run test:bundles`. */
const BUNDLE_DIRECTORY = join(__dirname, "../../dist/_expo/static/js");

function listBundledSources(platform) {
  const directory = join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), "utf8")).sources);
}

describe.each(["ios", "android", "web"])("the %s production bundle", (platform) => {
  const sources = listBundledSources(platform);

  test("contains the app", () => {
    expect(sources).toContain("/src/app/app.tsx");
  });

  test("contains nothing from dev/, test/ or functions/", () => {
    expect(sources.filter((path) => /^\/(dev|test|functions)\//.test(path))).toEqual([]);
  });
});
