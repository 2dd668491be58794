import omit from 'lodash/omit.js';
import { useTranslation } from 'react-i18next';

import { spansOf } from '#domain/orders/order-spans.js';
import { valuesOf } from '#domain/records/revisions.js';
import { outcomeOf } from '#domain/review/review-outcome.js';
import { ChangeLines } from '#src/components/standing/change-lines.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { doseLabel } from '#src/medications/dose-words.js';
import { versionWords } from '#src/orders/schedule-words.js';
import { useFieldWords } from '#src/records/use-field-words.js';

// By entity, the component that sums the outcome up, and the fields that the summary `covers`, which are not listed
// again.
const SUMMARIES = {
  medAdmins: {
    Summary: DoseSummary,
    covers: ['status', 'voided', 'voidReason', 'doseGiven', 'unit', 'route', 'givenAt'],
  },
  medOrders: { Summary: OrderSummary, covers: ['versions'] },
  clients: { Summary: AllergySummary, covers: ['allergies'] },
};

/** Shows a record as it would be if the supervisor made `decision` on the change that waits in `item`. */
export function RecordOutcome({ item, record, decision }) {
  const { t } = useTranslation();
  const { timezone } = useAccount().agency;
  const now = useNow();
  const isNew = Boolean(item.changes.id);
  // A new record that needs approval has no `rev` until the server stores it, and so no current copy.
  const current = isNew && !record.rev ? null : record;
  const outcome = outcomeOf(item, decision, current, { now, timezone });
  const { Summary, covers = [] } = SUMMARIES[item.entity] ?? {};

  if (!outcome) return <Text variant="strong">{t('review:outcome.notAdded')}</Text>;
  if (outcome.deleted) return <Text variant="strong">{t('review:outcome.removed')}</Text>;
  if (isNew)
    return Summary ? <Summary now={now} record={outcome} /> : <Text variant="strong">{t('review:outcome.added')}</Text>;

  return (
    <>
      {current.deleted ? <Text variant="strong">{t('review:outcome.restored')}</Text> : null}
      {Summary ? <Summary now={now} record={outcome} /> : null}
      <ChangeLines changes={valuesOf(outcome, Object.keys(omit(item.changes, covers)))} />
    </>
  );
}

function DoseSummary({ record: dose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const amount = dose.status === 'given' && doseLabel(format, dose);

  return (
    <Text variant="strong">
      {dose.voided
        ? t('review:outcome.voided')
        : joinWithDots([t(`fields:value.${dose.status}`), amount, format.dateTime(dose.givenAt)])}
    </Text>
  );
}

// The version in force, and each one that is still to begin.
function OrderSummary({ record: order, now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const spans = spansOf(order).filter(({ until }) => until > now);

  if (spans.length === 0) return <Text variant="strong">{t('fields:draft')}</Text>;

  return spans.map(({ version, from }) => {
    const words = versionWords(t, format, version);

    return (
      <Text key={from} variant="strong">
        {from > now ? t('review:outcome.from', { time: format.dateTime(from), order: words }) : words}
      </Text>
    );
  });
}

function AllergySummary({ record: { allergies } }) {
  const { t } = useTranslation();
  const { labels, describe } = useFieldWords();

  return (
    <Text variant="strong">
      {`${labels.allergies}: ${allergies ? describe('allergies', allergies) : t('roster:client.allergyState.unknown')}`}
    </Text>
  );
}
