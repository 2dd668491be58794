import { useState } from 'react';

import { useRecord } from '#src/hooks/use-record.js';

import { MissingRecord } from './missing-record.jsx';

/**
 * Gives an editor its record as it was when the editor opened. An edit is the difference from that copy: compared with
 * the live record, the form's old values would undo a change that someone else has made since.
 *
 * @param {object} props
 * @param {string} props.entity
 * @param {object} [props.params] The route's params, for useRecord. Without an `id` the editor makes a new record.
 * @param {string} props.title The screen's title while the record is missing.
 * @param {(original?: object) => React.ReactNode} props.children
 */
export function WithOriginal({ entity, params, title, children }) {
  const result = useRecord(entity, params);
  const [original, setOriginal] = useState(result.record);

  if (!original && result.record) setOriginal(result.record);

  return params?.id && !original ? <MissingRecord result={result} title={title} /> : children(original);
}
