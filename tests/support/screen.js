import escapeRegExp from 'lodash/escapeRegExp.js';

export const TAPPABLE_ROLES = ['button', 'tab', 'link', 'radio', 'checkbox', 'switch', 'combobox', 'option'];

// Screens under the top one stay mounted, hidden only from screen readers.
// XPath tests only the elements already found, where Playwright would match CSS against the whole page.
const ON_TOP = 'xpath=self::*[not(ancestor::*[@aria-hidden="true" or @inert])]';
const WITHIN_REACH = `${ON_TOP}[ancestor::*[@aria-modal and @role] or not(//*[@aria-modal])]`;
const NOT_A_TAB = 'xpath=self::*[not(@role="tab")]';

/** Matches a label that has `name` as a whole phrase, since a card's label is several phrases in a row. */
export const phrase = (name) =>
  name instanceof RegExp ? name : new RegExp(`(^|[.,:] )${escapeRegExp(name)}([.,:]( |$)|$)`);

// Finds and uses things by the words that a person, or a screen reader, would go by.
export function screenOf(page) {
  const reachable = (locator) => locator.locator(WITHIN_REACH).filter({ visible: true });
  const text = (words) => page.getByText(words).locator(ON_TOP).filter({ visible: true });
  const byRole = (roles, name) =>
    reachable(roles.map((role) => page.getByRole(role, { name, exact: true })).reduce((all, one) => all.or(one)));

  async function bestMatch(roles, name) {
    const [exact, loose] = [byRole(roles, name), byRole(roles, phrase(name))];

    await loose
      .first()
      .waitFor()
      .catch((cause) => {
        throw new Error(`Nothing on the screen is named ${name}.`, { cause });
      });

    if ((await exact.locator(NOT_A_TAB).count()) > 0) return exact;
    if ((await exact.count()) === 0) return loose;

    // A tab's label grows when its dot appears, which can be between finding it and tapping it.
    return roles.includes('tab') ? byRole(['tab'], phrase(name)) : exact;
  }

  const tap = async (name, role) => (await bestMatch(role ? [role] : TAPPABLE_ROLES, name)).click();

  return {
    text,
    tap,
    control: (name) => byRole([...TAPPABLE_ROLES, 'textbox', 'searchbox'], phrase(name)),
    sees: (words) => text(words).first().waitFor(),
    seesNo: (words) => text(words).first().waitFor({ state: 'hidden' }),
    fill: async (label, value) => (await bestMatch(['textbox', 'searchbox'], label)).fill(String(value)),

    async choose(label, option) {
      await tap(label);
      await reachable(page.locator('[aria-modal]').getByText(option, { exact: true })).click();
    },

    async pick(label, value) {
      const picker = page.getByTestId('date-picker');

      await tap(label);
      await picker.locator('input').fill(value);
      await picker.locator('[type=submit]').click();
    },

    async upload(name, file) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(name)]);

      await chooser.setFiles(file);
    },

    async download(name) {
      const [file] = await Promise.all([page.waitForEvent('download'), tap(name)]);

      return { name: file.suggestedFilename(), path: await file.path() };
    },

    // Waits for due timers, the screen's body, the icon font and any fade to finish.
    settle: () =>
      page.evaluate(async () => {
        const isDrawing = () =>
          [...document.querySelectorAll('div[aria-busy=true]:not([role])')].some((body) => body.checkVisibility());

        do await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 150));
        while (isDrawing());

        const ending = document.getAnimations().filter(({ effect }) => effect.getTiming().iterations !== Infinity);

        await Promise.allSettled([document.fonts.ready, ...ending.map(({ finished }) => finished)]);
      }),
  };
}
