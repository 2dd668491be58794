import { useImperativeHandle, useRef } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';

import { spacing } from '#src/theme/tokens.js';

/** Keeps the focused field in view when the keyboard shrinks it, which iOS does not do for a field of several lines. */
export function FieldScroll({ ref, ...rest }) {
  const scroll = useRef(null);

  useImperativeHandle(ref, () => scroll.current, []);

  function revealField() {
    const field = TextInput.State.currentlyFocusedInput();
    const content = scroll.current?.getInnerViewRef();

    if (!field || !content?.contains(field)) return;

    const [box, frame, page] = [field, scroll.current, content].map((view) => view.getBoundingClientRect());
    // Of a field taller than the room that is left, the top stays in view.
    const distance = Math.min(box.bottom + spacing.md - frame.bottom, box.top - frame.top);

    if (distance > 0) scroll.current.scrollTo({ y: frame.top - page.top + distance });
  }

  return <ScrollView ref={scroll} onLayout={Platform.OS === 'ios' ? revealField : undefined} {...rest} />;
}
