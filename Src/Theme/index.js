import { BRAND_COLORS } from "@rondara/functions/domain/brand";

export const COLORS = {
  ...BRAND_COLORS,
  navyPale: "#E8EEF7",
  navyMist: "#BFCFE6",
  goldTint: "#FFF4CC",
  tint: "#F0F4F9",
  track: "#EAEEF4",
  border: "#E5E7EB",
  borderStrong: "#C9CED6",
  success: "#2E7D32",
  warning: "#B45309",
  danger: "#C62828",
  textOnNavy: "#DCE5F2",
  surfaceOnNavy: "#355A8E",
  controlOnNavy: "rgba(255, 255, 255, 0.18)",
  lineOnNavy: "rgba(255, 255, 255, 0.28)",
  scrim: "rgba(21, 47, 92, 0.94)",
};

export const GRADIENTS = {
  navy: [COLORS.navyDark, COLORS.navy, COLORS.navyLight],
  gold: [COLORS.gold, COLORS.goldLight],
  sky: [COLORS.navy, "#6A92D4"],
  amber: ["#A87408", "#E0B000"],
  teal: ["#0F5F59", "#2FA79B"],
  violet: ["#4C1D95", "#8B5CF6"],
  rose: ["#9D174D", "#E8608F"],
  green: ["#3F6212", "#7FB03A"],
};

/** Pairs of foreground and background, each with a contrast of at least 4.5. */
export const TONES = {
  neutral: { color: COLORS.textSecondary, backgroundColor: "#F3F4F6" },
  warning: { color: COLORS.warning, backgroundColor: "#FFF8E1" },
  info: { color: COLORS.navy, backgroundColor: "#E3F2FD" },
  success: { color: COLORS.success, backgroundColor: "#E8F5E9" },
  danger: { color: COLORS.danger, backgroundColor: "#FFEBEE" },
  pale: { color: COLORS.navy, backgroundColor: COLORS.navyPale },
  cream: { color: COLORS.navy, backgroundColor: COLORS.goldTint },
  gold: { color: COLORS.navyDark, backgroundColor: COLORS.gold },
  navy: { color: COLORS.white, backgroundColor: COLORS.navy },
};

export const AVATAR_COLORS = [
  "#2563EB",
  "#0F766E",
  "#B45309",
  "#6D28D9",
  "#BE185D",
  "#4D7C0F",
  "#0E7490",
  "#9F1239",
  "#4338CA",
  "#A21CAF",
  "#475569",
];

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const RADIUS = { pill: 8, input: 10, button: 12, card: 16, header: 20, round: 999 };

export const SIZES = { touchTarget: 44, control: 48, largeControl: 56 };

export const SHADOWS = {
  card: "0 2px 8px rgba(21, 47, 92, 0.07)",
  raised: "0 6px 14px rgba(21, 47, 92, 0.2)",
  glow: "0 0 16px rgba(255, 215, 0, 0.55)",
};

export const TEXT_VARIANTS = {
  hero: { fontSize: 36, lineHeight: 50, weight: "bold" },
  display: { fontSize: 28, lineHeight: 38, weight: "bold" },
  code: { fontSize: 24, lineHeight: 34, weight: "bold" },
  title: { fontSize: 20, lineHeight: 29, weight: "semibold" },
  heading: { fontSize: 16, lineHeight: 24, weight: "semibold" },
  strong: { fontSize: 14, lineHeight: 21, weight: "semibold" },
  label: { fontSize: 14, lineHeight: 21, weight: "medium" },
  body: { fontSize: 14, lineHeight: 21, weight: "regular" },
  small: { fontSize: 12, lineHeight: 18, weight: "regular" },
  badge: { fontSize: 11, lineHeight: 17, weight: "semibold" },
};

export const MOTION_DURATION_MS = 250;

/** The system text scale that text in a fixed-size control follows at most. */
export const COMPACT_FONT_SCALE = 1.3;
