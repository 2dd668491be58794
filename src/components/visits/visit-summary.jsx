import { useTranslation } from 'react-i18next';

import { isClockedIn, isCorrected, needsTimes, startDay, visitLength } from '#domain/visits/visit-span.js';
import { Card } from '#src/components/card.jsx';
import { Chip } from '#src/components/chip.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { SyncBadge } from '#src/components/sync-badge.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useVisitWords } from '#src/visits/use-visit-words.js';

/** The time that counts and, after a correction, what was clocked and why it changed. */
export function VisitSummary({ visit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useVisitWords();
  const { inAt, outAt, status, correctionReason, correctionCode } = visit;
  const day = startDay(visit, useAccount().agency.timezone);
  const corrected = isCorrected(visit);

  function headline() {
    if (visit.deleted) return t('history:visit.removed');
    if (isClockedIn(visit)) return t('fields:value.open');

    return needsTimes(visit) ? t('history:visit.notCounted') : format.duration(visitLength(visit));
  }

  return (
    <Card>
      <Column gap="xs">
        <Row between wrap>
          <Text style={FITS} variant="figure">
            {headline()}
          </Text>
          {corrected ? <Chip icon="pencil-outline" label={t('fields:value.corrected')} tone="primary" /> : null}
        </Row>
        <Text tabular>{words.span(visit, day)}</Text>
      </Column>
      {corrected ? (
        <Column gap="xs">
          <Text variant="detail">
            {inAt == null
              ? t('history:visit.neverClocked')
              : t('history:visit.clocked', { span: words.span({ inAt, outAt, status }, day) })}
          </Text>
          <Text variant="detail">{t('review:history.reason', { reason: correctionReason })}</Text>
          {correctionCode ? <Text variant="detail">{t('agency:reasonCodes.line', correctionCode)}</Text> : null}
        </Column>
      ) : null}
      <SyncBadge record={visit} />
    </Card>
  );
}

const FITS = { maxWidth: '100%' };
