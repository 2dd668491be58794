import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PunchButton } from '#src/components/visits/punch-button.jsx';
import { routes } from '#src/navigation/routes.js';
import { clockIn } from '#src/visits/punch-thunks.js';
import { usePunch } from '#src/visits/use-punch.js';

/**
 * Starts the visit that Home suggests, or without a `choice` opens Clock. It follows the punch itself, so that the wait for GPS
 * does not render all of Home again.
 */
export function ClockInButton({ choice, client, shift }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const punch = usePunch();

  return (
    <PunchButton
      busy={punch.busy}
      icon="login"
      title={t(choice ? 'clock:clockIn' : 'home:next.choose')}
      onPress={() => (choice ? punch.run(clockIn(choice, client, shift)) : navigation.navigate(routes.clock))}
    />
  );
}
