import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstSteps } from '#src/components/agency/first-steps.jsx';
import { UnitsNotice } from '#src/components/authorizations/units-notice.jsx';
import { BillingRows } from '#src/components/billing/billing-rows.jsx';
import { DraftsRow } from '#src/components/drafts/drafts-row.jsx';
import { ClockInButton } from '#src/components/home/clock-in-button.jsx';
import { CurrentVisit } from '#src/components/home/current-visit.jsx';
import { Dashboard } from '#src/components/home/dashboard.jsx';
import { HomeSubtitle } from '#src/components/home/home-subtitle.jsx';
import { NextVisit } from '#src/components/home/next-visit.jsx';
import { ReviewCount } from '#src/components/home/review-count.jsx';
import { Shortcuts } from '#src/components/home/shortcuts.jsx';
import { SyncLine } from '#src/components/home/sync-line.jsx';
import { UnendedVisits } from '#src/components/home/unended-visits.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Notice } from '#src/components/notice.jsx';
import { TravelQuestion } from '#src/components/pay/travel-question.jsx';
import { TimerCards } from '#src/components/protocols/timer-cards.jsx';
import { MyWeekNotices } from '#src/components/shifts/my-week-notices.jsx';
import { MyWeekRow } from '#src/components/shifts/my-week-row.jsx';
import { NoClockIns } from '#src/components/shifts/no-clock-ins.jsx';
import { RenewalNotice } from '#src/components/sign-in/renewal-notice.jsx';
import { SignatureQuestion } from '#src/components/signatures/signature-question.jsx';
import { UnseenDecisions } from '#src/components/standing/unseen-decisions.jsx';
import { CredentialsRow } from '#src/components/team/credentials-row.jsx';
import { UpdateNotice } from '#src/components/versions/update-needed.jsx';
import { ClockOutButton } from '#src/components/visits/clock-out-button.jsx';
import { PunchFailure } from '#src/components/visits/punch-failure.jsx';
import { ResumePunch } from '#src/components/visits/resume-punch.jsx';
import { WhereaboutsQuestion } from '#src/components/visits/whereabouts-question.jsx';
import { useSuggestedVisit } from '#src/home/use-suggested-visit.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useAfterFirst } from '#src/hooks/use-after-first.js';
import { routes } from '#src/navigation/routes.js';
import { useAwaitsOpenVisit } from '#src/visits/use-awaits-open-visit.js';
import { useOpenVisit } from '#src/visits/use-open-visit.js';
import { usePunchScroll } from '#src/visits/use-punch-scroll.js';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { user, isSupervisor } = useAccount();
  const { visit, loading: visitLoading } = useOpenVisit();
  const { choice, client, shift, loading: shiftLoading } = useSuggestedVisit();
  const loading = visitLoading || shiftLoading;
  const awaitsVisit = useAwaitsOpenVisit();
  const scroll = usePunchScroll(visit?.id);

  function mainAction() {
    if (visit) return <ClockOutButton visit={visit} />;
    if (loading || awaitsVisit || (isSupervisor && !choice && !shift)) return null;

    return <ClockInButton choice={choice} client={client} shift={shift} />;
  }

  return (
    <Screen
      actions={[
        { icon: 'cog-outline', label: t('home:settings'), onPress: () => navigation.navigate(routes.settings) },
      ]}
      footer={mainAction()}
      scrollRef={scroll}
      subtitle={<HomeSubtitle />}
      title={t('home:hello', { name: user.displayName.split(' ')[0] })}
    >
      <PressingMatters visit={visit} />
      {visit || loading ? null : (
        <Column>
          {awaitsVisit ? (
            <Notice icon="cloud-download-outline" message={t('clock:checking')} tone="neutral" />
          ) : (
            <NextVisit choice={choice} client={client} shift={shift} />
          )}
          {/* A house's card names no resident, so a seizure timer here could start for the wrong one. */}
          {client ? <Shortcuts clientId={shift?.placeId ? null : client.id} /> : null}
          {choice ? <UnitsNotice service={choice} /> : null}
          <MyWeekRow shown={shift} />
        </Column>
      )}
      {loading ? null : <MyWeekNotices />}
      {loading ? null : <TravelQuestion visitId={visit?.id} />}
      {/* A caregiver's visit and its button are drawn before the rest is read. A supervisor comes for the rest. */}
      <RestOfHome mayStart={isSupervisor || !loading} visitId={visit?.id} />
    </Screen>
  );
}

// These two parts are memoized, because Home renders again as each part of the suggested visit is read, and every minute.
const PressingMatters = memo(function PressingMatters({ visit }) {
  const { isSupervisor } = useAccount();

  return (
    <>
      <ResumePunch />
      <TimerCards />
      <PunchFailure visit={visit} />
      {visit ? null : <SignatureQuestion />}
      <WhereaboutsQuestion />
      <UpdateNotice />
      {visit ? <CurrentVisit key={visit.id} visit={visit} /> : null}
      {isSupervisor ? <ReviewCount /> : null}
      <MyWeekNotices pressing />
      <NoClockIns />
      <FirstSteps />
    </>
  );
});

const RestOfHome = memo(function RestOfHome({ mayStart, visitId }) {
  if (!useAfterFirst(mayStart)) return null;

  return (
    <>
      {/* Below the visit, so that the "To do" rows stay under her thumb when a save makes this line appear. */}
      <SyncLine />
      <RenewalNotice />
      <UnendedVisits />
      <BillingRows />
      <UnseenDecisions duringVisit={Boolean(visitId)} />
      <DraftsRow />
      <CredentialsRow />
      <Dashboard visitId={visitId} />
    </>
  );
});
