import { useTranslation } from 'react-i18next';

import { flagsOf, voidedIn } from '#domain/review.js';
import { Card } from '#src/components/card.jsx';
import { FlagList } from '#src/components/records/flag-list.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';

// A missed dose and an import's news are about an order or a client, so whoever first entered those is beside the point.
export function useReviewSummary({ record, others, slot, authorName, createdAt, changes }) {
  const { t } = useTranslation();
  const format = useFormat();
  const happenedAt = record.day && (record.givenAt ?? record.inAt ?? record.startAt ?? record.createdAt);
  const subject =
    slot?.drugName ?? record.drugName ?? record.type ?? (record.versions?.at(-1) ?? record.source)?.drugName;
  const byline = [(record.day || changes) && authorName, format.dateTime(slot?.scheduledAt ?? happenedAt ?? createdAt)];
  const voids = voidedIn({ record, others }).map((entry) =>
    t('review:item.voided', { name: entry.authorName, reason: entry.voidReason }),
  );

  return { subject, byline: byline.filter(Boolean).join(' · '), voided: voids.join('\n') };
}

export function ReviewCard({ item, title, onPress }) {
  const { t } = useTranslation();
  const { subject, byline, voided } = useReviewSummary(item);
  const flags = flagsOf(item);

  return (
    <Card label={[...flags.map((flag) => t(`flags:${flag}.title`)), title, subject, byline, voided]} onPress={onPress}>
      <FlagList compact flags={flags} />
      <Text variant="strong">{title}</Text>
      {subject ? <Text>{subject}</Text> : null}
      <Text variant="detail">{byline}</Text>
      {voided ? <Text variant="label">{voided}</Text> : null}
    </Card>
  );
}
