import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { scheduleWarnings } from '#domain/authorizations/unit-warnings.js';
import { fullName } from '#domain/clients/clients.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';

import { unitWarningText } from './authorization-words.js';
import { useLookAhead } from './use-outlooks.js';

/**
 * Sentences that say where some shifts of one client or house pass an authorization's limit or its dates.
 *
 * @param {import('#domain/shifts/shifts.js').Shift[]} shifts
 * @param {import('#domain/shifts/shift-warnings.js').Schedule} schedule
 * @param {object[]} [draftPlans] The unsaved plans that make or change these shifts.
 */
export function useScheduleUnitWarnings(shifts, schedule, draftPlans) {
  const { t } = useTranslation();
  const format = useFormat();
  const { weekStart } = useAccount().agency;
  const [first] = shifts;
  const { lookAhead } = useLookAhead(first?.clientId, { withHousemates: Boolean(first?.placeId) });

  return useMemo(() => {
    const ids = new Set(shifts.map(({ id }) => id));

    return (first ? schedule.clientIdsOf(first) : []).flatMap((clientId) => {
      const { outlooks, scheduled } = lookAhead(clientId, draftPlans);
      const lines = scheduled.filter(({ parts }) => parts.some(({ visitId }) => ids.has(visitId)));
      const whose = first.placeId ? `${fullName(schedule.clients.get(clientId))}: ` : '';

      return scheduleWarnings(lines, { outlooks, weekStart }).map(
        (warning) => `${whose}${unitWarningText(t, format, warning)}.`,
      );
    });
  }, [shifts, first, schedule, draftPlans, lookAhead, weekStart, t, format]);
}
