import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useAccount } from '#src/hooks/use-account.js';

import { changeEvent } from './event-thunks.js';

/** Gives a function that saves who was told of an event. A supervisor does this often, so she is not asked for a reason. */
export function useSaveTold() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { user } = useAccount();

  return (event, told) =>
    dispatch(changeEvent(event, { told }, { reason: event.userId === user.id ? undefined : t('events:told.reason') }));
}
