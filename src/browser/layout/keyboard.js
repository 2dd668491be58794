// The desk's keys, and where the focus goes when the page changes under it. Panes, the menu and a list's rows are found
// by the `dataSet` that Pane, SideMenu and RecordList give them.

const CONTROL = ':is(button, [role=button]):not([disabled])';
// React Native for Web presses these with Enter alone, where a browser's own would take the space bar.
const CHOICE = 'div:is([role=checkbox], [role=radio], [role=switch], [role=tab])';
const TYPING = 'input, textarea, select';
const STEPS = { ArrowDown: 1, ArrowUp: -1 };

const isShown = (element) => Boolean(element?.isConnected) && element.checkVisibility();
const topPane = () => document.querySelector('[data-pane=top]');
const hasDialog = () => Boolean(document.querySelector('[aria-modal]'));
const shownIn = (parent, selector) => [...parent.querySelectorAll(selector)].filter(isShown);
// Each row's first control.
const rowsOf = (pane) => shownIn(pane, '[data-row]').flatMap((row) => row.querySelector(CONTROL) ?? []);

function focusHeading(pane) {
  const heading = pane.querySelector('h1') ?? pane;

  heading.tabIndex = -1;
  heading.focus();
}

// The arrows move along a dialog's options, the menu or a list's rows. From a heading they enter the list in view.
function neighbourOf(element, step) {
  if (hasDialog()) {
    const options = shownIn(document, '[aria-modal] [role=radio]');

    return options[options.indexOf(element) + step];
  }

  const menu = element.closest('[data-menu]');
  const list = element.matches('h1') ? shownIn(document, '[data-pane]')[0] : element.closest('[data-pane]');
  const controls = menu ? shownIn(menu, CONTROL) : rowsOf(list ?? document);
  const index = controls.indexOf(element);

  if (index >= 0) return controls[index + step];

  return element.matches('h1') && list.contains(element) ? controls[0] : undefined;
}

/** Starts the desk's keyboard, until the function it gives is called. */
export function followKeyboard(navigation) {
  // For each pane, the control that last had the focus, and its place among the rows.
  const lastFocus = new WeakMap();
  let shownPane = topPane();

  function remember({ target }) {
    const pane = target.closest?.('[data-pane]');

    if (pane) lastFocus.set(pane, { control: target, row: rowsOf(pane).indexOf(target) });
  }

  // A row that has gone, as a decided item does, hands the focus to the one that took its place.
  function keepFocus() {
    const pane = topPane();
    const isLost = document.activeElement === document.body || !isShown(document.activeElement);

    if ((pane === shownPane && !isLost) || !isShown(pane) || hasDialog()) return;

    const { control, row = -1 } = lastFocus.get(pane) ?? {};
    const rows = row < 0 ? [] : rowsOf(pane);
    const next = isShown(control) ? control : (rows[row] ?? rows.at(-1));

    // A click on plain text also leaves the focus nowhere, and the page must not then scroll back to the last control.
    if (pane === shownPane && next && next === control && !control.disabled) return;
    shownPane = pane;
    if (next && !next.disabled) next.focus();
    else focusHeading(pane);
  }

  function onKey(event) {
    const { key, target, altKey, ctrlKey, metaKey, shiftKey, defaultPrevented } = event;

    if (defaultPrevented || altKey || ctrlKey || metaKey || shiftKey) return;
    if (key === ' ' && target.matches(CHOICE)) {
      event.preventDefault();
      target.click();
    }

    if (!isShown(topPane()) || (target.matches(TYPING) && !target.matches('[aria-modal] [role=searchbox]'))) return;

    if (key === 'Escape' && !hasDialog() && navigation.getRootState().index > 0) {
      // A dialog closes when Escape comes up, so going back waits until then. The question that it may raise stays open.
      addEventListener('keyup', () => navigation.goBack(), { once: true });
    }

    const next = STEPS[key] && neighbourOf(target, STEPS[key]);

    if (!next) return;
    event.preventDefault();
    next.focus();
  }

  const changes = new MutationObserver(keepFocus);

  changes.observe(document.body, { attributeFilter: ['data-pane'], childList: true, subtree: true });
  addEventListener('focusin', remember);
  addEventListener('keydown', onKey);

  return () => {
    changes.disconnect();
    removeEventListener('focusin', remember);
    removeEventListener('keydown', onKey);
  };
}
