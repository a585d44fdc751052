import AxeBuilder from '@axe-core/playwright';

const MIN_TARGET_PIXELS = 44;
const FAILING_IMPACTS = ['serious', 'critical'];
const CONTROL_SELECTOR =
  'a[href], button, input, select, textarea, [role=switch], [role=radio], [role=checkbox], [role=tab]';
const ACTIVE_SELECTOR = ':not([aria-hidden="true"], [aria-hidden="true"] *)';
const ADDRESS_PATTERN = /\S+@\S+|https?:\S+/g;
// snake_case, camelCase, a dotted or namespaced key, an unfilled placeholder, or a missing value.
const RAW_TEXT_PATTERN =
  /\b[a-z]+(_[a-z]|[A-Z][a-z]|[.:][a-z]{2})\S*|{{\w+|\b(undefined|null|NaN|hvac|ach)\b/g;

async function findAxeViolations(page) {
  // Legacy mode runs in the page itself, where the default opens a second page for every run.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false })
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `axe ${id}: ${html}`));
}

async function findRawText(page) {
  const accessibleText = await page.locator('body').ariaSnapshot();
  const shownText = accessibleText.replace(/- \/url: .*/g, '').replace(ADDRESS_PATTERN, '');
  return (shownText.match(RAW_TEXT_PATTERN) ?? []).map((text) => `raw text: ${text}`);
}

// The next three functions run in the browser, so they cannot use this module's scope.

function findSmallTargets({ selector, minPixels }) {
  return [...document.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility({ visibilityProperty: true }))
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minPixels)
    .map(
      ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
        `target of ${offsetWidth}x${offsetHeight}: ${ariaLabel ?? textContent}`,
    );
}

/** Finds elements that extend sideways past their parent, other than by scrolling or positioning. */
function findOverflow(selector) {
  return [...document.querySelectorAll(selector)]
    .filter((element) => {
      const { position, marginRight } = getComputedStyle(element);
      const parentStyle = getComputedStyle(element.parentElement);
      if (['absolute', 'fixed'].includes(position) || parseFloat(marginRight) < 0) return false;
      if (parentStyle.overflowX === 'auto' || parentStyle.display === 'contents') return false;
      const { left, right, width } = element.getBoundingClientRect();
      const parent = element.parentElement.getBoundingClientRect();
      return width > 0 && (left < parent.left - 1 || right > parent.right + 1);
    })
    .map((element) => `overflow: ${element.textContent || element.outerHTML}`);
}

/** Finds money amounts that wrap onto a second line or are cut off. */
function findBrokenAmounts(selector) {
  const isBroken = (textNode, match) => {
    const range = new Range();
    range.setStart(textNode, match.index);
    range.setEnd(textNode, match.index + match[0].length);
    const [first, ...others] = range.getClientRects();
    const box = textNode.parentElement.getBoundingClientRect();
    const isCutOff = range.getBoundingClientRect().right > box.right + 1 || first.top > box.bottom;
    return isCutOff || others.some(({ top }) => top !== first.top);
  };
  return [...document.querySelectorAll(selector)]
    .filter((element) => element.checkVisibility())
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node instanceof Text)
    .flatMap((textNode) =>
      [...textNode.data.matchAll(/[-−+]?\$[\d,]+\.\d\d/g)]
        .filter((match) => isBroken(textNode, match))
        .map(() => `broken amount: ${textNode.data}`),
    );
}

/** Returns a description of each accessibility, text and layout problem on the active screen. */
export async function auditPage(page) {
  return [
    ...(await findAxeViolations(page)),
    ...(await findRawText(page)),
    ...(await page.evaluate(findSmallTargets, {
      selector: `:is(${CONTROL_SELECTOR})${ACTIVE_SELECTOR}`,
      minPixels: MIN_TARGET_PIXELS,
    })),
    ...(await page.evaluate(findOverflow, `body ${ACTIVE_SELECTOR}`)),
    ...(await page.evaluate(findBrokenAmounts, `body ${ACTIVE_SELECTOR}`)),
  ];
}
