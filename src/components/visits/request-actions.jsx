import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAction } from '#src/hooks/use-action.js';
import { routes } from '#src/navigation/routes.js';
import { withdrawRequest } from '#src/visits/time-request-thunks.js';

/** What a worker can do with her own request while it waits. */
export function RequestActions({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { id, visitId, day } = request;
  const change = () => navigation.navigate(routes.timeRequest, visitId ? { id: visitId, day } : { requestId: id, day });
  const withdraw = useAction(async () => {
    const agrees = await confirm({
      title: t('history:withdraw.title'),
      message: t('history:withdraw.message'),
      confirmLabel: t('history:withdraw.confirm'),
      danger: true,
    });

    if (agrees) await dispatch(withdrawRequest(request));
  });

  return (
    <Row wrap>
      <Button compact icon="pencil-outline" title={t('common:edit')} variant="outline" onPress={change} />
      <Button compact title={t('history:withdraw.action')} variant="clear" onPress={withdraw.run} />
    </Row>
  );
}
