import { useState } from 'react';

import { Button } from '../button.jsx';

/**
 * A button that gives way to its children, for rarely used fields. Unlike an accordion it never hides them again, so no
 * typed value or error goes out of sight.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {boolean} [props.open] Shows the children without a press.
 */
export function Fold({ title, open, children }) {
  const [opened, setOpened] = useState(false);

  if (open && !opened) setOpened(true);

  return opened ? (
    children
  ) : (
    <Button compact icon="chevron-down" title={title} variant="outline" onPress={() => setOpened(true)} />
  );
}
