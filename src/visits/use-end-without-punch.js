import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAction } from '#src/hooks/use-action.js';
import { routes } from '#src/navigation/routes.js';

import { endWithoutPunch } from './punch-thunks.js';

/**
 * Gives a function that ends a visit without a clock-out, then opens a time request for its end. The visit ends first,
 * so that a worker who leaves the form can still start her next visit.
 */
export function useEndWithoutPunch() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();

  const agrees = () =>
    confirm({ title: t('clock:end.title'), message: t('clock:end.message'), confirmLabel: t('clock:end.confirm') });

  return useAction(async (visit, { outAt, asked } = {}) => {
    if ((asked || (await agrees())) && (await dispatch(endWithoutPunch(visit))))
      navigation.navigate(routes.timeRequest, { id: visit.id, day: visit.day, known: outAt ? { outAt } : {} });
  }).run;
}
