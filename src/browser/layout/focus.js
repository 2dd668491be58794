import { CONTROL, isShown, openDialog, rowsOf, shownIn, topPane } from './page-parts.js';

function focusHeading(pane) {
  const heading = pane.querySelector('h1') ?? pane;

  heading.tabIndex = -1;
  heading.focus();
}

/** Puts the focus on a field's first control. The form has scrolled to its label, so this does not scroll again. */
export function focusField(frame) {
  if (frame) shownIn(frame, `input, textarea, [tabindex="0"], ${CONTROL}`)[0]?.focus({ preventScroll: true });
}

/** Gives the focus a place whenever the page changes under it, until the function it gives is called. */
export function followFocus() {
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

    // After the lock the focus goes to the title, where an Enter that follows the PIN presses nothing.
    if (pane && !isShown(pane)) lastFocus.delete(pane);
    if ((pane === shownPane && !isLost) || !isShown(pane) || openDialog()) return;

    const { control, row = -1 } = lastFocus.get(pane) ?? {};
    const rows = row < 0 ? [] : rowsOf(pane);
    const next = isShown(control) ? control : (rows[row] ?? rows.at(-1));

    // A click on plain text also leaves the focus nowhere, and the page must not then scroll back to the last control.
    if (pane === shownPane && next && next === control && !control.disabled) return;
    shownPane = pane;
    if (next && !next.disabled) next.focus();
    else focusHeading(pane);
  }

  const changes = new MutationObserver(keepFocus);

  changes.observe(document.body, { attributeFilter: ['data-pane'], childList: true, subtree: true });
  addEventListener('focusin', remember);

  return () => {
    changes.disconnect();
    removeEventListener('focusin', remember);
  };
}
