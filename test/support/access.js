// What axe cannot tell: whether a page fits, and whether the keyboard gets everywhere.

const CONTROLS = 'a[href], button, input, textarea, summary, [role=checkbox], [role=radio], [role=switch], [role=tab]';
const TABS_AT_ONCE = 5;
const MOST_TABS = 400;

/**
 * The texts and controls in `scope` that no scrolling brings wholly into view, and texts that spill from a control. A
 * text that ends in an ellipsis passes.
 */
export const cutOff = (scope) =>
  scope.evaluate((root, controls) => {
    const SLACK = 3;
    const SMALLEST_SCROLLER = 60;
    const AXES = [
      ['overflowX', 'left', 'right'],
      ['overflowY', 'top', 'bottom'],
    ];
    const sticksOut = (inner, outer, [, start, end]) =>
      Math.max(outer[start] - inner[start], inner[end] - outer[end]) > SLACK;

    function boxOf(node) {
      if (node.matches(controls) || getComputedStyle(node).overflowX !== 'visible') return node.getBoundingClientRect();
      const range = new Range();
      range.selectNodeContents(node);
      const { top, bottom } = range.getBoundingClientRect();
      const { left, width } = node.getBoundingClientRect();
      return { top, bottom, left, right: left + Math.max(width, (node.scrollWidth * width) / node.offsetWidth) };
    }

    function isClipped(node, axis) {
      const [overflow, start, end] = axis;
      let box = boxOf(node);
      for (let frame = node.parentElement; frame; frame = frame.parentElement) {
        const style = getComputedStyle(frame);
        const around = frame.getBoundingClientRect();
        if (style[overflow] !== 'visible' && sticksOut(box, around, axis)) {
          if (!/auto|scroll/.test(style[overflow]) || around[end] - around[start] < SMALLEST_SCROLLER) return true;
          box = around;
        }
      }
      return start === 'left' && sticksOut(box, { left: 0, right: innerWidth }, axis);
    }

    function spills(node, axis) {
      const control = node.parentElement.closest(controls);
      return control && sticksOut(boxOf(node), control.getBoundingClientRect(), axis);
    }

    const hasText = (node) => [...node.childNodes].some((child) => child.nodeValue?.trim());
    const isPartOfText = (node) => getComputedStyle(node).display === 'inline';
    return [...root.querySelectorAll('*')]
      .filter((node) => node.matches(controls) || (hasText(node) && !isPartOfText(node)))
      .filter((node) => node.checkVisibility() && !node.closest('[aria-hidden=true], [role=img]'))
      .filter((node) => AXES.some((axis) => isClipped(node, axis) || spills(node, axis)))
      .map((node) => node.ariaLabel ?? node.textContent);
  }, CONTROLS);

/** The words in `scope` that start on one line and end on another. An address may be too long for any line. */
export const brokenWords = (scope) =>
  scope.evaluate((root) => {
    function isBroken(text, { 0: word, index }) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      return new Set([...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top)).size > 1;
    }

    const wordsOf = (text) => [...text.data.matchAll(/\S*[@/]\S*|([\p{L}\p{N}]+)/gu)].filter(([, word]) => word);
    const brokenIn = (text) => wordsOf(text).filter((word) => isBroken(text, word));
    return [...root.querySelectorAll('*')]
      .flatMap((node) => [...node.childNodes].filter((child) => child instanceof Text))
      .flatMap(brokenIn)
      .map(([word]) => word);
  });

/** Sets the browser's font size to twice the usual, as its settings page does, and loads the page again. */
export async function reloadWithLargeText(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.enable');
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.reload();
}

/** Tabs all the way round `scope`. Gives the controls that were never reached, or that showed no ring when they were. */
export async function missedByKeyboard(scope) {
  const missed = await scope.evaluateHandle((root, controls) => {
    // Disabled controls, and larger targets for what another control does, are out of the order on purpose.
    const usable = (node) => node.checkVisibility() && !node.matches(':disabled, [tabindex="-1"]');
    const left = new Set([...root.querySelectorAll(controls)].filter(usable));
    function noteFocus() {
      const { outlineStyle, outlineWidth } = getComputedStyle(document.activeElement);
      if (outlineStyle !== 'none' && parseFloat(outlineWidth) > 0) left.delete(document.activeElement);
    }
    addEventListener('keyup', noteFocus, true);
    return left;
  }, CONTROLS);
  const namesLeft = () =>
    missed.evaluate((left) =>
      [...left].filter((node) => node.isConnected).map((node) => node.ariaLabel ?? node.textContent),
    );
  for (let presses = 0; presses < MOST_TABS && (await namesLeft()).length > 0; presses += TABS_AT_ONCE) {
    for (let press = 0; press < TABS_AT_ONCE; press += 1) await scope.page().keyboard.press('Tab');
  }
  return namesLeft();
}
