import { useTranslation } from 'react-i18next';

import { useRecord } from '#src/hooks/use-record.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';
import { routes } from '#src/navigation/routes.js';

/** What is still to record for a visit, as { id, icon, title, route, params }. */
export function useLooseEnds(visit) {
  const { t } = useTranslation();
  const { id, clientId, day } = visit;
  const { record: client } = useRecord('clients', { id: clientId });
  const notes = useRecords('waiverNotes', { clientId, from: day, to: useToday() });
  const lacksNote =
    Boolean(client?.waiverType) && !notes.loading && !notes.records.some(({ visitId }) => visitId === id);

  if (!lacksNote) return [];

  return [
    {
      id: 'waiverNote',
      icon: 'file-sign',
      title: t('clock:looseEnds.waiverNote'),
      route: routes.waiverNoteEditor,
      params: { clientId, visitId: id, day },
    },
  ];
}
