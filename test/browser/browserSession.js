import { clearDatabase } from "../../dev/backend/database.js";
import { AppPage } from "../../dev/browser/appPage.js";
import { launchBrowser } from "../../dev/browser/launch.js";

let browser;
let pageErrors;

beforeEach(async () => {
  await clearDatabase();
  browser = await launchBrowser();
  pageErrors = [];
});

afterEach(async () => {
  await browser.close();
  if (pageErrors.length > 0) throw pageErrors[0];
});

/** Opens the app for one more user. An uncaught error in its page fails the test. */
export async function openApp(options) {
  const app = await AppPage.open(browser, options);
  app.page.on("pageerror", (error) => pageErrors.push(error));
  return app;
}

export async function openPoolAs(user) {
  const app = await openApp();
  await app.signIn(user.email);
  await app.pressRow("Family Tanda");
  return app;
}

export async function expectVisibleText(app, text) {
  await app.getText(text).waitFor();
  expect(await app.getText(text).textContent()).toContain(text);
}
