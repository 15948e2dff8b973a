/** Runs in the page, so it cannot refer to anything outside its own body. */
function findLayoutProblems() {
  const MIN_TARGET_SIZE = 43.5;
  const CONTROL_SELECTOR = "input, select, textarea, button, [tabindex='0']";
  const isExposed = (element) =>
    element.checkVisibility() && !element.closest("[aria-hidden=true]");
  const getName = (element) => (element.ariaLabel ?? element.innerText).trim().slice(0, 40);
  const problems = [];

  for (const control of [...document.querySelectorAll(CONTROL_SELECTOR)].filter(isExposed)) {
    const { width, height } = control.getBoundingClientRect();
    if (control.tagName === "DIV" && !control.role) problems.push(`no role: ${getName(control)}`);
    if (!getName(control)) problems.push(`no label: ${control.outerHTML.slice(0, 80)}`);
    if (Math.min(width, height) < MIN_TARGET_SIZE) {
      problems.push(`target of ${Math.round(width)}x${Math.round(height)}: ${getName(control)}`);
    }
  }
  // An input scrolls its text, so it may overflow.
  for (const text of [...document.querySelectorAll("[dir=auto]:not(input)")].filter(isExposed)) {
    const isEllipsized = getComputedStyle(text).textOverflow === "ellipsis";
    if (!isEllipsized && text.scrollWidth > text.clientWidth + 1) {
      problems.push(`overflowing text: ${getName(text)}`);
    }
  }
  return problems;
}

/** Lists the controls without a role, a label or a 44-point target, and any overflowing text. */
export function auditPage(page) {
  return page.evaluate(findLayoutProblems);
}
