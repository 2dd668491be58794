import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Provider, useDispatch } from 'react-redux';

import { isRunning } from '#domain/protocols/seizure-timer.js';
import { Button } from '#src/components/button.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { GateBannerContext } from '#src/components/sign-in/gate-screen.jsx';
import { Text } from '#src/components/text.jsx';
import { thisMinute } from '#src/events/event-form.js';
import { useAction } from '#src/hooks/use-action.js';
import { useAnnouncement } from '#src/hooks/use-announcement.js';
import { useServices } from '#src/hooks/use-services.js';
import { noteCall, selectTimers, stopTimer } from '#src/protocols/timer-thunks.js';
import { useTimerSteps } from '#src/protocols/use-timer-steps.js';

import { Stopwatch } from './stopwatch.jsx';

const subscribeToNothing = () => () => {};

const selectShownTimer = (state) => selectTimers(state).findLast(isRunning) ?? selectTimers(state).at(-1);

/** Puts an unsaved timer at the top of the lock screens among its children. `store` is null while nobody's is open. */
export function WithLockedTimer({ store, children }) {
  const timer = useSyncExternalStore(
    store?.subscribe ?? subscribeToNothing,
    () => store && selectShownTimer(store.getState()),
  );
  const banner = timer ? (
    <Provider store={store}>
      <LockedTimer key={timer.id} timer={timer} />
    </Provider>
  ) : null;

  return <GateBannerContext value={banner}>{children}</GateBannerContext>;
}

// Anyone who holds the phone sees this, so it has neither the client's name nor the words of a step.
function LockedTimer({ timer }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { clock, device } = useServices();
  const [failure, setFailure] = useState(null);
  const minute = useTimerSteps(timer).current[0]?.minute;
  const due = minute === undefined ? t('protocols:locked.running') : t('protocols:locked.due', { minute });
  const running = isRunning(timer);
  const words = failure ?? (running ? due : t('protocols:locked.stopped'));

  const call = useAction(
    async () => {
      dispatch(noteCall(timer.id, { party: 'emergencyServices', at: thisMinute(clock) }));
      await device.dial('911');
    },
    { failure: t('common:call.failed', { number: '911' }), onFailure: setFailure },
  );

  useAnnouncement(words);

  return (
    <Column gap="sm">
      <Row gap="md">
        {running ? <Stopwatch since={timer.startedAt} /> : null}
        <Text color="onEvening" maxFontSizeMultiplier={1.1} style={styles.grow} variant="label">
          {words}
        </Text>
      </Row>
      <Row>
        <Button
          compact
          icon="phone"
          label={t('events:call.button.emergencyServices')}
          style={styles.call}
          title="911"
          variant="danger"
          onPress={call.run}
        />
        <Button
          compact
          disabled={!running}
          style={styles.grow}
          title={t('protocols:timer.stop')}
          variant="light"
          onPress={() => dispatch(stopTimer(timer.id))}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 }, call: { flexBasis: '35%' } });
