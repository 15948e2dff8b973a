// Renders the app icon, adaptive icon, notification icon and splash image from the turn ring.
import { BRAND_COLORS } from "@rondara/functions/domain/brand";
import { renderLogoSvg } from "@rondara/functions/domain/logo";

import { launchBrowser } from "../browser/launch.js";

const { navy, navyDark, navyLight, white } = BRAND_COLORS;

const IMAGES = [
  {
    name: "icon",
    size: 1024,
    logoRatio: 0.76,
    background: `linear-gradient(160deg, ${navyDark}, ${navy}, ${navyLight})`,
  },
  // Android may crop everything outside the central 61% of an adaptive icon.
  { name: "adaptive-icon", size: 1024, logoRatio: 0.54 },
  // Android uses only the alpha channel of a notification icon.
  { name: "notification-icon", size: 96, logoRatio: 1, accentColor: white },
  { name: "splash", size: 640, logoRatio: 1 },
];

const browser = await launchBrowser();
for (const { name, size, logoRatio, background = "transparent", accentColor } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const logo = renderLogoSvg({ size: size * logoRatio, color: white, accentColor });
  await page.setContent(
    `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">${logo}</body>`,
  );
  await page.screenshot({ path: `Src/Assets/Images/${name}.png`, omitBackground: true });
}
await browser.close();
