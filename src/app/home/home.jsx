import { memo, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { completeChoice } from '#domain/visits/visit-choice.js';
import { FirstSteps } from '#src/components/agency/first-steps.jsx';
import { IncidentSummary } from '#src/components/behavior/incident-summary.jsx';
import { DraftsRow } from '#src/components/drafts/drafts-row.jsx';
import { TopGoals } from '#src/components/goals/top-goals.jsx';
import { HandoverCard } from '#src/components/handover/handover-card.jsx';
import { HoursSummary } from '#src/components/home/hours-summary.jsx';
import { NextVisit } from '#src/components/home/next-visit.jsx';
import { SyncLine } from '#src/components/home/sync-line.jsx';
import { TeamNow } from '#src/components/home/team-now.jsx';
import { UnendedVisits } from '#src/components/home/unended-visits.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { AfterDosesLoad } from '#src/components/medications/after-doses-load.jsx';
import { DoseSummary } from '#src/components/medications/dose-summary.jsx';
import { VisitReadings } from '#src/components/readings/visit-readings.jsx';
import { RenewalNotice } from '#src/components/sign-in/renewal-notice.jsx';
import { UnseenDecisions } from '#src/components/standing/unseen-decisions.jsx';
import { CredentialsRow } from '#src/components/team/credentials-row.jsx';
import { UpdateNotice } from '#src/components/versions/update-needed.jsx';
import { CaregiverFilter } from '#src/components/visits/caregiver-filter.jsx';
import { ClockOutButton } from '#src/components/visits/clock-out-button.jsx';
import { PunchButton } from '#src/components/visits/punch-button.jsx';
import { PunchFailure } from '#src/components/visits/punch-failure.jsx';
import { RunningVisit } from '#src/components/visits/running-visit.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';
import { routes } from '#src/navigation/routes.js';
import { clockIn, resumePunch } from '#src/visits/punch-thunks.js';
import { useOpenVisit } from '#src/visits/use-open-visit.js';
import { usePunch } from '#src/visits/use-punch.js';
import { usePunchScroll } from '#src/visits/use-punch-scroll.js';
import { useLikelyVisit, useRoster } from '#src/visits/use-visit-choice.js';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { user, isSupervisor } = useAccount();
  const { visit, loading } = useOpenVisit();
  const { choice, client } = useSuggestedVisit();
  const punch = usePunch();
  const scroll = usePunchScroll(visit?.id);
  const resume = useEffectEvent(() => punch.run(resumePunch()));

  useEffect(() => {
    resume();
  }, []);

  function mainAction() {
    if (visit) return <ClockOutButton visit={visit} />;
    if (loading || (isSupervisor && !choice)) return null;

    return (
      <PunchButton
        busy={punch.busy}
        icon="login"
        title={t(choice ? 'clock:clockIn' : 'home:next.choose')}
        onPress={() => (choice ? punch.run(clockIn(choice, client)) : navigation.navigate(routes.clock))}
      />
    );
  }

  return (
    <Screen
      actions={[
        { icon: 'cog-outline', label: t('home:settings'), onPress: () => navigation.navigate(routes.settings) },
      ]}
      footer={mainAction()}
      scrollRef={scroll}
      subtitle={format.longDay(today)}
      title={t('home:hello', { name: user.displayName.split(' ')[0] })}
    >
      <SyncLine />
      <PunchFailure visit={visit} />
      {visit ? (
        <HandoverCard visit={visit}>
          <RunningVisit visit={visit} />
        </HandoverCard>
      ) : null}
      <FirstSteps />
      {visit ? (
        <AfterDosesLoad>
          <VisitReadings clientId={visit.clientId} />
        </AfterDosesLoad>
      ) : null}
      {visit || loading ? null : <NextVisit choice={choice} client={client} />}
      <UpdateNotice />
      <RenewalNotice />
      <UnendedVisits />
      <UnseenDecisions />
      <DraftsRow />
      <CredentialsRow />
      <Dashboard />
    </Screen>
  );
}

// Memoized because HomeScreen renders again at each stage of a punch, and these sections are costly to draw.
const Dashboard = memo(function Dashboard() {
  const { user, isSupervisor } = useAccount();
  const [filter, setFilter] = useState();
  const userId = isSupervisor ? filter : undefined;

  return (
    <>
      {isSupervisor ? (
        <>
          <CaregiverFilter value={userId} onChange={setFilter} />
          <TeamNow userId={userId} />
        </>
      ) : null}
      <DoseSummary userId={userId} />
      <AfterDosesLoad>
        <HoursSummary userId={isSupervisor ? userId : user.id} />
        <IncidentSummary userId={userId} />
        <TopGoals userId={userId} />
      </AfterDosesLoad>
    </>
  );
});

// The visit that Home's "Clock in" starts: the one that the worker's habits suggest, or the only visit that a new
// caregiver could make. A supervisor gets a suggestion only from her habits.
function useSuggestedVisit() {
  const { isSupervisor } = useAccount();
  const roster = useRoster();
  const likely = useLikelyVisit(roster);
  const { choice, missing } = completeChoice(likely ?? {}, roster);

  return missing || (isSupervisor && !likely) ? {} : { choice, client: roster.clients.get(choice.clientId) };
}
