import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { isRunning } from '#domain/protocols/seizure-timer.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { EmptyState } from '#src/components/empty-state.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { RunningTimer } from '#src/components/protocols/running-timer.jsx';
import { StoppedTimer } from '#src/components/protocols/stopped-timer.jsx';
import { selectTimers } from '#src/protocols/timer-thunks.js';
import { useStartTimer } from '#src/protocols/use-start-timer.js';

export function SeizureTimerScreen({ route: { params } }) {
  const { t } = useTranslation();
  const clientName = useClientName(params.clientId);
  const start = useStartTimer(params.clientId);
  const stored = useSelector(selectTimers).find(({ id }) => id === params.timerId);
  // A timer that was just saved or cancelled stays on its screen while that slides away.
  const [timer, setTimer] = useState(stored);

  if (stored && stored !== timer) setTimer(stored);
  if (timer) return isRunning(timer) ? <RunningTimer timer={timer} /> : <StoppedTimer timer={timer} />;

  return (
    <Screen subtitle={clientName} title={t('protocols:name.seizure')}>
      <EmptyState action={start} icon="timer-outline" title={t('protocols:timer.none')} />
    </Screen>
  );
}
