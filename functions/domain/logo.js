import { BRAND_COLORS } from "./brand.js";

/** The turn ring as SVG markup: six seats, with an arc over the turns already taken. */
export function renderLogoSvg({ size, color, accentColor = BRAND_COLORS.gold }) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
  <circle cx="50" cy="50" r="34" fill="none" stroke="${color}" stroke-opacity="0.35" stroke-width="5"/>
  <path d="M50 16A34 34 0 0 1 79.4 67" fill="none" stroke="${accentColor}" stroke-width="6"/>
  <g fill="${accentColor}">
    <circle cx="50" cy="16" r="8"/><circle cx="79.4" cy="33" r="8"/><circle cx="79.4" cy="67" r="13"/>
  </g>
  <g fill="${color}">
    <circle cx="50" cy="84" r="8"/><circle cx="20.6" cy="67" r="8"/><circle cx="20.6" cy="33" r="8"/>
  </g>
</svg>`;
}
