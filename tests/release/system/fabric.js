import { ignored, withoutCopying } from './bridge.js';

export const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

const [DEFAULT, DISCRETE, CONTINUOUS, IDLE] = [0, 1, 2, 3];

/**
 * @typedef {object} View A native view, as React's renderer describes it.
 * @property {number} tag
 * @property {string} type Such as `RCTView` or `RCTRawText`.
 * @property {object} props With the styles among them.
 * @property {View[]} children
 * @property {object} fiber React's handle, which comes back with each event.
 * @property {View} [parent] Set once the view is on the screen.
 */

/** A view and all the views inside it, leaving out any branch for which `isKept` is false. */
export const viewsIn = (view, isKept = () => true) =>
  isKept(view) ? [view, ...view.children.flatMap((child) => viewsIn(child, isKept))] : [];

/** The native half of React Native's renderer. It keeps the tree of views and lays nothing out: each fills the window. */
export function createFabric({ frame, post, toApp }) {
  const root = { type: 'Root', props: {}, children: [] };
  let mounted = new Map();
  let priority = DEFAULT;
  let handleEvent;

  const send = ({ fiber, tag }, name, event = {}, level = DISCRETE) =>
    post(() => {
      priority = level;

      try {
        handleEvent(fiber, name, toApp({ target: tag, ...event }));
      } finally {
        priority = DEFAULT;
      }
    });

  function announce(view) {
    if (view.props.onLayout) send(view, 'topLayout', { layout: frame }, DEFAULT);
    if (view.type === 'RNCSafeAreaProvider') send(view, 'topInsetsChange', { frame, insets: INSETS }, DEFAULT);
  }

  function completeRoot(rootTag, children) {
    const before = mounted;

    root.children = children;
    mounted = new Map(viewsIn(root).map((view) => [view.tag, view]));

    for (const view of mounted.values()) {
      for (const child of view.children) child.parent = view;
      if (!before.has(view.tag)) announce(view);
    }
  }

  const clone = (view, children, props) => ({ ...view, children: [...children], props: { ...view.props, ...props } });
  const { width, height } = frame;
  const measuring = {
    getBoundingClientRect: () => [0, 0, width, height],
    measure: (view, done) => done(0, 0, width, height, 0, 0),
    measureInWindow: (view, done) => done(0, 0, width, height),
    measureLayout: (view, relativeTo, failed, done) => done(0, 0, width, height),
    setNativeProps: (view, props) => Object.assign(view.props, props),
  };

  return {
    root,
    /** Sends a view's event, such as `topChange`, to React. */
    send,

    manager: {
      ...measuring,
      ...ignored('configureNextLayoutAnimation dispatchCommand sendAccessibilityEvent setIsJSResponder'),
      appendChild: (parent, child) => parent.children.push(child),
      appendChildToSet: (set, child) => set.push(child),
      cloneNodeWithNewChildren: (view) => clone(view, []),
      cloneNodeWithNewChildrenAndProps: (view, props) => clone(view, [], props),
      cloneNodeWithNewProps: (view, props) => clone(view, view.children, props),
      completeRoot,
      createChildSet: () => [],
      createNode: (tag, type, rootTag, props, fiber) => ({ tag, type, props: { ...props }, children: [], fiber }),
      findShadowNodeByTag_DEPRECATED: (tag) => mounted.get(tag),
      registerEventHandler: (handler) => (handleEvent = handler),
      unstable_ContinuousEventPriority: CONTINUOUS,
      unstable_DefaultEventPriority: DEFAULT,
      unstable_DiscreteEventPriority: DISCRETE,
      unstable_getCurrentEventPriority: () => priority,
      unstable_IdleEventPriority: IDLE,
    },

    dom: withoutCopying({
      ...measuring,
      getParentNode: ({ tag }) => mounted.get(tag)?.parent?.fiber,
      isConnected: ({ tag }) => mounted.has(tag),
      linkRootNode: () => root,
    }),
  };
}
