import { getQuotedArguments, runWithWebExport } from "./emulators.js";

// In band: the test files share one set of emulators, and the job tests clear the database.
await runWithWebExport(`jest --runInBand ${getQuotedArguments()}`);
