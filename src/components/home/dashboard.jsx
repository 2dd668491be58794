import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AgencyIncidents, IncidentSummary } from '#src/components/behavior/incident-summary.jsx';
import { AgencyGoals, TopGoals } from '#src/components/goals/top-goals.jsx';
import { Fold } from '#src/components/layout/fold.jsx';
import { Halves } from '#src/components/layout/halves.jsx';
import { DoseSummary } from '#src/components/medications/dose-summary.jsx';
import { TotalsAge } from '#src/components/totals/totals-age.jsx';
import { CaregiverFilter } from '#src/components/visits/caregiver-filter.jsx';
import { useAccount } from '#src/hooks/use-account.js';

import { AgencyHours, HoursSummary } from './hours-summary.jsx';
import { RegularClientsNote } from './regular-clients-note.jsx';
import { TeamNow } from './team-now.jsx';

/**
 * Home's figures. During a visit, which `visitId` names, those that ask nothing of the worker wait behind a button.
 * Memoized because Home renders again at each stage of a punch, and these sections are costly to draw.
 */
export const Dashboard = memo(function Dashboard({ visitId }) {
  const { t } = useTranslation();
  const { isSupervisor } = useAccount();
  const [filter, setFilter] = useState();
  // The second half is drawn a moment later, so that it does not delay the first sight of Home.
  const isLaterFrame = useDeferredValue(true, false);
  const userId = isSupervisor ? filter : undefined;

  return (
    <>
      {isSupervisor ? <CaregiverFilter value={userId} onChange={setFilter} /> : null}
      <TotalsAge />
      <RegularClientsNote />
      <Halves
        first={
          <>
            {isSupervisor ? <TeamNow userId={userId} /> : null}
            <DoseSummary userId={userId} />
          </>
        }
        second={
          isLaterFrame ? (
            <Fold key={visitId} open={!visitId} title={t('home:figures')}>
              {isSupervisor ? <AgencyHours userId={userId} /> : <HoursSummary />}
              {isSupervisor ? <AgencyIncidents userId={userId} /> : <IncidentSummary />}
              {isSupervisor ? <AgencyGoals userId={userId} /> : <TopGoals />}
            </Fold>
          ) : null
        }
      />
    </>
  );
});
