import { useState } from 'react';

import { Button } from '../button.jsx';

/** Keeps rarely used fields behind a button until it is pressed or `open` is true. It never folds them away again. */
export function Fold({ title, open, children }) {
  const [opened, setOpened] = useState(false);

  if (open && !opened) setOpened(true);

  return opened ? (
    children
  ) : (
    <Button compact icon="chevron-down" title={title} variant="outline" onPress={() => setOpened(true)} />
  );
}
