import { makeStyles } from '@rneui/themed';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { Mark } from '#src/components/mark.jsx';
import { WithLockedTimer } from '#src/components/protocols/locked-timer.jsx';
import { useServices } from '#src/hooks/use-services.js';
import { useSession, useSessionState } from '#src/hooks/use-session.js';
import { screenOf } from '#src/session/reducer.js';

import { ChoosePin } from './choose-pin.jsx';
import { OfferBiometrics } from './offer-biometrics.jsx';
import { RecordsTrouble } from './records-trouble.jsx';
import { SendLastWork } from './send-last-work.jsx';
import { SignIn } from './sign-in.jsx';
import { SignedInApp } from './signed-in-app.jsx';
import { Unlock } from './unlock.jsx';

const GATES = {
  'sign-in': SignIn,
  'choose-pin': ChoosePin,
  'offer-biometrics': OfferBiometrics,
  unlock: Unlock,
  'send-last-work': SendLastWork,
  'key-unreadable': RecordsTrouble,
  'key-missing': RecordsTrouble,
  'format-newer': RecordsTrouble,
};

export function SessionGate() {
  const styles = useStyles();
  const session = useSession();
  const state = useSessionState();
  const { lifecycle } = useServices();
  // iOS may render the app during a background run. The unlock screen is told, so that it opens no Face ID prompt then.
  const presence = useSyncExternalStore(lifecycle.subscribe, lifecycle.current);
  const screen = screenOf(state);
  const Gate = GATES[screen];
  const covered = presence !== 'active' || screen === 'waiting';
  const unlocking = screen === 'unlock' && presence !== 'background';

  // Any input restarts the idle timer. Typing and screen readers send no touch, so changes, keys and clicks count too.
  return (
    <View
      style={styles.root}
      onChangeCapture={session.touch}
      onClickCapture={session.touch}
      onKeyDownCapture={session.touch}
      onStartShouldSetResponderCapture={session.touch}
    >
      {state.vault === 'open' ? (
        <SignedInApp covered={covered} locked={screen !== 'app'} unlocking={unlocking} />
      ) : null}
      {Gate ? (
        <WithLockedTimer store={state.vault === 'open' ? session.store() : null}>
          <Gate key={screen} inBackground={presence === 'background'} screen={screen} state={state} />
        </WithLockedTimer>
      ) : null}
      {covered ? (
        <View style={[StyleSheet.absoluteFill, styles.cover]} testID="cover">
          <Mark size={128} />
        </View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  root: { backgroundColor: colors.evening, flex: 1 },
  cover: { alignItems: 'center', backgroundColor: colors.evening, justifyContent: 'center' },
}));
