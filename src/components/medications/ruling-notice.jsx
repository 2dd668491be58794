import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '#src/components/notice.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useCall } from '#src/hooks/use-call.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useServices } from '#src/hooks/use-services.js';
import { rulingTitle, rulingWords } from '#src/orders/rule-words.js';
import { doubtWords } from '#src/readings/reading-words.js';

const TONES = { give: 'success', notNeeded: 'primary', heldByRule: 'danger', callNurse: 'danger' };
const PAUSE_MS = 600;

/**
 * What an order makes of a reading. It appears after a pause, so that the "1" of a blood sugar of 180 raises no alarm; give it a
 * new `key` for each value. With `hasWarnings`, as for a dose that is already given, it never says to give. An
 * unlikely value among the `readings` is questioned here, because the question on saving comes after the dose is given.
 */
export function RulingNotice({ ruling, readings, version, hasWarnings, onAppear }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const format = useFormat();
  const call = useCall(useAccount().agency.onCallPhone);
  const [hasPaused, setHasPaused] = useState(false);
  const appeared = useEffectEvent(onAppear);
  const message = rulingWords(t, format, ruling, version);
  const doubt = readings.map((reading) => doubtWords(t, reading)).find(Boolean);

  useEffect(() => clock.after(PAUSE_MS, () => setHasPaused(true)), [clock]);
  useEffect(() => {
    if (hasPaused) appeared();
  }, [hasPaused]);

  if (!hasPaused) return null;
  if (doubt && TONES[ruling.outcome] !== 'danger') return <Notice announce {...doubt} action={call} tone="warning" />;
  if (ruling.outcome === 'give' && hasWarnings)
    return <Notice announce message={message} title={t('dosing:ruling.readWarning')} tone="warning" />;

  return (
    <Notice
      announce
      action={ruling.outcome === 'callNurse' ? call : undefined}
      message={message}
      title={rulingTitle(t, format, ruling, version)}
      tone={TONES[ruling.outcome]}
    />
  );
}
