import escapeHtml from "escape-html";

import { APP_NAME } from "../domain/appIdentity.js";
import { BRAND_COLORS as COLORS } from "../domain/brand.js";
import { getDirection } from "../domain/languages.js";

// Mail clients drop <style> elements, so every style is inline.
const STYLES = {
  page: `margin:0;padding:24px 12px;background:${COLORS.page};font:16px/1.5 Helvetica,Arial,sans-serif;color:${COLORS.text}`,
  card: `max-width:480px;margin:0 auto;border-radius:16px;overflow:hidden;background:${COLORS.white}`,
  header: `padding:20px 24px;background:${COLORS.navy};color:${COLORS.gold};font-size:22px;font-weight:700`,
  title: "margin:0 0 12px;font-size:20px",
  highlight: `margin:16px 0;padding:16px;border:1px solid ${COLORS.goldEdge};border-radius:12px;background:${COLORS.cream};color:${COLORS.navy};font-size:30px;font-weight:700;text-align:center`,
  footer: `margin:20px 0 0;color:${COLORS.textSecondary};font-size:13px`,
};

/** Builds `{ subject, text, html }` from plain text. `highlight` is an optional code or amount. */
export function renderEmail({ language, subject, body, highlight, footer }) {
  const direction = getDirection(language);
  const highlightHtml = highlight
    ? `<div dir="auto" style="${STYLES.highlight}">${escapeHtml(highlight)}</div>`
    : "";
  const html = `<!doctype html>
<html lang="${language}" dir="${direction}">
  <body style="${STYLES.page}">
    <div dir="${direction}" style="${STYLES.card}">
      <div style="${STYLES.header}">${APP_NAME}</div>
      <div style="padding:24px">
        <h1 style="${STYLES.title}">${escapeHtml(subject)}</h1>
        <div>${escapeHtml(body)}</div>
        ${highlightHtml}
        <p style="${STYLES.footer}">${escapeHtml(footer)}</p>
      </div>
    </div>
  </body>
</html>`;
  return { subject, text: [body, highlight, footer].filter(Boolean).join("\n\n"), html };
}
