import { readdirSync, readFileSync } from "node:fs";

/** Returns `{ path, text }` of each production JavaScript file under `directory`. */
export function readSourceFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith(".js") && !/\.test\.js$|node_modules/.test(name))
    .map((name) => `${directory}/${name}`)
    .map((path) => ({ path, text: readFileSync(path, "utf8") }));
}
