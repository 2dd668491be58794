import { useState } from 'react';

import { useRecord } from '#src/hooks/use-record.js';

import { MissingRecord } from './missing-record.jsx';

// Hands an editor its record as it was on opening, or nothing for a new one. Saving against that copy, and not the live
// one, is what keeps the form's stale values from undoing someone else's change.
export function WithOriginal({ entity, params, title, children }) {
  const result = useRecord(entity, params);
  const [original, setOriginal] = useState(result.record);

  if (!original && result.record) setOriginal(result.record);

  return params?.id && !original ? <MissingRecord result={result} title={title} /> : children(original);
}
