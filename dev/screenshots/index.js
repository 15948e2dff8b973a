// Captures the scenes of one language. Arguments: the language, and optionally scene names.
import { mkdirSync, rmSync } from "node:fs";
import { mergeDocuments, resetRateLimits } from "../backend/database.js";
import { auditPage } from "../browser/accessibilityAudit.js";
import { AppPage, PHONE_VIEWPORT } from "../browser/appPage.js";
import { launchBrowser } from "../browser/launch.js";
import { seedSampleData } from "../seed/index.js";
import { OUTPUT_DIRECTORY } from "../settings.js";
import { captureAccountScenes } from "./accountScenes.js";
import { captureDraftScenes } from "./draftScenes.js";
import { captureOnboardingScenes } from "./onboardingScenes.js";
import { captureOutcomeScenes } from "./outcomeScenes.js";
import { capturePoolScenes } from "./poolScenes.js";
import { captureStateScenes } from "./stateScenes.js";

const VARIANTS = {
  en: { country: "US", viewport: PHONE_VIEWPORT },
  ar: { country: "EG", viewport: PHONE_VIEWPORT },
  fr: { country: "FR", viewport: { width: 320, height: 568 } },
  es: { country: "MX", viewport: { width: 430, height: 932 } },
  pt: { country: "BR", viewport: { width: 360, height: 740 } },
};

const SCENES = {
  onboarding: captureOnboardingScenes,
  drafts: captureDraftScenes,
  pools: capturePoolScenes,
  account: captureAccountScenes,
  states: captureStateScenes,
  outcomes: captureOutcomeScenes,
};

const ANIMATION_SETTLE_MS = 550;
// Home's tasks can arrive after its pools, and push a row out of the virtualized list.
const HOME_SETTLE_MS = 1000;

const [language, sceneList] = process.argv.slice(2);
const { country, viewport } = VARIANTS[language];
const directory = `${OUTPUT_DIRECTORY}/screenshots/${language}`;

async function saveScreenshot(page, path) {
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  await page.screenshot({ path });
  for (const problem of await auditPage(page)) {
    console.error(`${path}: ${problem}`);
    process.exitCode = 1;
  }
}

/** Passes `openApp(user?)` to the scene. The app that it returns has a `capture(name)` method. */
async function runScene(browser, sceneName) {
  const pages = [];
  let screenshotCount = 0;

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
      await app.page.waitForTimeout(HOME_SETTLE_MS);
    }
    return app;
  }

  await SCENES[sceneName](openApp);
  await Promise.all(pages.map((page) => page.close()));
  console.log(`${directory}: ${screenshotCount} ${sceneName} screenshots`);
}

rmSync(directory, { recursive: true, force: true });
mkdirSync(directory, { recursive: true });
await seedSampleData();
const browser = await launchBrowser();
for (const sceneName of sceneList?.split(",") ?? Object.keys(SCENES)) {
  await runScene(browser, sceneName);
}
await browser.close();
