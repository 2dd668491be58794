import { sessionOf } from '#src/app-session.js';
import { createQueue } from '#src/storage/task-queue.js';

import { cancelUnsentReminder, scheduleUnsentReminder } from './unsent-reminder.js';
import { cancelUrgentNotification, ringForUrgentItems } from './urgent-notification.js';

/**
 * Sends unsent work while the app is off screen, and reminds the worker if that does not succeed. A supervisor's runs also
 * look for urgent Review items. An entry calls this before anything renders, because the system can start the app for a
 * background run and draw no screen at all.
 */
export function startBackgroundSending(services) {
  const { background, clock, crashReports, lifecycle } = services;
  const session = sessionOf(services);
  const queue = createQueue();
  const report = (error) => crashReports.capture(error, 'background');
  // Requests to the system keep their order, or a cancellation could overtake what it cancels.
  const inTurn = (request) => queue(request).catch(report);

  let isOnScreen = lifecycle.current() === 'active';
  // When she last left the app. It is null while she uses it, and in a process that she has not opened.
  let leftAt = null;
  // The counts of unsent work. They are null until someone's records are open.
  let unsent = null;
  // The count of refused items when the reminder was set. It is null while this process has no reminder set.
  let refusedAtReminder = null;
  // A supervisor's phone needs background runs even with nothing to send.
  let isSupervisor = false;
  let hasAskedToLook = false;

  async function run({ looks }) {
    await session.start();
    await Promise.all([session.push(), looks && isSupervisor && session.runBriefly(ringForUrgentItems())]);
    // Until someone signs in, more runs would only drain the battery.
    if (session.needsSignIn()) inTurn(background.cancelWake);
    // The system may suspend the app as soon as this resolves, so it waits for queued requests, such as the reminder's
    // cancellation.
    await inTurn(() => {});
  }

  const runOffScreen = (options) => background.keepRunning(run(options).catch(report));

  // Runs are requested only while the app is on screen, because on Android a new request would end the run that started a closed app.
  function askToLook() {
    if (!isSupervisor || !isOnScreen || hasAskedToLook) return;
    hasAskedToLook = true;
    inTurn(background.requestWake);
  }

  function onOpened() {
    cancelReminder();
    inTurn(() => cancelUrgentNotification(services));
    askToLook();
  }

  function leaveWorkBehind() {
    const since = leftAt;

    if (refusedAtReminder === null) {
      refusedAtReminder = unsent.refused;
      inTurn(() => scheduleUnsentReminder(services, since));
    }

    inTurn(background.requestWake);
    runOffScreen({ looks: false });
  }

  function cancelReminder() {
    refusedAtReminder = null;
    inTurn(() => cancelUnsentReminder(services));
  }

  session.onSupervisorChange((next) => {
    if (isSupervisor && !next && !unsent?.waiting) inTurn(background.cancelWake);
    isSupervisor = next;
    hasAskedToLook = false;
    askToLook();
  });

  session.onUnsentChange((next) => {
    const waitingBefore = unsent?.waiting;

    unsent = next;
    if (next.waiting === waitingBefore) return;

    if (next.waiting === 0) {
      // The reminder stays if more work was refused or failed after she left the app, since nothing else would tell her.
      if (next.refused <= (refusedAtReminder ?? 0)) cancelReminder();
      if (!isSupervisor) inTurn(background.cancelWake);
    } else if (isOnScreen) {
      // A background run is requested now, and not only when she leaves, so the work is sent after a crash or a flat battery.
      if (!waitingBefore) inTurn(background.requestWake);
    } else if (leftAt !== null && next.waiting > (waitingBefore ?? 0)) {
      // A save, such as a clock-out that was waiting for GPS, can reach the disk after she has left.
      leaveWorkBehind();
    }
  });

  lifecycle.subscribe((state) => {
    if (isOnScreen === (state === 'active')) return;

    isOnScreen = !isOnScreen;
    leftAt = isOnScreen ? null : clock.now();
    if (isOnScreen) onOpened();
    else if (unsent?.waiting > 0) leaveWorkBehind();
  });

  if (isOnScreen) onOpened();
  background.onWake(() => runOffScreen({ looks: !isOnScreen }));
}
