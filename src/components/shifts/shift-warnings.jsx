import { Notice } from '#src/components/notice.jsx';

/** A notice for each of a shift's warnings, which are given as sentences. */
export function ShiftWarnings({ warnings }) {
  return warnings.map((message) => <Notice key={message} message={message} tone="warning" />);
}
