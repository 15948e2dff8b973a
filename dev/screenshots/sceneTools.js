import { PORTS } from "../settings.js";

export function getSeededUser(id) {
  return { id, email: `${id}@example.com` };
}

/** Runs `captureState` while each request to the emulator `serviceName` goes to `handleRoute`. */
async function interceptService(app, serviceName, handleRoute, captureState) {
  const pattern = new RegExp(`:${PORTS[serviceName]}/`);
  await app.page.route(pattern, handleRoute);
  await captureState();
  await app.page.unroute(pattern);
}

export function runWithFailingCalls(app, captureState) {
  return interceptService(app, "functions", (route) => route.abort(), captureState);
}

export function runWithStalledService(app, serviceName, captureState) {
  return interceptService(app, serviceName, () => {}, captureState);
}

export async function scrollDown(app, distance = 2000) {
  const { width, height } = app.page.viewportSize();
  await app.page.mouse.move(width / 2, height * 0.7);
  await app.page.mouse.wheel(0, distance);
}

/** Scrolls Home until the pool's card is rendered, then opens it. */
export async function openPool(app, poolName) {
  const card = app.page.getByRole("button", { name: new RegExp(`^${poolName}`) });
  await scrollDown(app, -5000);
  for (let attempt = 0; attempt < 20 && !(await card.isVisible()); attempt += 1) {
    await scrollDown(app, 200);
    await app.page.waitForTimeout(150);
  }
  await card.click();
}

export async function openPoolMenuItem(app, key) {
  await app.pressButton("poolMenu.open");
  await app.page
    .getByRole("dialog")
    .getByRole("button", { name: app.t(key) })
    .click();
}

export async function captureSheet(app, name) {
  await app.capture(name);
  await app.closeSheet();
}
