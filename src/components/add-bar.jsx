import { useContext } from 'react';

import { PaneContext } from '#src/navigation/wide/pane-context.js';

import { Button } from './button.jsx';

const OWN_WIDTH = { alignSelf: 'flex-start', minWidth: 200 };

/** The button that adds to the list below it. It has the list's width, except on a wide page. It takes Button's props. */
export function AddBar(props) {
  const pane = useContext(PaneContext);

  return <Button compact icon="plus" style={pane && !pane.isList ? OWN_WIDTH : null} {...props} />;
}
