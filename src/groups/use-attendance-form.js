import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { WHOLE_VISIT } from '#domain/groups/stays.js';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecord, useRecordsById } from '#src/hooks/use-record.js';
import { useServices } from '#src/hooks/use-services.js';

import { attendanceFormSchema } from './attendance-form.js';
import { saveAttendance } from './attendance-thunks.js';

/**
 * The form for one Resident, with the `programs` that are open to her and the chosen `program`. The client whom the punch names
 * has the visit's service, so she has no programs to choose from. With `absent`, the form opens with no stay.
 */
export function useAttendanceForm(resident, { isNamedByPunch, absent }) {
  const dispatch = useDispatch();
  const { clock } = useServices();
  const { visit } = resident;
  const { programId, serviceCode = null, stays } = visit;
  const needsReason = visit.userId !== useAccount().user.id;
  const { record: client } = useRecord('clients', { id: visit.clientId });
  const programs = [...useRecordsById('programs').values()].filter(
    ({ id, archived }) => !isNamedByPunch && (id === programId || (!archived && client?.programIds.includes(id))),
  );
  const programOf = (wanted) => programs.find(({ id }) => id === wanted);
  const codesOf = (wanted) => programOf(wanted)?.serviceCodes ?? [];
  const present = stays.length > 0 ? stays : WHOLE_VISIT;

  const form = useAppForm({
    draftKey: `attendance/${visit.id}_${visit.clientId}`,
    schema: attendanceFormSchema({ visit, now: () => clock.now(), codesOf, needsReason }),
    defaultValues: { programId, serviceCode, stays: absent ? [] : present, reason: '' },
    onSave: ({ reason, ...changes }) => dispatch(saveAttendance(resident, changes, reason ?? undefined)),
  });

  return { form, programs, program: programOf(useWatch({ control: form.control, name: 'programId' })), needsReason };
}
