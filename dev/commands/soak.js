import { runWithBackend } from "./emulators.js";

await runWithBackend("jest --runInBand test/functions/model", {
  environment: { MODEL_OPERATION_COUNT: "10000" },
});
