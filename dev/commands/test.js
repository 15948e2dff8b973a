import { runWithBackend, runWithWebExport } from "./emulators.js";
import { runProgram } from "./processes.js";

// In band: the test files share one set of emulators, and many of them clear the database.
const JEST_COMMAND = "jest --runInBand";

// Each group gets new emulators, because a listener that one test abandons slows every later write.
const BACKEND_PROJECT_GROUPS = ["rules functions faults", "ios", "android"];

const jestArguments = process.argv
  .slice(2)
  .map((argument) => `'${argument}'`)
  .join(" ");
if (jestArguments) {
  await runWithWebExport(`${JEST_COMMAND} ${jestArguments}`);
} else {
  runProgram("npm", ["run", "test:unit"]);
  for (const projectNames of BACKEND_PROJECT_GROUPS) {
    await runWithBackend(`${JEST_COMMAND} --selectProjects ${projectNames}`);
  }
  await runWithWebExport(`${JEST_COMMAND} --selectProjects browser`);
}
