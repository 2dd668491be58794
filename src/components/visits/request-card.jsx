import { useTranslation } from 'react-i18next';

import { requestedChanges, requestState } from '#domain/visits/requested-time.js';
import { visitLength } from '#domain/visits/visit-span.js';
import { Card } from '#src/components/card.jsx';
import { Chip } from '#src/components/chip.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { FlagList } from '#src/components/records/flag-list.jsx';
import { SyncBadge } from '#src/components/sync-badge.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useStandingLabel } from '#src/standing/use-standing.js';
import { useVisitWords } from '#src/visits/use-visit-words.js';

import { RequestActions } from './request-actions.jsx';

const TONES = {
  waiting: 'warning',
  approved: 'success',
  declined: 'danger',
  replaced: 'neutral',
  withdrawn: 'neutral',
};

/** A time request and its state. In a list by day, `ms` is the part of the requested time that falls on `day`. */
export function RequestCard({ request, day = request.day, ms, names = [] }) {
  const { t } = useTranslation();
  const standing = useStandingLabel(request);
  const format = useFormat();
  const words = useVisitWords();
  const { user } = useAccount();
  const { decision } = request;
  const state = requestState(request);
  const asked = requestedChanges(request);
  const startOnly = request.outAt == null;
  const title = startOnly
    ? t('history:request.startCard', { time: words.timeOn(request.inAt, day) })
    : t('history:request.card', { duration: format.duration(ms ?? visitLength(asked)) });
  const lines = [
    ...names.map((field) => request[field]),
    !startOnly && words.span(request, day),
    ms < visitLength(asked) && t('history:request.partOf', { duration: format.duration(visitLength(asked)) }),
    `“${request.reason}”`,
    request.reasonCode && t('agency:reasonCodes.line', request.reasonCode),
  ].filter(Boolean);
  const changeable = state === 'waiting' && request.userId === user.id && request.sync !== 'refused';
  const late = request.flags?.includes('withdrawnLate');
  const answer = decision && [decision.authorName, decision.reason].filter(Boolean).join(': ');

  return (
    <Card
      label={changeable || late ? undefined : [title, ...lines, t(`history:request.state.${state}`), answer, standing]}
      style={DASHED}
    >
      <Column gap="xs">
        <Text variant="strong">{title}</Text>
        <Text variant="detail">{lines.join('\n')}</Text>
      </Column>
      <Row between wrap>
        <SyncBadge record={request} />
        <Chip label={t(`history:request.state.${state}`)} tone={TONES[state]} />
      </Row>
      {answer ? <Text>{answer}</Text> : null}
      {late ? <FlagList flags={['withdrawnLate']} /> : null}
      {changeable ? <RequestActions request={request} /> : null}
    </Card>
  );
}

// Requested time must not look like counted time.
const DASHED = { borderStyle: 'dashed', borderWidth: 2 };
