import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { isBuiltin } from "node:module";
import { dependencies, main } from "../../functions/package.json";

test("the built package exports exactly three functions", () => {
  const script = 'Object.keys(require("./functions")).sort().join()';
  const output = execFileSync(process.execPath, ["--print", script], { encoding: "utf8" });
  expect(output.trim()).toBe("askTutor,deleteLearner,weeklyReport");
});

// A deployment installs only these, without the workspace's other packages.
test("the built package requires only its own dependencies", () => {
  const matches = readFileSync(`functions/${main}`, "utf8").matchAll(/\brequire\("([^"/]+)/g);
  const packageNames = [...matches].map(([, name]) => name).filter((name) => !isBuiltin(name));
  expect(packageNames).not.toHaveLength(0);
  expect(Object.keys(dependencies)).toEqual(expect.arrayContaining(packageNames));
});
