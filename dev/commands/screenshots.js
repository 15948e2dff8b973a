// Usage: npm run screenshots [-- --languages es,pt --scenes pools,account]
import { parseArgs } from "node:util";
import { runWithWebExport } from "./emulators.js";

const { languages, scenes } = parseArgs({
  options: {
    languages: { type: "string", default: "en,ar,fr" },
    scenes: { type: "string", default: "" },
  },
}).values;

// The scenes change the sample data, so each language gets new emulators.
for (const language of languages.split(",")) {
  await runWithWebExport(`node dev/screenshots/index.js ${language} ${scenes}`);
}
