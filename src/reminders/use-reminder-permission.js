import memoize from 'lodash/memoize.js';
import { useEffect, useState } from 'react';

import { useConcealed } from '#src/hooks/use-concealed.js';
import { useServices } from '#src/hooks/use-services.js';

// On Android the system's question takes the app off screen, so asking again at each return would never end.
const askOnce = memoize((reminders) => reminders.requestPermission());

/**
 * What the phone lets reminders do, read again at each return to the app, since Settings can change it.
 *
 * @param {{ ask?: boolean }} [options] With `ask`, the system's question is shown, at most once in a run of the app
 *   and never over the lock screen.
 * @returns {{ allowed?: boolean, onTime?: boolean }} Both are undefined until the phone has answered.
 */
export function useReminderPermission({ ask = false } = {}) {
  const { crashReports, lifecycle, reminders } = useServices();
  const mayAsk = !useConcealed() && ask;
  const [allowed, setAllowed] = useState();
  const [onTime, setOnTime] = useState();

  useEffect(() => {
    async function read() {
      try {
        if (mayAsk && !(await reminders.permission()).allowed) await askOnce(reminders);

        const permission = await reminders.permission();

        setAllowed(permission.allowed);
        setOnTime(permission.onTime);
      } catch (error) {
        crashReports.capture(error, 'reminders');
      }
    }

    read();

    return lifecycle.subscribe((state) => state === 'active' && read());
  }, [mayAsk, crashReports, lifecycle, reminders]);

  return { allowed, onTime };
}
