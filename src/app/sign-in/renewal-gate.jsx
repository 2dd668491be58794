import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HOUR } from '#domain/calendar/days.js';
import { RENEWAL_GRACE } from '#domain/records/renewal.js';
import { Button } from '#src/components/button.jsx';
import { OfflineContext } from '#src/components/layout/offline-banner.jsx';
import { Notice } from '#src/components/notice.jsx';
import { GateScreen } from '#src/components/sign-in/gate-screen.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { useServices } from '#src/hooks/use-services.js';
import { useBetweenVisits, useRenewal, useSignInAgain } from '#src/sign-in/use-renewal.js';

// On a shorter screen, or with larger text, the icon would push the notice out of sight.
const ROOMY_HEIGHT = 640;

function AskToRenew({ stage, dueAt, onPutOff }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { button, failure } = useSignInAgain();
  const { height, fontScale } = useWindowDimensions();
  const tight = height / fontScale < ROOMY_HEIGHT;
  const isLapsed = stage === 'lapsed';
  const consequence = isLapsed
    ? t('auth:renewal.lapsed.message')
    : t('auth:renewal.due.message', { time: format.dateTime(dueAt + RENEWAL_GRACE) });

  const footer = (
    <>
      <Button variant="light" {...button} />
      <Button title={t('auth:renewal.notNow')} variant="clearLight" onPress={onPutOff} />
    </>
  );

  // The banner would only repeat this screen's notice.
  return (
    <OfflineContext value={null}>
      <GateScreen
        footer={footer}
        icon={tight ? undefined : 'account-clock-outline'}
        message={t('auth:renewal.why')}
        tight={tight}
        title={isLapsed ? t('auth:renewal.lapsed.title') : t('auth:renewal.due.title')}
      >
        {failure ? <Notice {...failure} /> : <Notice message={consequence} tone="warning" />}
      </GateScreen>
    </OfflineContext>
  );
}

/**
 * Asks for a sign-in that is due, in place of its children. `mayAsk` is true only on a main page, so it interrupts no
 * form. It can always be put off for an hour, because a forgotten password must not keep care from being recorded.
 */
export function RenewalGate({ mayAsk, children }) {
  const { clock } = useServices();
  const renewal = useRenewal();
  const betweenVisits = useBetweenVisits();
  const [putOffUntil, setPutOffUntil] = useState(0);
  const now = useNow(() => putOffUntil);
  const asking = ['due', 'lapsed'].includes(renewal?.stage) && betweenVisits && mayAsk && now >= putOffUntil;

  return (
    <>
      <View style={asking ? styles.hidden : styles.shown}>{children}</View>
      {asking ? <AskToRenew {...renewal} onPutOff={() => setPutOffUntil(clock.now() + HOUR)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
