import orderBy from 'lodash/orderBy.js';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { nameAndAddress } from '#domain/clients/places.js';
import { nameWithCode, serviceNameIn } from '#domain/clients/service-names.js';
import { punchesOf } from '#domain/visits/punches.js';
import { visitIdOf, waitingRequests, withReplacements } from '#domain/visits/requested-time.js';
import { shownVisitFlags } from '#domain/visits/visit-flags.js';
import { isClockedIn, needsTimes, startDay } from '#domain/visits/visit-span.js';
import { SettledNotices } from '#src/components/billing/settled-notices.jsx';
import { Button } from '#src/components/button.jsx';
import { VisitGroup } from '#src/components/groups/visit-group.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { TravelQuestion } from '#src/components/pay/travel-question.jsx';
import { VisitEntries } from '#src/components/pay/visit-entries.jsx';
import { ChangeHistory } from '#src/components/records/change-history.jsx';
import { FlagList } from '#src/components/records/flag-list.jsx';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { VisitSignatures } from '#src/components/signatures/visit-signatures.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { VisitTaskList } from '#src/components/tasks/visit-task-list.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { PunchCard } from '#src/components/visits/punch-card.jsx';
import { PunchMap } from '#src/components/visits/punch-map.jsx';
import { PunchWhereabouts } from '#src/components/visits/punch-whereabouts.jsx';
import { RemoveOrRestoreButton } from '#src/components/visits/remove-or-restore-button.jsx';
import { RequestCard } from '#src/components/visits/request-card.jsx';
import { SetPinButton } from '#src/components/visits/set-pin-button.jsx';
import { VisitSummary } from '#src/components/visits/visit-summary.jsx';
import { namesIn } from '#src/groups/group-words.js';
import { useClientVisits } from '#src/groups/use-client-visits.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { useRecords } from '#src/hooks/use-records.js';
import { routes } from '#src/navigation/routes.js';
import { useEndWithoutPunch } from '#src/visits/use-end-without-punch.js';
import { useVisit } from '#src/visits/use-visit.js';
import { useProgramAndPlace } from '#src/visits/use-visit-words.js';

export function VisitScreen({
  navigation,
  route: {
    params: { id, day, userId },
  },
}) {
  const { t } = useTranslation();
  const result = useVisit({ id, day, userId, withRemoved: useAccount().isSupervisor });

  if (!result.record) return <MissingRecord result={result} title={t('fields:entity.visits')} />;

  return <Visit navigation={navigation} visit={result.record} />;
}

function Visit({ visit, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { user, agency, isSupervisor } = useAccount();
  const { program, place } = useProgramAndPlace(visit);
  const endWithoutPunch = useEndWithoutPunch();
  const members = useClientVisits(visit).records;
  const { id, day, userId } = visit;
  const shownDay = startDay(visit, agency.timezone);
  const own = userId === user.id;
  const punches = punchesOf(visit);
  const { records } = useRecords('timeRequests', own || isSupervisor ? { userId, from: day, to: day } : null);
  const requests = withReplacements(records).filter((request) => visitIdOf(request) === id);
  const go = (route) => () => navigation.navigate(route, { id, day });

  function mainAction() {
    if (visit.deleted) return <RemoveOrRestoreButton visit={visit} />;
    if (isSupervisor) return <Button title={t('history:correction.action')} onPress={go(routes.timeCorrection)} />;
    if (!own) return null;
    if (isClockedIn(visit))
      return <Button title={t('clock:end.action')} variant="outline" onPress={() => endWithoutPunch(visit)} />;

    return needsTimes(visit) && waitingRequests(requests).length === 0 ? (
      <Button title={t('clock:out.requestTrueTime')} onPress={go(routes.timeRequest)} />
    ) : (
      <Button title={t('history:request.change')} variant="outline" onPress={go(routes.timeRequest)} />
    );
  }

  return (
    <Screen
      footer={mainAction()}
      subtitle={format.longDay(shownDay)}
      title={members.length > 1 ? t('groups:groupVisit') : namesIn(members, visit)}
    >
      <VisitSummary visit={visit} />
      <RecordStanding record={visit} />
      {visit.deleted ? null : <FlagList flags={shownVisitFlags(visit, { location: place, now })} />}
      {isSupervisor ? <SettledNotices members={members} /> : null}
      {isSupervisor ? <SetPinButton visit={visit} /> : null}
      {orderBy(requests, 'createdAt', 'desc').map((request) => (
        <RequestCard key={request.id} day={shownDay} request={request} />
      ))}
      <RowGroup>
        <ValueRow label={t('history:caregiver')} value={visit.authorName} />
        <ValueRow label={t('clock:picker.label.programId')} value={program?.name} />
        <ValueRow
          label={t('clock:picker.label.serviceCode')}
          value={nameWithCode(serviceNameIn(program, visit.serviceCode), visit.serviceCode)}
        />
        <ValueRow label={t('clock:picker.label.locationId')} value={place ? nameAndAddress(place) : null} />
        {place?.pinSetAt ? (
          <ValueRow label={t('places:pinSetAfterwards')} value={format.dateTime(place.pinSetAt)} />
        ) : null}
      </RowGroup>
      {own || isSupervisor ? <TravelQuestion period={{ from: day, to: day }} userId={userId} visitId={id} /> : null}
      {own || isSupervisor ? <VisitEntries visit={visit} /> : null}
      {own || isSupervisor ? <VisitSignatures visit={visit} /> : null}
      <VisitGroup visit={visit} />
      {members.map((member) => (
        <VisitTaskList key={member.clientId} visit={member} />
      ))}
      {punches.length > 0 ? (
        <Section title={t('history:visit.punches')}>
          <PunchMap place={place} visit={visit} />
          {punches.map((punch) => (
            <Fragment key={punch.side}>
              <PunchCard place={place} punch={punch} />
              <PunchWhereabouts place={place} punch={punch} visit={visit} />
            </Fragment>
          ))}
        </Section>
      ) : null}
      <ChangeHistory record={visit} />
      {isSupervisor && !visit.deleted ? <RemoveOrRestoreButton visit={visit} /> : null}
    </Screen>
  );
}
