import { useTranslation } from 'react-i18next';

import { subjectOfItem } from '#domain/review/item-subject.js';
import { Button } from '#src/components/button.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { Notice } from '#src/components/notice.jsx';
import { BowelGapFacts } from '#src/components/readings/bowel-gap-facts.jsx';
import { RecordFields } from '#src/components/records/record-fields.jsx';
import { PlanCard } from '#src/components/shifts/plan-card.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { breachLines } from '#src/readings/reading-words.js';
import { useMayOpen, useOpenRecord } from '#src/records/use-open-record.js';
import { useRecordTitle } from '#src/records/use-record-title.js';
import { useItemRecord } from '#src/review/use-item-record.js';
import { differenceLabel } from '#src/supplies/supply-words.js';

import { ChangedSince } from './changed-since.jsx';
import { CorrectTimeButton } from './correct-time-button.jsx';

/**
 * The records that a Review item is about, with a button to open them. `correctable` adds a button to correct a visit's
 * times, and is false where the screen's footer already has one.
 */
export function ReviewEvidence({ item, correctable }) {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenRecord();
  const titleOf = useRecordTitle();
  const { record, stored } = useItemRecord(item);
  const { entity, changes, detail, omission, others, raisedOn, slot } = item;
  const subject = subjectOfItem({ ...item, record });
  const breaches = entity === 'readings' ? breachLines(t, record) : [];
  const opens = useMayOpen()(entity, record) && !record.deleted && (Boolean(stored) || !changes?.id);

  return (
    <>
      {detail ? <Notice message={detail} title={t('review:item.imported')} /> : null}
      {raisedOn ? <ChangedSince history={record.history} item={item} /> : null}
      {others ? (
        [...(omission ? [omission] : []), ...others, record].map((entry) => (
          <Section key={entry.id} title={entry.authorName}>
            <RecordFields record={entry} />
          </Section>
        ))
      ) : (
        <Section title={titleOf(slot ? 'medAdmins' : entity, { ...record, ...subject })}>
          {breaches.length > 0 ? <Text color="danger">{breaches.join('\n')}</Text> : null}
          {record.entryType === 'count' ? (
            <Text color={record.difference ? 'danger' : 'text'} variant="strong">
              {differenceLabel(t, format, record, record.unit)}
            </Text>
          ) : null}
          {item.gap ? (
            <BowelGapFacts item={item} />
          ) : entity === 'shiftPlans' && !changes ? (
            <PlanCard plan={record} />
          ) : (
            <RecordFields record={slot ? { ...slot, versions: item.record.versions } : record} />
          )}
        </Section>
      )}
      {opens && correctable && entity === 'visits' ? <CorrectTimeButton variant="outline" visit={record} /> : null}
      {opens ? <Button title={t('review:item.open')} variant="outline" onPress={() => open(entity, subject)} /> : null}
    </>
  );
}
