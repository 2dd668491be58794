import { useTranslation } from 'react-i18next';

import { changedFields, valuesOf } from '#domain/records/revisions.js';
import { Card } from '#src/components/card.jsx';
import { Comparison } from '#src/components/records/comparison.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useFieldWords } from '#src/records/use-field-words.js';

/**
 * Shows how a record has changed since it raised an urgent Review item, and who changed it. Such an item stays open
 * even if an edit takes out its cause, such as a reaction.
 */
export function ChangedSince({ item, history = [] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { readable } = useFieldWords();
  const present = { ...item.record, ...item.changes };
  const fields = changedFields(item.raisedOn, valuesOf(present, readable({ ...item.raisedOn, ...present })));
  const edit = history.findLast(({ after }) => fields.some((field) => field in after));

  return (
    <Card>
      <Text variant="strong">{t('review:item.changedSince')}</Text>
      {edit ? <Text variant="detail">{`${edit.authorName} · ${format.dateTime(edit.at)}`}</Text> : null}
      {fields.length === 0 ? <Text>{t('review:item.changedElsewhere')}</Text> : null}
      <Comparison
        after={valuesOf(present, fields)}
        afterLabel={t('review:item.now')}
        before={item.raisedOn}
        beforeLabel={t('review:item.atFirst')}
      />
    </Card>
  );
}
