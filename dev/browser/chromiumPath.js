import which from "which";

export function findChromiumPath() {
  return which.sync(process.env.CHROMIUM_PATH ?? "chromium", { nothrow: true });
}
