import escapeHtml from "escape-html";

import { APP_NAME, APP_SCHEME } from "../domain/appIdentity.js";
import { BRAND_COLORS as COLORS } from "../domain/brand.js";
import { formatInviteCode } from "../domain/inviteCode.js";
import { getDirection } from "../domain/languages.js";
import { renderLogoSvg } from "../domain/logo.js";
import { createTranslator } from "../lib/translator.js";

const STYLES = `
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; text-align: center;
    font: 16px/1.5 system-ui, sans-serif; color: ${COLORS.white};
    background: linear-gradient(160deg, ${COLORS.navyDark}, ${COLORS.navy}, ${COLORS.navyLight}); }
  main { box-sizing: border-box; width: min(100%, 420px); padding: 32px 20px; }
  h1 { margin: 16px 0 24px; font-size: 26px; line-height: 1.3; }
  section { padding: 20px; border-radius: 20px; background: ${COLORS.white}; }
  p { margin: 0; color: ${COLORS.textSecondary}; font-size: 14px; }
  code { display: block; margin: 8px 0 16px; padding: 14px 0; border-radius: 12px;
    border: 1px dashed ${COLORS.goldEdge}; background: ${COLORS.cream}; color: ${COLORS.navy};
    font: 700 28px system-ui, sans-serif; letter-spacing: 4px; user-select: all; }
  a { display: block; margin-bottom: 16px; padding: 16px; border-radius: 12px; font-weight: 600;
    color: ${COLORS.navyDark}; text-decoration: none;
    background: linear-gradient(90deg, ${COLORS.gold}, ${COLORS.goldLight}); }`;

/** `inviteCode` is a validated code, or null for a malformed link. */
export function renderInvitePage(inviteCode, language) {
  const t = createTranslator(language);
  const translate = (key) => escapeHtml(t(`invitePage.${key}`));
  const title = translate(inviteCode ? "title" : "brokenTitle");
  const content = inviteCode
    ? `<p>${translate("codeLabel")}</p>
       <code dir="ltr">${formatInviteCode(inviteCode)}</code>
       <a href="${APP_SCHEME}://join/${inviteCode}">${translate("open")}</a>
       <p>${translate("install")}</p>`
    : `<p>${translate("brokenBody")}</p>`;

  return `<!doctype html>
<html lang="${language}" dir="${getDirection(language)}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta property="og:title" content="${title}">
    <title>${APP_NAME}</title>
    <style>${STYLES}</style>
  </head>
  <body>
    <main>
      ${renderLogoSvg({ size: 120, color: COLORS.white })}
      <h1>${title}</h1>
      <section>${content}</section>
    </main>
  </body>
</html>`;
}
