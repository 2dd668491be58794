import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useSelector } from 'react-redux';

import { stepText } from '#domain/protocols/protocols.js';
import { isRunning } from '#domain/protocols/seizure-timer.js';
import { useConcealed } from '#src/hooks/use-concealed.js';
import { useServices } from '#src/hooks/use-services.js';
import { navigationRef } from '#src/navigation/main-navigator.jsx';
import { minuteLabel } from '#src/protocols/protocol-words.js';
import { selectTimers } from '#src/protocols/timer-thunks.js';
import { useStepReminders } from '#src/protocols/use-step-reminders.js';
import { useTimerSteps } from '#src/protocols/use-timer-steps.js';
import { useToast } from '#src/toast/use-toast.js';

/** Calls out each step of a running timer as its minute comes, on any screen and behind the lock. It draws nothing. */
export function StepCallouts() {
  const timers = useSelector(selectTimers);

  useStepReminders(timers);

  return timers.filter(isRunning).map((timer) => <Callout key={timer.id} timer={timer} />);
}

function Callout({ timer }) {
  const { t, i18n } = useTranslation();
  const { device } = useServices();
  const toast = useToast();
  const concealed = useConcealed();
  const { current } = useTimerSteps(timer);
  const minute = current[0]?.minute;

  const callOut = useEffectEvent(() => {
    const texts = current.map((step) => stepText(step, i18n.resolvedLanguage));
    const words = `${minuteLabel(t, minute)}: ${texts.join(' ')}`;
    // At minute 0 the timer's screen is about to open.
    const isShowing =
      minute === 0 || (navigationRef.isReady() && navigationRef.getCurrentRoute().params?.timerId === timer.id);

    device.vibrate();
    if (concealed) return;
    if (isShowing) AccessibilityInfo.announceForAccessibility(words);
    else toast(words, { tone: 'danger' });
  });

  useEffect(() => {
    if (minute !== undefined) callOut();
  }, [minute]);

  return null;
}
