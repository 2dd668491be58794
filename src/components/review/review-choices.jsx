import { useTranslation } from 'react-i18next';

import { decisionsFor } from '#domain/review/review.js';
import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { Text } from '#src/components/text.jsx';
import { decisionLabel } from '#src/review/use-decide.js';
import { useItemRecord } from '#src/review/use-item-record.js';

import { RecordOutcome } from './record-outcome.jsx';
import { TimeOutcome } from './time-outcome.jsx';
import { UnitsOutcome } from './units-outcome.jsx';

// By entity, the component that previews the result of one decision. Its props are the Review `item`, the server's
// present copy of the `record`, and the name of the `decision`.
const OUTCOMES = { visits: TimeOutcome, timeRequests: TimeOutcome, waiverNotes: UnitsOutcome };

/**
 * A card for each way to decide a change or a request. Each button sits under its result, so that the supervisor sees
 * the result first.
 */
export function ReviewChoices({ item, deciding }) {
  const { t } = useTranslation();
  const { record, stored, known, downloading } = useItemRecord(item);
  const Outcome = OUTCOMES[item.entity] ?? RecordOutcome;

  if (!known) return <NotDownloaded downloading={downloading} />;

  return decisionsFor(item).map((choice, index) => (
    <Card key={choice.name}>
      <Text color="muted" level={3} variant="label">
        {item.changes?.id ? t(`review:ifNew.${choice.name}`) : t(`review:if.${choice.name}`)}
      </Text>
      <Outcome decision={choice.name} item={item} record={record} />
      <Button
        disabled={deciding.busy}
        title={decisionLabel(t, item, choice.name)}
        variant={index === 0 ? 'primary' : 'outline'}
        onPress={() => deciding.run({ items: [item], choice, seenRev: stored?.rev })}
      />
    </Card>
  ));
}
