import xor from 'lodash/xor.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { eventsOnTopic, isRoutineEvent } from '#domain/review/review-events.js';
import { Button } from '#src/components/button.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { Text } from '#src/components/text.jsx';
import { ToggleRow } from '#src/components/toggle-row.jsx';
import { useAction } from '#src/hooks/use-action.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { clearRoutine } from '#src/review/review-thunks.js';
import { useItemWords } from '#src/review/use-item-words.js';
import { useReviewEvents } from '#src/review/use-review-events.js';
import { useToast } from '#src/toast/use-toast.js';

// A tick names a card's items and when each was last updated. A card that arrives or changes while this screen is open
// is therefore unticked, and is not cleared unseen.
const tickOf = ({ items }) => items.map(({ id, updatedAt }) => `${id}@${updatedAt}`).join();

export function ReviewRoutineScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useToast();
  const result = useReviewEvents();
  const wordsOf = useItemWords();
  const events = eventsOnTopic(result.records, params.topic).filter(isRoutineEvent);
  const [ticks, setTicks] = useState(() => events.map(tickOf));
  const ticked = events.filter((event) => ticks.includes(tickOf(event)));

  const clear = useAction(async () => {
    const items = ticked.flatMap((event) => event.items);

    if ((await dispatch(clearRoutine(items))) < items.length)
      return toast(t('review:routine.someChanged'), { tone: 'danger' });

    toast(t('review:routine.done', { count: ticked.length }));
    if (navigation.isFocused()) navigation.goBack();
  });

  function renderItem({ item: event }) {
    const { flags, client, line, remarks } = wordsOf(event.items);

    return (
      <ToggleRow
        checkbox
        detail={remarks ? `${line}\n${remarks}` : line}
        label={joinWithDots([flags, client])}
        value={ticked.includes(event)}
        onChange={() => setTicks(xor(ticks, [tickOf(event)]))}
      />
    );
  }

  return (
    <Screen
      footer={
        <Button
          busy={clear.busy}
          disabled={ticked.length === 0}
          icon="check-all"
          title={t('review:routine.clear', { count: ticked.length })}
          onPress={clear.run}
        />
      }
      scroll={false}
      title={t('review:routine.title')}
    >
      <RecordList
        ItemSeparatorComponent={null}
        data={events}
        empty={{ icon: 'check-all', title: t('review:routine.none') }}
        header={events.length > 0 ? <Text color="muted">{t('review:routine.explain')}</Text> : null}
        renderItem={renderItem}
        result={result}
      />
    </Screen>
  );
}
