import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { drugLabel } from '#domain/drugs/drug-label.js';
import { unexplainedAllergies } from '#domain/drugs/order-drugs.js';
import { waitingStop } from '#domain/handover/waiting-reports.js';
import { holdAt, holdPeriods } from '#domain/orders/holds.js';
import { versionAt } from '#domain/orders/order-versions.js';
import { needsReading } from '#domain/orders/reading-rules.js';
import { useCheckedOrder } from '#src/drugs/use-checked-orders.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { doseLabel, holdLabel, limitsLabel } from '#src/medications/dose-words.js';
import { routes } from '#src/navigation/routes.js';

import { DoseCard } from './dose-card.jsx';

/** An as-needed order, which opens its dose form. `prnReason` fills in the form's reason. */
export function AsNeededCard({ order, holds, now, prnReason }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const version = versionAt(order, now);
  const hold = holdAt(holdPeriods(holds), { clientId: order.clientId, orderId: order.id }, now);
  const client = useRecordsById('clients').get(order.clientId);
  const allergies = unexplainedAllergies(useCheckedOrder(order, client), version).join('; ');
  const stop = waitingStop(client, order, now) && t('medications:concern.stopWaiting.title');

  return (
    <DoseCard
      dose={doseLabel(format, version)}
      drug={drugLabel(version)}
      note={
        hold
          ? holdLabel(t, hold)
          : [limitsLabel(t, format, version), needsReading(version) && t('dosing:reading.needed')]
              .filter(Boolean)
              .join(' ')
      }
      status={hold ? 'held' : null}
      warning={allergies ? t('drugs:allergy.onCard', { allergies }) : stop}
      when={joinWithDots([t('medications:asNeeded.title'), version.purpose])}
      onPress={() =>
        navigation.navigate(routes.administration, { clientId: order.clientId, orderId: order.id, prnReason })
      }
    />
  );
}
