import { useTranslation } from 'react-i18next';

import { Button } from '#src/components/button.jsx';
import { Pair } from '#src/components/layout/pair.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { thisMinute } from '#src/events/event-form.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useAction } from '#src/hooks/use-action.js';
import { useCall } from '#src/hooks/use-call.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useServices } from '#src/hooks/use-services.js';

/**
 * Buttons that call 911 and the agency's on-call number.
 *
 * @param {object} props
 * @param {(entry: { party: string, name: null, at: number }) => *} [props.onTold] Gets a call that was answered. The app
 *   cannot know whether one was, so it asks.
 */
export function EmergencyCalls({ onTold }) {
  const { onCallPhone } = useAccount().agency;

  return (
    <Pair>
      <Call number="911" party="emergencyServices" variant="danger" onTold={onTold} />
      {onCallPhone ? <Call number={onCallPhone} party="onCall" variant="outline" onTold={onTold} /> : null}
    </Pair>
  );
}

function Call({ number, party, variant, onTold }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const format = useFormat();
  const { clock } = useServices();
  const { icon, onPress: dial } = useCall(number);
  const record = useAction(async (at) => {
    const answered = await confirm({
      title: t(`events:call.reached.${party}`),
      message: t('events:call.noted', { time: format.time(at) }),
      confirmLabel: t('common:yes'),
      cancelLabel: t('common:no'),
    });

    if (answered) await onTold({ party, name: null, at });
  });

  async function call() {
    const at = thisMinute(clock);

    await dial();
    if (onTold) await record.run(at);
  }

  return <Button icon={icon} title={t(`events:call.button.${party}`)} variant={variant} onPress={call} />;
}
