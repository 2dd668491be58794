import { useWide } from '#src/hooks/use-wide.js';

import { Column } from './column.jsx';
import { Row } from './row.jsx';

const HALF = { flexBasis: 340, flexGrow: 1, flexShrink: 1 };

/** Two parts of a page: side by side where the wide layout has the room, and otherwise one below the other. */
export function Halves({ first, second }) {
  if (!useWide())
    return (
      <>
        {first}
        {second}
      </>
    );

  return (
    <Row wrap align="flex-start" gap="xl">
      <Column gap="lg" style={HALF}>
        {first}
      </Column>
      <Column gap="lg" style={HALF}>
        {second}
      </Column>
    </Row>
  );
}
