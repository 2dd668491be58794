import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useAction } from '#src/hooks/use-action.js';
import { routes } from '#src/navigation/routes.js';

import { noteCall, startTimer } from './timer-thunks.js';

/** The props of a Button that starts a client's seizure timer and shows it. `told` has the calls that were answered before. */
export function useStartTimer(clientId, told = []) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { run } = useAction(async () => {
    const { id } = await dispatch(startTimer(clientId));

    for (const { party, at } of told) dispatch(noteCall(id, { party, at, reached: true }));
    // After a double tap the timer is already showing.
    if (navigation.isFocused()) navigation.push(routes.seizureTimer, { clientId, timerId: id });
  });

  return { icon: 'timer-outline', title: t('protocols:timer.start'), onPress: run };
}
