import { useTranslation } from 'react-i18next';

import { Button } from '#src/components/button.jsx';
import { Pair } from '#src/components/layout/pair.jsx';
import { thisMinute } from '#src/events/event-form.js';
import { useAskIfReached } from '#src/events/use-ask-if-reached.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useAction } from '#src/hooks/use-action.js';
import { useCall } from '#src/hooks/use-call.js';
import { useServices } from '#src/hooks/use-services.js';

/**
 * Buttons that call 911 and the agency's on-call number.
 *
 * @param {object} props
 * @param {(entry: { party: string, name: null, at: number }) => *} [props.onTold] Gets a call that was answered. The app
 *   cannot know whether one was, so it asks.
 * @param {(call: { party: string, at: number }) => *} [props.onDial] Gets each call before the dialer opens, for a screen that
 *   asks later.
 */
export function EmergencyCalls(props) {
  const { onCallPhone } = useAccount().agency;

  return (
    <Pair>
      <Call number="911" party="emergencyServices" variant="danger" {...props} />
      {onCallPhone ? <Call number={onCallPhone} party="onCall" variant="outline" {...props} /> : null}
    </Pair>
  );
}

function Call({ number, party, variant, onTold, onDial }) {
  const { t } = useTranslation();
  const askIfReached = useAskIfReached();
  const { clock } = useServices();
  const { icon, onPress: dial } = useCall(number);
  const record = useAction(async (at) => {
    if (await askIfReached({ party, at })) await onTold({ party, name: null, at });
  });

  async function call() {
    const at = thisMinute(clock);

    onDial?.({ party, at });
    await dial();
    if (onTold) await record.run(at);
  }

  return <Button icon={icon} title={t(`events:call.button.${party}`)} variant={variant} onPress={call} />;
}
