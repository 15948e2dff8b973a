// The colours shared by the app's theme, the emails, the invite page and the statement.
export const BRAND_COLORS = {
  navy: "#1C467C",
  navyDark: "#152F5C",
  navyLight: "#2A5A9E",
  gold: "#FFD700",
  goldLight: "#FFE44D",
  goldEdge: "#D4AF37",
  cream: "#FFF9E6",
  page: "#F8F9FB",
  white: "#FFFFFF",
  text: "#1A1D23",
  textSecondary: "#5F6368",
};
