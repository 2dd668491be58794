import { useTranslation } from 'react-i18next';

import { asNeededOrders } from '#domain/medications/round.js';
import { dosesForStep } from '#domain/protocols/protocols.js';
import { AsNeededCard } from '#src/components/medications/as-needed-card.jsx';
import { EntryCard } from '#src/components/medications/entry-card.jsx';
import { Notice } from '#src/components/notice.jsx';
import { useNow } from '#src/hooks/use-now.js';
import { useToday } from '#src/hooks/use-today.js';

/**
 * The medication that one of `steps` offers, if any. A dose that was given takes the offer's place, so that a second worker
 * does not give it again. `records` is what useProtocolDoses gave.
 */
export function StepMedication({ step, steps, records }) {
  const { t } = useTranslation();
  const now = useNow();
  const today = useToday();

  if (!step.orderId || records.loading) return null;

  const doses = dosesForStep(step, steps, records.doses);
  const order = asNeededOrders(records.orders, now, records.timezone).find(({ id }) => id === step.orderId);

  if (doses.length > 0) return doses.map((entry) => <EntryCard key={entry.id} entry={entry} today={today} />);

  return order ? (
    <AsNeededCard holds={records.holds} now={now} order={order} prnReason={t(`protocols:name.${records.protocol}`)} />
  ) : (
    <Notice message={t('protocols:noOrder')} tone="warning" />
  );
}
