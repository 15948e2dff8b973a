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

export async function openPool(app, poolName) {
  await app.scrollToRow(poolName);
  await app.pressRow(poolName);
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
