// Drives the browser preview as a user would. Controls are found by their translated labels, so
// the same steps run in any language.
import { readFileSync } from "node:fs";

import { createI18n } from "@rondara/functions/domain/i18n";

import { takeSignInCode } from "../mail/inbox.js";
import { LOOPBACK_HOST, PORTS } from "../settings.js";

export const APP_URL = process.env.APP_URL ?? `http://${LOOPBACK_HOST}:${PORTS.webExport}`;
export const PHONE_VIEWPORT = { width: 390, height: 844 };

const LONG_PRESS_MS = 800;
const SCROLL_SETTLE_MS = 150;
const SCROLL_STEP = 250;
const MAX_SCROLL_STEPS = 40;

export class AppPage {
  /** Opens the app in a browser context of its own, like a separate phone. */
  static async open(
    browser,
    { locale = "en-US", viewport = PHONE_VIEWPORT, path = "", ...options } = {},
  ) {
    const page = await browser.newPage({
      locale,
      viewport,
      permissions: ["clipboard-read", "clipboard-write"],
      ...options,
    });
    await page.goto(APP_URL + path);
    return new AppPage(page, locale);
  }

  constructor(page, locale) {
    const [language] = locale.split("-");
    const translation = JSON.parse(readFileSync(`Src/Locales/${language}.json`, "utf8"));
    this.page = page;
    this.t = createI18n({ [language]: translation }, locale).t;
  }

  /** The last match is the topmost: a sheet comes after the screen that it covers. */
  getControl(role, key, values) {
    return this.page.getByRole(role, { name: this.t(key, values) }).last();
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  pressButton(key, values) {
    return this.getControl("button", key, values).click();
  }

  /** Finds a button whose label starts with text that is not a translation, such as a name. */
  getRow(text) {
    return this.page.getByRole("button", { name: new RegExp(`^${text}`) }).first();
  }

  pressRow(text) {
    return this.getRow(text).click();
  }

  async scrollBy(distance) {
    const { width, height } = this.page.viewportSize();
    await this.page.mouse.move(width / 2, height * 0.7);
    await this.page.mouse.wheel(0, distance);
    await this.page.waitForTimeout(SCROLL_SETTLE_MS);
  }

  /** Scrolls a virtualized list from its top until the row is rendered. */
  async scrollToRow(text) {
    await this.scrollBy(-MAX_SCROLL_STEPS * SCROLL_STEP);
    for (
      let step = 0;
      step < MAX_SCROLL_STEPS && !(await this.getRow(text).isVisible());
      step += 1
    ) {
      await this.scrollBy(SCROLL_STEP);
    }
    await this.getRow(text).scrollIntoViewIfNeeded();
  }

  longPressText(text) {
    return this.getText(text).click({ delay: LONG_PRESS_MS });
  }

  openTab(key) {
    return this.getControl("tab", key).click();
  }

  fillField(key, text) {
    return this.getControl("textbox", key).fill(text);
  }

  async chooseDate(key, date) {
    await this.pressButton(key);
    await this.page.locator("input[type=date]").fill(date);
  }

  acceptDisclaimer() {
    return this.getControl("checkbox", "disclaimer.accept").click();
  }

  waitForText(key, values) {
    return this.getText(this.t(key, values)).waitFor();
  }

  waitForSheetToClose() {
    return this.page.getByRole("dialog").first().waitFor({ state: "detached" });
  }

  waitForQueueToDrain() {
    return this.getText(this.t("status.queued")).waitFor({ state: "detached" });
  }

  async closeSheet() {
    await this.page.getByRole("dialog").last().hover();
    await this.page.mouse.click(8, 8);
    await this.waitForSheetToClose();
  }

  goBack() {
    return this.page
      .getByRole("button", { name: this.t("common.back"), exact: true })
      .first()
      .click();
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  async recordOwnShare() {
    await this.pressButton("send.action");
    await this.waitForText("send.method");
    await this.pressButton("send.action");
    await this.waitForSheetToClose();
  }

  async requestCode(email) {
    await this.fillField("welcome.email", email);
    await this.pressButton("welcome.sendCode");
  }

  async signIn(email) {
    await this.requestCode(email);
    await this.fillField("signInCode.label", await takeSignInCode(email));
  }

  async completeProfile(displayName, birthDate = "1990-04-12") {
    await this.fillField("profile.name", displayName);
    await this.chooseDate("profile.birthDate", birthDate);
    await this.pressButton("profile.create");
  }
}
