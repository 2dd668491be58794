import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { completeChoice } from '#domain/visits/visit-choice.js';
import { UnitsNotice } from '#src/components/authorizations/units-notice.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Loading } from '#src/components/loading.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { TravelQuestion } from '#src/components/pay/travel-question.jsx';
import { MyWeekRow } from '#src/components/shifts/my-week-row.jsx';
import { SignatureQuestion } from '#src/components/signatures/signature-question.jsx';
import { ClockOutButton } from '#src/components/visits/clock-out-button.jsx';
import { PunchButton } from '#src/components/visits/punch-button.jsx';
import { PunchFailure } from '#src/components/visits/punch-failure.jsx';
import { VisitPicker } from '#src/components/visits/visit-picker.jsx';
import { VisitUnderWay } from '#src/components/visits/visit-under-way.jsx';
import { WhereaboutsQuestion } from '#src/components/visits/whereabouts-question.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecords } from '#src/hooks/use-records.js';
import { routes } from '#src/navigation/routes.js';
import { clockIn } from '#src/visits/punch-thunks.js';
import { useAwaitsOpenVisit } from '#src/visits/use-awaits-open-visit.js';
import { useOpenVisit } from '#src/visits/use-open-visit.js';
import { usePunch } from '#src/visits/use-punch.js';
import { usePunchScroll } from '#src/visits/use-punch-scroll.js';
import { useLikelyVisit, useRoster } from '#src/visits/use-visit-choice.js';

export function ClockScreen({ navigation }) {
  const { visit, loading } = useOpenVisit();

  if (!visit) return <ClockedOut navigation={navigation} visitLoading={loading} />;

  return (
    <Frame footer={<ClockOutButton visit={visit} />} navigation={navigation} visit={visit}>
      <VisitUnderWay visit={visit} />
    </Frame>
  );
}

function ClockedOut({ visitLoading, navigation }) {
  const { t } = useTranslation();
  const punch = usePunch();
  const roster = useRoster();
  const { likely, shift, loading: shiftLoading } = useLikelyVisit(roster);
  const awaitsVisit = useAwaitsOpenVisit();
  const [picked, setPicked] = useState(null);
  const [tried, setTried] = useState(false);
  const settled = completeChoice(picked ?? likely ?? {}, roster);
  const { choice, missing, options } = settled;
  const loading = visitLoading || shiftLoading;

  const start = () =>
    missing ? setTried(true) : punch.run(clockIn(choice, roster.clients.get(choice.clientId), shift));

  if (awaitsVisit)
    return (
      <Frame navigation={navigation}>
        <Loading label={t('clock:checking')} />
      </Frame>
    );

  if (loading || options.clients.length === 0)
    return <Frame navigation={navigation}>{loading ? <Loading /> : <NoClients />}</Frame>;

  return (
    <Frame
      footer={<PunchButton busy={punch.busy} icon="login" title={t('clock:clockIn')} onPress={start} />}
      navigation={navigation}
    >
      <VisitPicker {...settled} showErrors={tried} onChange={setPicked} />
      {missing ? null : <UnitsNotice service={choice} />}
    </Frame>
  );
}

function NoClients() {
  const { t } = useTranslation();
  const { isSupervisor } = useAccount();
  const { loading, complete, downloading } = useRecords('clients');

  if (loading) return <Loading />;
  if (!complete) return <NotDownloaded downloading={downloading} />;

  return (
    <EmptyState
      icon="account-clock-outline"
      message={t(isSupervisor ? 'clock:empty.supervisor' : 'clock:empty.caregiver')}
      title={t('clock:empty.title')}
    />
  );
}

function Frame({ visit, footer, navigation, children }) {
  const { t } = useTranslation();
  const scroll = usePunchScroll(visit?.id);

  return (
    <Screen footer={footer} scrollRef={scroll} title={t('clock:title')}>
      <PunchFailure visit={visit} />
      {visit ? null : <SignatureQuestion />}
      <WhereaboutsQuestion />
      {visit ? <TravelQuestion visitId={visit.id} /> : null}
      {children}
      {visit ? null : <TravelQuestion />}
      <MyWeekRow />
      <RowGroup>
        <ListRow icon="history" title={t('history:title')} onPress={() => navigation.navigate(routes.timeHistory)} />
        <ListRow
          icon="calendar-plus"
          title={t('history:request.unclocked')}
          onPress={() => navigation.navigate(routes.timeRequest)}
        />
        <ListRow
          icon="school-outline"
          title={t('pay:add.ownTime')}
          onPress={() => navigation.navigate(routes.timeEntryEditor)}
        />
      </RowGroup>
    </Screen>
  );
}
