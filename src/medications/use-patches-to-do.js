import { useTranslation } from 'react-i18next';

import { fullName } from '#domain/clients/clients.js';
import { removalStatus } from '#domain/medications/patches.js';
import { useFormat } from '#src/hooks/use-format.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { routes } from '#src/navigation/routes.js';

import { siteLabel, whenLabel } from './dose-words.js';
import { entryParams } from './use-open-slot.js';
import { useDuePatches, useRound } from './use-round.js';

/**
 * A row for each patch that is due to come off, for Home and for clock-out.
 *
 * @returns {import('#src/home/to-do.js').ToDo[]}
 */
export function usePatchesToDo(visit) {
  const { t } = useTranslation();
  const format = useFormat();
  const { clientsById, now, today } = useRound();

  return useDuePatches().map((patch) => {
    const isOverdue = removalStatus(patch, now) === 'overdue';
    const whose = patch.clientId !== visit.clientId && fullName(clientsById.get(patch.clientId));

    return {
      id: `patch/${patch.id}`,
      when: isOverdue ? 'overdue' : 'now',
      danger: isOverdue,
      icon: 'bandage',
      title: t('dosing:patch.remove', { drug: patch.drugName }),
      detail: joinWithDots([whose, siteLabel(t, patch), whenLabel(format, patch.removeAt, today)]),
      route: routes.patchRemoval,
      params: entryParams(patch),
    };
  });
}
