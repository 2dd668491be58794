import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { addDays } from '#domain/calendar/days.js';
import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useAction } from '#src/hooks/use-action.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { routes } from '#src/navigation/routes.js';
import { lengthAndMiles } from '#src/pay/pay-words.js';
import { useAddEntry } from '#src/pay/use-add-entry.js';
import { useSuggestedTravel, useUnconfirmedTrips } from '#src/pay/use-trips.js';
import { useToast } from '#src/toast/use-toast.js';

/**
 * Asks the worker to confirm her newest unconfirmed trip between two clients: of today or yesterday, of a `period`, or
 * to the visit `visitId` in that period. With a worker's `userId`, it asks a supervisor to confirm that worker's.
 */
export function TravelQuestion({ period, visitId, userId }) {
  const today = useToday();
  const { user } = useAccount();
  const days = period ?? { from: addDays(today, -1), to: today };
  const trips = useUnconfirmedTrips({ ...days, userId: userId ?? user.id }).filter(
    ({ to }) => !visitId || to.id === visitId,
  );

  return trips.length > 0 ? (
    <Question key={trips[0].to.id} others={trips.length - 1} today={today} trip={trips[0]} />
  ) : null;
}

function Question({ trip, others, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = useAccount().user.id === trip.to.userId;
  const addEntry = useAddEntry(trip.to.userId);
  const format = useFormat();
  const toast = useToast();
  const travel = useSuggestedTravel(trip);
  const { busy, run } = useAction(async () => {
    await addEntry(travel);
    toast(t('pay:saved'));
  });

  if (!travel) return null;

  const way = t('pay:travel.way', { from: trip.from.clientName, to: trip.to.clientName });

  return (
    <Card tone="primary">
      <Column gap="xs">
        <Text tabular level={2} variant="strong">
          {t(isOwn ? 'pay:travel.title' : 'pay:travel.unconfirmed', { amount: lengthAndMiles(t, format, travel) })}
        </Text>
        <Text variant="detail">
          {joinWithDots([
            trip.to.day !== today && format.nearDay(trip.to.day, today),
            way,
            others > 0 && t('pay:travel.others', { count: others }),
          ])}
        </Text>
      </Column>
      <Row wrap>
        <Button compact busy={busy} icon="check" title={t('pay:travel.confirm')} onPress={run} />
        <Button
          compact
          title={t('pay:travel.change')}
          variant="clear"
          onPress={() => navigation.navigate(routes.timeEntryEditor, { start: travel })}
        />
      </Row>
    </Card>
  );
}
