import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDistance } from '#domain/visits/feet-and-miles.js';
import { isWeakFix } from '#domain/visits/gps-fix.js';
import { Button } from '#src/components/button.jsx';
import { Notice } from '#src/components/notice.jsx';
import { useAction } from '#src/hooks/use-action.js';
import { useServices } from '#src/hooks/use-services.js';
import { allowsFix, waitForFix } from '#src/visits/gps-wait.js';

export function PositionButton({ onFix }) {
  const { t } = useTranslation();
  const services = useServices();
  const wait = useRef(null);
  const [outcome, setOutcome] = useState(null);
  const fix = outcome?.fix;

  const { run, busy } = useAction(async () => {
    setOutcome(null);

    const permission = await services.location.requestPermission();

    if (!allowsFix(permission)) return setOutcome({ fix: null });

    wait.current = waitForFix(services, { permission, tappedAt: services.clock.now(), onBetter: onFix });
    setOutcome(await wait.current.ended);
  });

  useEffect(() => () => wait.current?.stop(), []);

  return (
    <>
      <Button
        busy={busy}
        icon="crosshairs-gps"
        title={t('roster:location.usePosition')}
        variant="outline"
        onPress={run}
      />
      {fix ? (
        <Notice
          announce
          message={t('roster:location.found', { distance: formatDistance(fix.accM) })}
          tone={isWeakFix(fix) ? 'warning' : 'success'}
        />
      ) : null}
      {outcome && !fix ? (
        <Notice
          announce
          message={t('roster:location.noPosition')}
          title={outcome.failure === 'approximate' ? t('clock:failureTitle.approximate') : null}
          tone="danger"
        />
      ) : null}
    </>
  );
}
