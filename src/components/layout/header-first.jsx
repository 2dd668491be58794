import { useDeferredValue } from 'react';

import { Screen } from './screen.jsx';

/** Draws only the header in the first frame. It goes around a screen whose own hooks would delay the answer to the tap. */
export function HeaderFirst({ title, narrow = true, children }) {
  return useDeferredValue(true, false) ? children : <Screen narrow={narrow} title={title} />;
}
