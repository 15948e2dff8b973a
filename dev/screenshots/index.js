// Usage: npm run screenshots [-- --language ar --scenes pools]
import { mkdirSync } from "node:fs";
import { parseArgs } from "node:util";

import { listDocuments, mergeDocuments, resetRateLimits } from "../backend/database.js";
import { auditPage } from "../browser/accessibilityAudit.js";
import { AppPage, PHONE_VIEWPORT } from "../browser/appPage.js";
import { launchBrowser } from "../browser/launch.js";
import { seedSampleData } from "../seed/index.js";
import { OUTPUT_DIRECTORY } from "../settings.js";
import { captureAccountScenes } from "./accountScenes.js";
import { captureDraftScenes } from "./draftScenes.js";
import { captureOnboardingScenes } from "./onboardingScenes.js";
import { capturePoolScenes } from "./poolScenes.js";
import { captureStateScenes } from "./stateScenes.js";

const VARIANTS = [
  { language: "en", country: "US", viewport: PHONE_VIEWPORT },
  { language: "ar", country: "EG", viewport: PHONE_VIEWPORT },
  { language: "fr", country: "FR", viewport: { width: 320, height: 568 } },
];

const SCENES = {
  onboarding: captureOnboardingScenes,
  drafts: captureDraftScenes,
  pools: capturePoolScenes,
  account: captureAccountScenes,
  states: captureStateScenes,
};

const ANIMATION_SETTLE_MS = 550;

const options = parseArgs({
  options: { language: { type: "string" }, scenes: { type: "string" } },
}).values;

async function saveScreenshot(page, path) {
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  await page.screenshot({ path });
  for (const problem of await auditPage(page)) {
    console.error(`${path}: ${problem}`);
    process.exitCode = 1;
  }
}

/** Passes `openApp(user?)` to the scene. The app that it returns has a `capture(name)` method. */
async function runScene(browser, { language, country, viewport }, sceneName) {
  const directory = `${OUTPUT_DIRECTORY}/screenshots/${language}`;
  const pages = [];
  let screenshotCount = 0;
  mkdirSync(directory, { recursive: true });

  async function openApp(user) {
    const app = await AppPage.open(browser, {
      locale: `${language}-${country}`,
      viewport,
      deviceScaleFactor: 2,
    });
    pages.push(app.page);
    app.capture = (name) => {
      screenshotCount += 1;
      const number = String(screenshotCount).padStart(2, "0");
      return saveScreenshot(app.page, `${directory}/${sceneName}-${number}-${name}.png`);
    };
    if (user) {
      await mergeDocuments("users", [{ id: user.id, locale: language, country }]);
      // The scenes sign the same users in more often than the sign-in rate limit allows.
      await resetRateLimits();
      await app.signIn(user.email);
      await app.waitForText("navigation.pools");
    }
    return app;
  }

  await SCENES[sceneName](openApp);
  await Promise.all(pages.map((page) => page.close()));
  console.log(`${directory}: ${screenshotCount} ${sceneName} screenshots`);
}

if ((await listDocuments("users", { email: "maya@example.com" })).length === 0)
  await seedSampleData();

const browser = await launchBrowser();
for (const variant of VARIANTS.filter(
  ({ language }) => language === (options.language ?? language),
)) {
  for (const sceneName of options.scenes?.split(",") ?? Object.keys(SCENES)) {
    await runScene(browser, variant, sceneName);
  }
}
await browser.close();
