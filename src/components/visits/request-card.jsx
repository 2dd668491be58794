import { useTranslation } from 'react-i18next';

import { requestState } from '#domain/requested-time.js';
import { visitLength } from '#domain/visit-span.js';
import { Card } from '#src/components/card.jsx';
import { Chip } from '#src/components/chip.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { SyncBadge, useStandingLabel } from '#src/components/sync-badge.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';

import { useVisitWords } from './use-visit-words.js';

const TONES = { waiting: 'warning', approved: 'success', declined: 'danger', replaced: 'neutral' };

export function RequestCard({ request, day = request.day, names = [] }) {
  const { t } = useTranslation();
  const standing = useStandingLabel(request);
  const format = useFormat();
  const words = useVisitWords();
  const { decision } = request;
  const state = requestState(request);
  const title = t('history:request.card', { duration: format.duration(visitLength(request)) });
  const lines = [...names.map((field) => request[field]), words.span(request, day), `“${request.reason}”`];
  const answer = decision && [decision.authorName, decision.reason].filter(Boolean).join(': ');

  return (
    <Card label={[title, ...lines, t(`history:request.state.${state}`), answer, standing]} style={DASHED}>
      <Column gap="xs">
        <Text variant="strong">{title}</Text>
        <Text variant="detail">{lines.join('\n')}</Text>
      </Column>
      <Row between wrap>
        <SyncBadge record={request} />
        <Chip label={t(`history:request.state.${state}`)} tone={TONES[state]} />
      </Row>
      {answer ? <Text>{answer}</Text> : null}
    </Card>
  );
}

// Requested time must not look like counted time.
const DASHED = { borderStyle: 'dashed', borderWidth: 2 };
