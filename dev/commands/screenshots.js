import { getQuotedArguments, runWithWebExport } from "./emulators.js";

await runWithWebExport(`node dev/screenshots/index.js ${getQuotedArguments()}`);
