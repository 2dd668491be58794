import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { withStop } from '#domain/orders/order-versions.js';
import { Button } from '#src/components/button.jsx';
import { ArchiveButton } from '#src/components/records/archive-button.jsx';
import { useClosingAction } from '#src/forms/use-closing-action.js';
import { useServices } from '#src/hooks/use-services.js';
import { editRecord } from '#src/store/record-thunks.js';

/** The order editor's Stop button, or Archive once the order is not running. */
export function OrderEndings({ order }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const dispatch = useDispatch();
  const title = t('orders:stop.action');
  const stop = useClosingAction(
    { title: t('orders:stop.question'), message: t('orders:stop.warning'), confirmLabel: title },
    () => dispatch(editRecord('medOrders', order, { versions: withStop(order, clock.now()) })),
  );
  const running = order.versions.length > 0 && !order.versions.at(-1).stopped && !order.archived;

  return running ? (
    <Button busy={stop.busy} icon="stop-circle-outline" title={title} variant="dangerOutline" onPress={stop.run} />
  ) : (
    <ArchiveButton entity="medOrders" record={order} warning={t('orders:stop.archiving')} />
  );
}
