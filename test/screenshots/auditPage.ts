/**
 * Runs in the page, so it cannot reference module scope. Returns one line per layout or
 * accessibility violation. `appStrings` must not be truncated; users' own text may be.
 */
export function findViolations(appStrings) {
  const MIN_TARGET_SIZE = 44;
  const MIN_SCROLL_HEIGHT = 120;
  const TOLERANCE = 1.5;
  const CONTROL_SELECTOR =
    'input, textarea, button, [tabindex="0"], [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const root = document.getElementById('phone');
  const violations = new Set();

  function getName(element) {
    return (element.getAttribute('aria-label') ?? element.innerText).trim();
  }

  function addViolation(rule, text) {
    violations.add(`${rule}: "${text.replace(/\s+/g, ' ').slice(0, 60)}"`);
  }

  function isExposed(element) {
    return (
      element.checkVisibility({ opacityProperty: true }) &&
      !element.closest('[aria-hidden=true], [inert]')
    );
  }

  function hasScrollingAncestor({ parentElement: parent }) {
    return (
      parent !== root &&
      (getComputedStyle(parent).overflowY === 'auto' ||
        hasScrollingAncestor(parent))
    );
  }

  function auditControl(control) {
    const name = getName(control);
    if (!control.matches('input, textarea, button, [role]')) {
      addViolation('control without a role', name);
    }
    if (!name) {
      addViolation('control without a label', control.outerHTML);
    }
    const { offsetWidth: width, offsetHeight: height } = control;
    // WCAG 2.5.5 exempts a target inside a paragraph.
    const isInline = getComputedStyle(control).display === 'inline';
    if (!isInline && Math.min(width, height) < MIN_TARGET_SIZE) {
      addViolation(`target of ${width} x ${height}`, name);
    }
  }

  /** Compares the element with each ancestor that clips or paints, up to a scroll view. */
  function auditBounds(element) {
    const box = element.getBoundingClientRect();
    let isScrollableY = false;
    for (let parent = element.parentElement; ; parent = parent.parentElement) {
      const style = getComputedStyle(parent);
      if (style.overflowX === 'auto') {
        return;
      }
      isScrollableY ||= style.overflowY === 'auto';
      const isBoundary =
        style.overflowX !== 'visible' ||
        style.backgroundColor !== 'rgba(0, 0, 0, 0)';
      const bounds = parent.getBoundingClientRect();
      const excessX = Math.max(
        bounds.left - box.left,
        box.right - bounds.right,
      );
      const excessY = Math.max(
        bounds.top - box.top,
        box.bottom - bounds.bottom,
      );
      if (isBoundary && excessX > TOLERANCE) {
        return addViolation('horizontal overflow', getName(element));
      }
      if (isBoundary && !isScrollableY && excessY > TOLERANCE) {
        return addViolation('vertical overflow', getName(element));
      }
      if (parent === root) {
        return;
      }
    }
  }

  /** A control in a scroll view can be scrolled from under a toast; a fixed one cannot. */
  function auditToastOverlap(control) {
    const toast = root.querySelector('[data-testid=toast]');
    if (!toast || toast.contains(control) || hasScrollingAncestor(control)) {
      return;
    }
    const { x, y, width, height } = control.getBoundingClientRect();
    if (
      toast.contains(document.elementFromPoint(x + width / 2, y + height / 2))
    ) {
      addViolation('control under a toast', getName(control));
    }
  }

  function auditText(node) {
    const element = node.parentElement;
    const isTruncated =
      getComputedStyle(element).textOverflow === 'ellipsis' &&
      (element.scrollWidth > element.clientWidth ||
        element.scrollHeight > element.clientHeight + 4);
    if (isTruncated && appStrings.includes(element.textContent)) {
      addViolation('truncated text', element.textContent);
    }
    const range = document.createRange();
    // An e-mail address, a link or a file name may break anywhere.
    for (const word of node.data.matchAll(/(?<!\S)[\p{L}\d$:]{2,13}(?!\S)/gu)) {
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      if (new Set([...range.getClientRects()].map(({ y }) => y)).size > 1) {
        addViolation('word broken across lines', word[0]);
      }
    }
    if (getComputedStyle(element).display !== 'inline') {
      auditBounds(element);
    }
  }

  for (const element of [...root.querySelectorAll('*')].filter(isExposed)) {
    // A map positions its markers outside the viewport.
    if (
      !(element instanceof HTMLElement) ||
      element.closest('[data-testid=map]')
    ) {
      continue;
    }
    if (element.matches(CONTROL_SELECTOR)) {
      auditControl(element);
      auditBounds(element);
      auditToastOverlap(element);
    }
    if (element.matches('textarea')) {
      continue;
    }
    for (const node of element.childNodes) {
      if (node instanceof Text && node.data.trim()) {
        auditText(node);
      }
    }
    if (
      getComputedStyle(element).overflowY === 'auto' &&
      element.clientHeight < MIN_SCROLL_HEIGHT &&
      element.scrollHeight > MIN_SCROLL_HEIGHT
    ) {
      addViolation(`scroll view of ${element.clientHeight}`, getName(element));
    }
  }
  return [...violations];
}
