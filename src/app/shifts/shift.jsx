import { useTranslation } from 'react-i18next';

import { isChangeable, isSingle } from '#domain/shifts/shift-changes.js';
import { shiftLength } from '#domain/shifts/shifts.js';
import { visitSpan } from '#domain/visits/visit-span.js';
import { Button } from '#src/components/button.jsx';
import { HeaderFirst } from '#src/components/layout/header-first.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { Notice } from '#src/components/notice.jsx';
import { NoShift } from '#src/components/shifts/no-shift.jsx';
import { PlanCard } from '#src/components/shifts/plan-card.jsx';
import { ShiftWarnings } from '#src/components/shifts/shift-warnings.jsx';
import { VisitLinks } from '#src/components/shifts/visit-links.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { routes } from '#src/navigation/routes.js';
import { useCancellationWords } from '#src/shifts/use-cancellation-words.js';
import { useShiftActions } from '#src/shifts/use-shift-actions.js';
import { useShiftDetails } from '#src/shifts/use-shift-details.js';
import { useShiftWords } from '#src/shifts/use-shift-words.js';

export function ShiftScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();

  return (
    <HeaderFirst narrow={false} title={t('fields:entity.shiftPlans')}>
      <Shift navigation={navigation} params={params} />
    </HeaderFirst>
  );
}

function Shift({ navigation, params }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useShiftWords();
  const details = useShiftDetails(params.shiftId);
  const { shift, visits, history } = details;
  const { change, cancel, undo } = useShiftActions(details);
  const now = useNow();
  const canChange = Boolean(shift) && isChangeable(shift, now);
  const cover = (
    <Button
      title={shift?.workerId ? t('shifts:cover.change') : t('shifts:cover.title')}
      onPress={() => navigation.navigate(routes.shiftCover, params)}
    />
  );

  return (
    <Screen
      actions={canChange ? [{ icon: 'pencil-outline', label: t('common:edit'), onPress: change.run }] : []}
      footer={canChange ? cover : null}
      subtitle={shift ? words.served(shift) : null}
      title={t('fields:entity.shiftPlans')}
    >
      {shift ? <ShiftFacts {...details} /> : <NoShift result={details} />}
      {visits.length > 0 ? (
        <Section title={t('shifts:worked')}>
          <RowGroup>
            {visits.map((visit) => (
              <ListRow
                key={visit.id}
                detail={`${format.time(visitSpan(visit).start)} – ${format.time(visitSpan(visit).end)}`}
                icon="check-circle-outline"
                title={visit.authorName}
                onPress={() => navigation.navigate(routes.visit, { id: visit.id, day: visit.day })}
              />
            ))}
          </RowGroup>
        </Section>
      ) : null}
      <VisitLinks {...details} />
      {canChange ? (
        <Button compact busy={cancel.busy} title={t('shifts:cancel')} variant="dangerOutline" onPress={cancel.run} />
      ) : null}
      {history.length > 0 ? (
        <Section title={t('shifts:history')}>
          {history.map(({ plan, canUndo }) => (
            <PlanCard key={plan.id} plan={plan} onUndo={canUndo ? () => undo.run(plan) : undefined} />
          ))}
        </Section>
      ) : null}
    </Screen>
  );
}

function ShiftFacts({ shift, terms, allPlans, isAhead, warnings, lacksClockIn, clientIds, checks }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useShiftWords();
  const cancellation = useCancellationWords();
  const residents = clientIds.map((clientId) => words.served({ clientId })).join(', ');

  return (
    <>
      {shift.cancelled ? (
        <Notice icon={shift.movedTo ? 'calendar-arrow-right' : 'cancel'} title={cancellation(shift)} tone="neutral" />
      ) : null}
      {lacksClockIn ? <Notice title={t('shifts:noClockIn')} tone="warning" /> : null}
      {isAhead ? null : <Notice icon="lock-outline" message={t('shifts:hasEnded')} tone="neutral" />}
      {checks.loading || checks.complete ? null : <NotDownloaded downloading={checks.downloading} />}
      <ShiftWarnings warnings={warnings} />
      <RowGroup>
        <ListRow
          detail={joinWithDots([words.times(shift), format.duration(shiftLength(shift))])}
          icon="calendar-blank-outline"
          title={format.longDay(shift.day)}
        />
        <ListRow icon={shift.workerId ? 'account-outline' : 'account-question-outline'} title={words.worker(shift)} />
        <ListRow detail={words.service(shift)} icon="map-marker-outline" title={words.place(shift)} />
        {shift.placeId ? <ListRow detail={residents} icon="home-group" title={t('shifts:form.wholeHouse')} /> : null}
        <ListRow icon="repeat" title={words.repeats({ ...terms, once: isSingle(allPlans) })} />
      </RowGroup>
    </>
  );
}
