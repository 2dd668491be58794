import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { crowdedDoses, nextSlots } from '#domain/dose-slots.js';
import { Card } from '#src/components/card.jsx';
import { amountLabel } from '#src/components/medications/describe.js';
import { Notice } from '#src/components/notice.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { useServices } from '#src/hooks/use-services.js';
import { orderChanges, scheduleSchema } from '#src/medications/order-form.js';

import { scheduleWords } from './schedule-words.js';

const DOSES_SHOWN = 4;

/** Says the schedule back and lists the doses that saving would leave next. */
export function SchedulePreview({ control, original }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { timezone } = useAccount().agency;
  const format = useFormat();
  const now = useNow();
  const { data: values } = scheduleSchema(clock).safeParse(useWatch({ control }));

  if (!values) return null;

  const order = orderChanges(original, values, now, timezone);
  const from = values.begins === 'today' ? order.versions[0].effectiveFrom : now;
  const slots = nextSlots(order, from, DOSES_SHOWN, timezone);
  const crowded =
    original?.versions.length > 0 && order.versions !== original.versions && crowdedDoses(order, timezone);
  const when = ({ scheduledAt }) => `${format.nearDay(scheduledAt, now)} ${format.time(scheduledAt)}`;

  return (
    <>
      <Card tone="primary">
        <Text variant="strong">{scheduleWords(t, format, order.versions.at(-1))}</Text>
        {values.frequency === 'prn' && slots.length === 0 ? null : (
          <Text variant="detail">{slots.length > 0 ? t('orders:preview.next') : t('orders:preview.none')}</Text>
        )}
        {slots.map((slot) => (
          <Text key={slot.id} tabular>
            {[when(slot), slot.version.dose > 0 && amountLabel(format, slot.version.dose, slot.version.unit)]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        ))}
      </Card>
      {crowded ? (
        <Notice
          message={t('orders:preview.crowded', { last: when(crowded.last), next: when(crowded.next) })}
          tone="danger"
        />
      ) : null}
    </>
  );
}
