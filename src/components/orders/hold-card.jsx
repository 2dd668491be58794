import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { needsSupervisor } from '#domain/orders/holds.js';
import { versionAt } from '#domain/orders/order-versions.js';
import { Button } from '#src/components/button.jsx';
import { Byline } from '#src/components/byline.jsx';
import { Card } from '#src/components/card.jsx';
import { VoidButton } from '#src/components/medications/void-button.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { Text } from '#src/components/text.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useAction } from '#src/hooks/use-action.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { useServices } from '#src/hooks/use-services.js';
import { holdLabel, orderLabel } from '#src/medications/dose-words.js';
import { createRecord } from '#src/store/record-thunks.js';

/**
 * A hold or an absence, as `holdPeriods` or `voidedHolds` gives it. `orders` are the client's. A `past` hold has no
 * button to end it.
 */
export function HoldCard({ hold: { until, ...hold }, orders, past }) {
  const { t } = useTranslation();
  const { user, isSupervisor } = useAccount();
  const { clock } = useServices();
  const confirm = useConfirm();
  const dispatch = useDispatch();
  const format = useFormat();
  const { id, clientId, orderId, kind, startAt, voided } = hold;
  const order = orders.find((one) => one.id === orderId);
  const version = order && versionAt(order, startAt);
  const hasBegun = useNow(() => startAt) >= startAt;
  const title = hasBegun ? t(`orders:hold.end.${kind}`) : t('orders:hold.callOff');
  const from = format.dateTime(startAt);
  const end = useAction(async () => {
    const question = hasBegun
      ? { title: t('orders:hold.endQuestion'), message: t('orders:hold.endWarning') }
      : { title: t('orders:hold.callOffQuestion'), message: t('orders:hold.callOffWarning') };

    if (await confirm({ ...question, confirmLabel: title }))
      await dispatch(createRecord('holds', { kind: 'end', clientId, orderId, endsHoldId: id, startAt: clock.now() }));
  });

  function period() {
    if (until === Infinity) return t('orders:hold.since', { from });

    const times = { from, until: format.dateTime(until) };

    return until < startAt ? t('orders:hold.calledOff', times) : t('orders:hold.between', times);
  }

  return (
    <Card>
      <Text variant="heading">{holdLabel(t, hold)}</Text>
      <Text>{orderId ? version && orderLabel(t, format, version) : t('orders:hold.everything')}</Text>
      <Text variant="detail">{period()}</Text>
      {voided ? (
        <Text color="danger" variant="label">
          {t('medications:void.done', { reason: hold.voidReason })}
        </Text>
      ) : null}
      <Byline record={hold} />
      <RecordStanding record={hold} />
      {!past && (isSupervisor || !needsSupervisor(hold)) ? (
        <Button compact busy={end.busy} title={title} variant="outline" onPress={end.run} />
      ) : null}
      {!voided && (isSupervisor || (hold.userId === user.id && !needsSupervisor(hold))) ? (
        <VoidButton compact entity="holds" message={t('orders:hold.voidWarning')} record={hold} />
      ) : null}
    </Card>
  );
}
