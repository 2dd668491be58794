import { useNavigation } from '@react-navigation/native';
import map from 'lodash/map.js';

import { routes } from '#src/navigation/routes.js';
import { useOpenRecord } from '#src/records/use-open-record.js';
import { useReviewEvents } from '#src/review/use-review-events.js';

/** Gives a function that opens a period's unresolved item where it is settled: its Review card, Time history or its record. */
export function useOpenUnresolved() {
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  const events = useReviewEvents().records;

  return function open({ recordIds, opens, trips, userId, day, lastDay }) {
    const items = events
      .flatMap((event) => event.items)
      .filter(({ id, recordId }) => recordIds.includes(id) || recordIds.includes(recordId));

    if (items.length > 0) navigation.navigate(routes.reviewItem, { ids: map(items, 'id') });
    else if (trips) navigation.navigate(routes.timeHistory, { userId, from: day, to: lastDay });
    else if (opens) openRecord(opens.entity, opens.subject);
    else navigation.navigate(routes.review);
  };
}
