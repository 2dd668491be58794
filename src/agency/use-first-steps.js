import mapValues from 'lodash/mapValues.js';
import { useTranslation } from 'react-i18next';

import { firstSteps } from '#domain/agency/first-steps.js';
import { periods } from '#domain/calendar/periods.js';
import { fullName } from '#domain/clients/clients.js';
import { useAccount } from '#src/hooks/use-account.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';
import { routes } from '#src/navigation/routes.js';
import { useWaitingMemberCount } from '#src/team/use-waiting-member-count.js';
import { useTotals } from '#src/totals/use-totals.js';

// The totals reach back about a week. The month's visits are downloaded only if they show none, and so are few.
function useHasVisits() {
  const today = useToday();
  const { parts, ...totals } = useTotals('hours');
  const isAtWork = [...parts.values()].some(({ hasVisits }) => hasVisits);
  const month = useRecords('visits', totals.complete && !totals.loading && !isAtWork ? periods.last30(today) : null);

  return { hasVisits: isAtWork || month.records.length > 0, ...jointState([totals, month]) };
}

/**
 * The steps to a first visit as [{ name, done, title, detail, opens }], where `opens` is the arguments for `navigate`.
 * Gives null until the phone has the records that they are judged by.
 */
export function useFirstSteps() {
  const { t } = useTranslation();
  const { agency } = useAccount();
  const waiting = useWaitingMemberCount();
  const visited = useHasVisits();
  const results = {
    programs: useRecords('programs'),
    clients: useRecords('clients'),
    locations: useRecords('locations'),
    users: useRecords('users'),
  };
  const { loading, complete } = jointState([visited, ...Object.values(results)]);

  if (loading || !complete) return null;

  function guide({ name, client }) {
    const hasPrograms = results.programs.records.length > 0;
    const hasClients = results.clients.records.length > 0;

    return {
      onCall: { opens: [routes.agencySettings] },
      program: hasPrograms
        ? { opens: [routes.programs], detail: t('agency:steps.needsCode') }
        : { opens: [routes.programEditor] },
      client: { opens: [routes.roster], ...(hasClients && { detail: t('agency:steps.needsProgram') }) },
      location: client
        ? {
            opens: [routes.locationEditor, { clientId: client.id }],
            detail: t('agency:steps.needsLocation', { name: fullName(client) }),
          }
        : { opens: [routes.roster] },
      caregiver: {
        opens: [routes.team],
        ...(waiting > 0 && { detail: t('agency:steps.waiting', { count: waiting }) }),
      },
      visit: { opens: [routes.clock] },
    }[name];
  }

  return firstSteps({ agency, hasVisits: visited.hasVisits, ...mapValues(results, 'records') }).map((step) => ({
    ...step,
    title: t(`agency:steps.titles.${step.name}`),
    detail: t(`agency:steps.details.${step.name}`, { code: agency.code }),
    ...guide(step),
  }));
}
