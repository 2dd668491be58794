import { onWindow } from '../events.js';
import { CONTROL, isShown, openDialog, rowsOf, shownIn, topPane } from './page-parts.js';

// React Native for Web presses these with Enter alone, where a browser's own would take the space bar.
const CHOICE = 'div:is([role=checkbox], [role=radio], [role=switch], [role=tab])';
const TYPING = 'input, textarea, select';
const SEARCH = '[role=searchbox]';
const STEPS = { ArrowDown: 1, ArrowUp: -1 };

const optionsOf = (dialog) => shownIn(dialog, '[role=radio]');

// The arrows move along a dialog's options, the menu or a list's rows. From a title or a search box they enter its list.
function neighbourOf(element, step) {
  const dialog = openDialog();

  if (dialog) {
    const options = optionsOf(dialog);
    const isAt = (option) => option === element || option.parentElement.closest('[tabindex]') === element;

    return options[options.findIndex(isAt) + step] ?? (step < 0 ? dialog.querySelector(SEARCH) : undefined);
  }

  const menu = element.closest('[data-menu]');
  const controls = menu ? shownIn(menu, CONTROL) : rowsOf(element.closest('[data-pane]') ?? document);
  const index = controls.indexOf(element);

  if (index >= 0) return controls[index + step];

  return element.matches(`h1, ${SEARCH}`) ? controls[0] : undefined;
}

// What Enter presses where the focus is on no button. Ctrl+Enter also works in a box of several lines, and on a red button.
function pressedByEnter({ target, ctrlKey, metaKey }) {
  const dialog = openDialog();
  const submit = (dialog ?? target.closest('[data-pane]'))?.querySelector('[data-submit]');

  if (target.matches(SEARCH)) return dialog && target.value.trim() ? optionsOf(dialog)[0] : undefined;
  if (ctrlKey || metaKey) return submit;
  if (!dialog) return target.matches('input') ? submit : undefined;

  return target.matches(`${CONTROL}, ${TYPING}`) || submit?.dataset.submit === 'danger' ? undefined : submit;
}

// This runs before React, which would drop the focus from a field on Enter.
function onEnter(event) {
  const { key, target, altKey, shiftKey, isComposing, repeat } = event;

  if (key !== 'Enter' || altKey || shiftKey || isComposing || !isShown(topPane())) return;

  const pressed = pressedByEnter(event);
  // The date dialog is a form of the browser's own, which takes its Enter.
  const isField = target.matches('input') && !target.form;

  if (!pressed && !isField) return;
  event.preventDefault();
  event.stopPropagation();
  if (repeat) return;
  if (pressed) pressed.click();
  else if (target.matches(SEARCH)) neighbourOf(target, 1)?.focus();
}

/** Starts the desk's keys, until the function it gives is called. */
export function followKeyboard(navigation) {
  function onKey(event) {
    const { key, target, altKey, ctrlKey, metaKey, shiftKey, defaultPrevented } = event;

    if (defaultPrevented || altKey || ctrlKey || metaKey || shiftKey) return;
    if (key === ' ' && target.matches(CHOICE)) {
      event.preventDefault();
      target.click();
    }

    if (!isShown(topPane()) || (target.matches(TYPING) && !(target.matches(SEARCH) && key === 'ArrowDown'))) return;

    if (key === 'Escape' && !openDialog() && navigation.getRootState().index > 0) {
      // A dialog closes when Escape comes up, so going back waits until then. The question that it may raise stays open.
      addEventListener('keyup', () => navigation.goBack(), { once: true });
    }

    const next = STEPS[key] && neighbourOf(target, STEPS[key]);

    if (!next) return;
    event.preventDefault();
    next.focus();
  }

  const stops = [onWindow(['keydown'], onEnter, { capture: true }), onWindow(['keydown'], onKey)];

  return () => stops.forEach((stop) => stop());
}
