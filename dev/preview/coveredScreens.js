const COVERED_SCREEN_RULE = `[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}`;

/**
 * On a phone, a covered screen keeps its layout. In a browser the navigator gives it
 * `display: none`, so its list measures rows of height 0 and renders all of them.
 */
export function preserveCoveredScreenLayout() {
  const style = document.createElement("style");
  style.textContent = COVERED_SCREEN_RULE;
  document.head.append(style);
}
