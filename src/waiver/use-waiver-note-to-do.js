import { useTranslation } from 'react-i18next';

import { dayOf } from '#domain/calendar/days.js';
import { LONGEST_VISIT } from '#domain/visits/visit-span.js';
import { isBilledWithOthers } from '#domain/waiver/waiver-units.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useNow } from '#src/hooks/use-now.js';
import { useRecord } from '#src/hooks/use-record.js';
import { useRecords } from '#src/hooks/use-records.js';
import { routes } from '#src/navigation/routes.js';

/**
 * The waiver note that an open visit still needs, if its client is on a waiver and no other visit bills its units.
 *
 * @returns {import('#src/home/to-do.js').ToDo[]}
 */
export function useWaiverNoteToDo(visit) {
  const { id, clientId, programId, day, inAt } = visit;
  const { t } = useTranslation();
  const { timezone } = useAccount().agency;
  const until = Math.min(useNow(), inAt + LONGEST_VISIT);
  const { record: client } = useRecord('clients', { id: clientId });
  const { record: program } = useRecord('programs', { id: programId });
  const needsNote = Boolean(client?.waiverType || client?.waiverId) && !isBilledWithOthers(visit, program, until);
  const notes = useRecords(
    'waiverNotes',
    needsNote ? { clientId, from: day, to: dayOf(Math.max(inAt, until), timezone) } : null,
  );

  if (!needsNote || notes.loading || notes.records.some(({ visitId, voided }) => visitId === id && !voided)) return [];

  return [
    {
      id: 'waiverNote',
      when: 'beforeLeaving',
      icon: 'file-sign',
      title: t('clock:stillToRecord.waiverNote'),
      route: routes.waiverNoteEditor,
      params: { clientId, visitId: id, day },
    },
  ];
}
