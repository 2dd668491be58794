import { useIsFocused } from '@react-navigation/native';
import uniq from 'lodash/uniq.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { entities } from '#domain/records/registry.js';
import { isFromLaterRelease } from '#domain/review/later-items.js';
import { decisionsFor, flagsOf, voidedIn } from '#domain/review/review.js';
import { decisionStepsOf } from '#domain/review/review-events.js';
import { isNoClockIn } from '#domain/shifts/no-clock-in.js';
import { Button } from '#src/components/button.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Notice } from '#src/components/notice.jsx';
import { FlagList } from '#src/components/records/flag-list.jsx';
import { AllergyButtons } from '#src/components/review/allergy-buttons.jsx';
import { CorrectTimeButton } from '#src/components/review/correct-time-button.jsx';
import { OverlappedVisits } from '#src/components/review/overlapped-visits.jsx';
import { ReviewChoices } from '#src/components/review/review-choices.jsx';
import { ReviewEvidence } from '#src/components/review/review-evidence.jsx';
import { CallOutButtons } from '#src/components/shifts/call-out-buttons.jsx';
import { CloseAsMissedButton } from '#src/components/shifts/close-as-missed-button.jsx';
import { NoClockInChoices } from '#src/components/shifts/no-clock-in-choices.jsx';
import { Text } from '#src/components/text.jsx';
import { SetPinButton } from '#src/components/visits/set-pin-button.jsx';
import { WhenDownloaded } from '#src/components/when-downloaded.jsx';
import { useRound } from '#src/medications/use-round.js';
import { decisionLabel, useDecide } from '#src/review/use-decide.js';
import { useItemWords } from '#src/review/use-item-words.js';
import { useReviewEvents } from '#src/review/use-review-events.js';

/** Shows the items of one Review card in turn, and returns to the list once the supervisor has decided the last. */
export function ReviewItemScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const result = useReviewEvents();
  const [chosenId, choose] = useState();
  const [hasDecided, setHasDecided] = useState(false);
  const deciding = useDecide(() => setHasDecided(true));
  const focused = useIsFocused();
  // Closing one item can regroup the others into two cards, so every card with one of the original items counts.
  const remaining = result.records.filter(({ items }) => items.some(({ id }) => params.ids.includes(id)));
  const steps = decisionStepsOf({ items: remaining.flatMap(({ items }) => items) });
  const step = steps.find(([{ id }]) => id === chosenId) ?? steps[0];
  const leaves = hasDecided && !step && focused;

  useEffect(() => {
    if (leaves) navigation.goBack();
  }, [leaves, navigation]);

  if (step) {
    const later = steps.filter((other) => other !== step);

    return <Step key={step[0].id} deciding={deciding} items={step} later={later} onChoose={choose} />;
  }

  return (
    <Screen title={t('review:title')}>
      <WhenDownloaded result={result}>
        <EmptyState
          action={{ title: t('review:item.back'), onPress: navigation.goBack }}
          icon="check-all"
          title={t('review:item.settled')}
        />
      </WhenDownloaded>
    </Screen>
  );
}

function Step({ items, later, deciding, onChoose }) {
  const { t } = useTranslation();
  const wordsOf = useItemWords();
  const [item] = items;
  const { client, line, remarks } = wordsOf(items);
  const { mustUpdate } = useRound();
  const needsUpdate = items.some(isFromLaterRelease) || (mustUpdate && item.entity === 'medOrders');
  const choices = needsUpdate ? [] : decisionsFor(item);
  const overlap = items.find((one) => flagsOf(one).includes('overlap'));
  const offPin = items.find((one) => flagsOf(one).some((flag) => flag === 'noPin' || flag === 'outsideRadius'));
  const reason = item.entity === 'timeRequests' ? item.record.reason : item.changes && item.reason;

  function footer() {
    if (choices.length > 1) return null;
    if (choices[0]?.name === 'missed') return <CloseAsMissedButton item={item} />;
    if (choices.length === 0) return item.entity === 'visits' ? <CorrectTimeButton visit={item.record} /> : null;

    const acknowledge = {
      busy: deciding.busy,
      title: decisionLabel(t, item, choices[0].name),
      onPress: () => deciding.run({ items, choice: choices[0] }),
    };

    if (flagsOf(item).includes('callOut')) return <CallOutButtons acknowledge={acknowledge} callOut={item.record} />;

    return flagsOf(item).includes('allergyMatch') ? (
      <AllergyButtons acknowledge={acknowledge} item={item} />
    ) : (
      <Button {...acknowledge} />
    );
  }

  return (
    <Screen
      footer={footer()}
      subtitle={later.length > 0 ? t('review:item.more', { count: later.length }) : undefined}
      title={t('review:title')}
    >
      <Column gap="xs">
        <Text level={2} variant="heading">
          {client}
        </Text>
        <Text variant="detail">{line}</Text>
      </Column>
      <FlagList flags={uniq(items.flatMap(flagsOf))} />
      {isNoClockIn(item) ? <NoClockInChoices item={item} /> : null}
      {offPin ? <SetPinButton visit={offPin.record} /> : null}
      {voidedIn(item).length > 0 ? <Notice icon="cancel" message={remarks} tone="neutral" /> : null}
      {reason ? <Text>{t('review:item.authorsReason', { name: item.authorName, reason })}</Text> : null}
      {item.changes?.replacesEventId ? (
        <Notice icon="shield-lock-outline" message={t('events:move.waiting')} tone="warning" />
      ) : null}
      {choices.length > 1 ? <ReviewChoices deciding={deciding} item={item} /> : null}
      {needsUpdate ? (
        <Notice icon="cellphone-arrow-down" message={t('versions:toDecide')} title={t('versions:update')} />
      ) : null}
      {choices.length === 0 && !needsUpdate ? <Text color="muted">{t('review:item.untilCorrected')}</Text> : null}
      {overlap ? <OverlappedVisits visit={overlap.record} /> : null}
      {items
        .filter((one) => entities[one.entity] && !isNoClockIn(one))
        .map((one) => (
          <ReviewEvidence key={one.id} correctable={choices.length > 0} item={one} />
        ))}
      {later.length > 0 ? (
        <Section title={t('review:item.also')}>
          <RowGroup>
            {later.map((step) => {
              const words = wordsOf(step);

              return (
                <ListRow
                  key={step[0].id}
                  detail={words.line}
                  title={words.flags}
                  onPress={() => onChoose(step[0].id)}
                />
              );
            })}
          </RowGroup>
        </Section>
      ) : null}
    </Screen>
  );
}
