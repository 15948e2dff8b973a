import { chromium } from "playwright-core";

import { findChromiumPath } from "./chromiumPath.js";

export function launchBrowser() {
  return chromium.launch({
    executablePath: findChromiumPath(),
    args: ["--disable-gpu", "--disable-quic"],
  });
}
