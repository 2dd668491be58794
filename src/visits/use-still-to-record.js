import { useTranslation } from 'react-i18next';

import { dayOf } from '#domain/calendar/days.js';
import { LONGEST_VISIT } from '#domain/visits/visit-span.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { useRecord } from '#src/hooks/use-record.js';
import { useRecords } from '#src/hooks/use-records.js';
import { slotParams } from '#src/medications/use-open-slot.js';
import { useUnrecordedDoses } from '#src/medications/use-unrecorded-doses.js';
import { routes } from '#src/navigation/routes.js';

/** What is still to record for an open visit, as { id, icon, title, route, params }. */
export function useStillToRecord({ id, clientId, day, inAt }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { timezone } = useAccount().agency;
  const until = Math.min(useNow(), inAt + LONGEST_VISIT);
  const slots = useUnrecordedDoses(clientId, inAt, until);
  const { record: client } = useRecord('clients', { id: clientId });
  const onWaiver = Boolean(client?.waiverType || client?.waiverId);
  const notes = useRecords(
    'waiverNotes',
    onWaiver ? { clientId, from: day, to: dayOf(Math.max(inAt, until), timezone) } : null,
  );
  const lacksNote =
    onWaiver && !notes.loading && !notes.records.some(({ visitId, voided }) => visitId === id && !voided);
  const doses = slots.map((slot) => ({
    id: slot.id,
    icon: 'pill',
    title: `${slot.version.drugName}, ${format.time(slot.scheduledAt)}`,
    route: routes.administration,
    params: slotParams(slot),
  }));
  const note = {
    id: 'waiverNote',
    icon: 'file-sign',
    title: t('clock:stillToRecord.waiverNote'),
    route: routes.waiverNoteEditor,
    params: { clientId, visitId: id, day },
  };

  return lacksNote ? [...doses, note] : doses;
}
