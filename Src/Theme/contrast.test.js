import { AVATAR_COLORS, COLORS, GRADIENTS, TONES } from ".";

const LIGHT_SURFACES = [
  COLORS.white,
  COLORS.page,
  COLORS.tint,
  COLORS.track,
  COLORS.cream,
  COLORS.goldTint,
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

it.each([
  ...Object.values(TONES).map(({ color, backgroundColor }) => [color, backgroundColor]),
  ...listPairs([COLORS.text, COLORS.textSecondary, COLORS.navy, COLORS.danger], LIGHT_SURFACES),
  ...listPairs(
    [COLORS.white, COLORS.textOnNavy, COLORS.gold],
    [...GRADIENTS.navy, COLORS.surfaceOnNavy],
  ),
  ...listPairs([COLORS.navyDark], GRADIENTS.gold),
  ...listPairs([COLORS.white], [COLORS.danger, ...AVATAR_COLORS]),
])("gives %s on %s a contrast of at least 4.5", (foreground, background) => {
  const [darker, lighter] = [foreground, background].map(getLuminance).sort((a, b) => a - b);

  expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(4.5);
});
