import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { MINUTE } from '#domain/calendar/days.js';
import { afterLeaving, afterReturning, isStillPresent, MOST_STAYS, WHOLE_VISIT } from '#domain/groups/stays.js';
import { isClockedIn, visitSpan } from '#domain/visits/visit-span.js';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useAction } from '#src/hooks/use-action.js';
import { useAnnouncer } from '#src/hooks/use-announcement.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useServices } from '#src/hooks/use-services.js';
import { routes } from '#src/navigation/routes.js';

import { saveAttendance } from './attendance-thunks.js';
import { staysLabel } from './group-words.js';

// A resident who is ticked this soon after the clock-in was there from the start. Later, the worker is asked.
const TIME_TO_TICK = 10 * MINUTE;

/**
 * What a person can do about one Resident: `tick(isPresent)`, `leaveOrReturn()` and `edit()`. The visit's worker saves with a
 * tap. A supervisor's change needs a reason, so her tick opens the form.
 */
export function useMarkResident(resident) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const announce = useAnnouncer();
  const confirm = useConfirm();
  const format = useFormat();
  const { clock } = useServices();
  const { visit } = resident;
  const { id, day, clientId, clientName: name, stays } = visit;
  const isOwn = visit.userId === useAccount().user.id;
  const isRunning = isOwn && isClockedIn(visit);
  const edit = (absent) => navigation.navigate(routes.attendanceEditor, { visitId: id, day, clientId, absent });

  async function save(changed) {
    if (changed.length > MOST_STAYS)
      throw Object.assign(new Error('Too many stays'), { messageKey: 'groups:tooMany', values: { most: MOST_STAYS } });
    await dispatch(saveAttendance(resident, { stays: changed }));
    announce(`${name}: ${staysLabel(t, changed, format.time)}`);
  }

  function staysOnTicking(now) {
    const { start } = visitSpan(visit);

    if (!isRunning || now - start <= TIME_TO_TICK) return WHOLE_VISIT;

    return confirm({
      title: t('groups:tick.title', { name }),
      choices: [
        { value: WHOLE_VISIT, label: t('groups:tick.fromStart', { time: format.time(start) }), variant: 'primary' },
        { value: afterReturning([], now), label: t('groups:tick.now'), variant: 'outline' },
      ],
    });
  }

  const staysOnUnticking = (now) =>
    confirm({
      title: t('groups:untick.title', { name }),
      message: t('groups:untick.message'),
      choices: [
        isRunning &&
          isStillPresent(stays) && { value: afterLeaving(stays, now), label: t('groups:left'), variant: 'primary' },
        { value: [], label: t('groups:untick.never'), variant: 'outline' },
      ].filter(Boolean),
    });

  const { run } = useAction(
    async (choose) => {
      const changed = await choose(clock.now());

      if (changed) await save(changed);
    },
    { failure: t('groups:notSaved') },
  );

  return {
    isRunning,
    edit: () => edit(),
    tick: (isPresent) =>
      isOwn && !visit.needsService ? run(isPresent ? staysOnTicking : staysOnUnticking) : edit(!isPresent),
    leaveOrReturn: () => run((now) => (isStillPresent(stays) ? afterLeaving : afterReturning)(stays, now)),
  };
}
