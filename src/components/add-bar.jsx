import { Button } from './button.jsx';

/** The full-width button that adds to the list below it. It takes Button's props. */
export function AddBar(props) {
  return <Button compact icon="plus" {...props} />;
}
