import escapeRegExp from 'lodash/escapeRegExp.js';

import { phrase } from '#tests/support/screen.js';

import { viewsIn } from './system/fabric.js';

const isDrawn = ({ props }) => props.display !== 'none' && props.activityState !== 0 && props.visible !== false;

// Screens under the top one can stay drawn, hidden only from screen readers.
const isOnTop = (view) =>
  isDrawn(view) &&
  !view.props.accessibilityElementsHidden &&
  view.props.importantForAccessibility !== 'no-hide-descendants';

const isModal = ({ type, props }) => type === 'RCTModalHostView' || props.accessibilityViewIsModal;
const isText = ({ type }) => type === 'RCTText';
const isField = ({ type }) => /TextInput/.test(type);
const roleOf = (view) => (isField(view) ? 'textbox' : (view.props.role ?? view.props.accessibilityRole));
const isControl = (view) =>
  isField(view) || (view.props.accessible && view.props.focusable) || roleOf(view) === 'switch';
const isInMenu = (view) => Boolean(view) && (roleOf(view) === 'navigation' || isInMenu(view.parent));
const isEnabled = ({ props }) => !props.accessibilityState?.disabled && props.editable !== false;

const textOf = (view) =>
  viewsIn(view, (inner) => inner === view || isOnTop(inner))
    .map(({ type, props }) => (type === 'RCTRawText' ? props.text : ''))
    .join('');

const nameOf = (view) =>
  [view.props.accessibilityLabel ?? textOf(view), view.props.accessibilityHint].filter(Boolean).join(', ');
const textsIn = (views) => views.filter(isText).map(textOf);

// A navigator gives each screen its `route` as a prop.
const routesAbove = (fiber) => (fiber ? [fiber.memoizedProps?.route?.name, ...routesAbove(fiber.return)] : []);

/** Reads a tree of native views by the words that a person, or a screen reader, would go by. */
export function readScreen(root) {
  const onTop = viewsIn(root, isOnTop);
  const drawn = viewsIn(root, isDrawn);
  const controls = viewsIn(drawn.findLast(isModal) ?? root, isOnTop).filter(isControl);

  return {
    drawn,
    onTop,
    /** Every text and label that is drawn, whether or not a screen reader would reach it. */
    allWords: () => [...textsIn(drawn), ...drawn.flatMap(({ props }) => props.accessibilityLabel ?? [])].join('\n'),

    /** A string matches any part of a text or a label, in any case. */
    shows(words) {
      const pattern = words instanceof RegExp ? words : new RegExp(escapeRegExp(words), 'i');

      return [...textsIn(onTop), ...onTop.flatMap(({ props }) => props.accessibilityLabel ?? [])].some((text) =>
        pattern.test(text),
      );
    },

    /** The enabled controls with this name or, if there is none, with this whole phrase in their name. */
    controlsNamed(name, role) {
      const usable = controls.filter((view) => isEnabled(view) && (role ? roleOf(view) === role : !isField(view)));
      const exact = usable.filter((view) => nameOf(view) === name);

      return exact.length > 0 ? exact : usable.filter((view) => phrase(name).test(nameOf(view)));
    },

    /** The tabs with this name. On iOS their role is `button`. */
    tabsNamed: (name) =>
      controls.filter((view) => roleOf(view.parent) === 'tablist' && phrase(name).test(nameOf(view))),

    /** The links of a tablet's side menu with this name. */
    menuLinksNamed: (name) => controls.filter((view) => isInMenu(view) && phrase(name).test(nameOf(view))),

    /** The names of the routes whose screens are on top. */
    routes() {
      const texts = viewsIn(root, (view) => isOnTop(view) && roleOf(view) !== 'tablist').filter(isText);

      return [...new Set(texts.flatMap(({ fiber }) => routesAbove(fiber)))].filter(Boolean);
    },

    isBusy: () =>
      onTop.some(({ props, type }) => props.accessibilityState?.busy || /ActivityIndicator|ProgressBar/.test(type)),

    /** A browser shows text that is outside a Text, and a phone does not. */
    looseText: () => drawn.filter(({ parent, type }) => type === 'RCTRawText' && !/Text/.test(parent.type)).map(textOf),

    describe: () => `Texts: ${textsIn(onTop).join(' | ')}\nControls: ${controls.map(nameOf).join(' | ')}`,
  };
}
