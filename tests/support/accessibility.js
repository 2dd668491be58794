import axe from 'axe-core';

import { TAPPABLE_ROLES } from './screen.js';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const LABEL_IN_NAME = 'label-content-name-mismatch';
const TARGET_PX = 44;
const TARGETS = ['button', 'a[href]', 'input', 'textarea', ...TAPPABLE_ROLES.map((role) => `[role=${role}]`)].join();

// axe leaves out text that an `overflow: hidden` box clips. A card that the screen's edge cuts can so lose a word from the middle
// of its visible label, such as the date under a weekday. This asks again about those `nodes`, with all of their text.
const labelViolationsUncut = (page, nodes) =>
  page.evaluate(
    async ([targets, rule]) => {
      const controls = targets.map((target) => document.querySelector(target));
      const clipping = [...document.querySelectorAll('*')]
        .filter((box) => controls.some((one) => box.contains(one)) && getComputedStyle(box).overflow === 'hidden')
        .map((box) => [box, box.style.overflowY]);

      for (const [box] of clipping) box.style.overflowY = 'auto';

      const { violations } = await window.axe.run(controls, { runOnly: [rule] });

      for (const [box, before] of clipping) box.style.overflowY = before;

      return violations;
    },
    [nodes.map(({ target }) => target[0]), LABEL_IN_NAME],
  );

async function wcagViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);

  const run = (options) =>
    page.evaluate(
      async (given) => (await window.axe.run({ ...given, resultTypes: ['violations'] })).violations,
      options,
    );
  const violations = await run({ runOnly: WCAG_22_AA, rules: { [LABEL_IN_NAME]: { enabled: false } } });

  // Avatars are hidden for the label-in-name rule, which would take their initials for part of a button's visible
  // label.
  // The desk's content security policy refuses a style tag.
  await page.evaluate(() => {
    document.adoptedStyleSheets = [new CSSStyleSheet()];
    document.adoptedStyleSheets[0].replaceSync('button [aria-hidden=true] { visibility: hidden }');
  });
  for (const { nodes } of await run({ runOnly: [LABEL_IN_NAME] }))
    violations.push(...(await labelViolationsUncut(page, nodes)));
  await page.evaluate(() => void (document.adoptedStyleSheets = []));

  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

// Here and below, a target that left the page just after it was found, as a download's progress does, has no size to judge.
const smallTargets = (page) =>
  page
    .locator(TARGETS)
    .filter({ visible: true })
    .evaluateAll(
      (targets, least) =>
        targets
          .filter((target) => target.isConnected && !target.closest('[aria-hidden=true], [inert]'))
          // A dense target is for a mouse, and axe holds it to WCAG's 24 px.
          .filter((target) => !target.closest('[data-dense]'))
          .filter((target) => Math.min(target.offsetWidth, target.offsetHeight) < least)
          .map(
            (target) =>
              `"${target.ariaLabel ?? target.textContent}" is ${target.offsetWidth}×${target.offsetHeight} px`,
          ),
      TARGET_PX,
    );

// A control in a list may pass under a system bar, as long as scrolling can bring it out.
const underSystemBars = (page) =>
  page
    .locator(TARGETS)
    .filter({ visible: true })
    .evaluateAll((targets) => {
      const [top, bottom] = [...document.querySelectorAll('.system-bar')].map((bar) => bar.getBoundingClientRect());

      // The desk has no system bars.
      if (!top) return [];

      const scrollerOf = (view) =>
        view && (/auto|scroll/.test(getComputedStyle(view).overflowY) ? view : scrollerOf(view.parentElement));

      function isCovered(target) {
        const { scrollTop = 0, scrollHeight = 0, clientHeight = 0 } = scrollerOf(target.parentElement) ?? {};
        const box = target.getBoundingClientRect();

        return (
          box.top + scrollTop < top.bottom - 1 ||
          box.bottom - (scrollHeight - clientHeight - scrollTop) > bottom.top + 1
        );
      }

      return targets
        .filter((target) => target.isConnected && !target.closest('[aria-hidden=true], [inert]') && isCovered(target))
        .map((target) => `"${target.ariaLabel ?? target.textContent}" lies under a system bar`);
    });

export const accessibilityViolations = async (page) => [
  ...(await wcagViolations(page)),
  ...(await smallTargets(page)),
  ...(await underSystemBars(page)),
];
