import { Button } from './button.jsx';

/** The full-width button above a list that can grow. */
export function AddBar(props) {
  return <Button compact icon="plus" {...props} />;
}
