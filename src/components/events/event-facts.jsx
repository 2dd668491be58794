import { useTranslation } from 'react-i18next';

import { amountText } from '#domain/readings/reading-text.js';
import { Byline } from '#src/components/byline.jsx';
import { Card } from '#src/components/card.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Text } from '#src/components/text.jsx';
import { useFieldWords } from '#src/records/use-field-words.js';

/** What a report says happened, and who wrote it. */
export function EventFacts({ event }) {
  const { t } = useTranslation();
  const { labels, describe } = useFieldWords();
  const fact = (field) => event[field] != null && [labels[field], describe(field, event[field])];
  const facts = [
    fact('at'),
    event.seizureSeconds && [t('events:length'), amountText('seizureSeconds', event.seizureSeconds)],
    ...['injury', 'whatHappened', 'actionTaken', 'firstReportedBy'].map(fact),
  ];

  return (
    <Card>
      {facts.filter(Boolean).map(([label, value]) => (
        <Column key={label} accessible gap="xs">
          <Text color="muted" variant="label">
            {label}
          </Text>
          <Text>{value}</Text>
        </Column>
      ))}
      <Byline record={event} />
    </Card>
  );
}
