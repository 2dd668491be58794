import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { needsSupervisor } from '#domain/holds.js';
import { Button } from '#src/components/button.jsx';
import { Byline } from '#src/components/byline.jsx';
import { Card } from '#src/components/card.jsx';
import { holdLabel } from '#src/components/medications/describe.js';
import { Text } from '#src/components/text.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useAction } from '#src/hooks/use-action.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useServices } from '#src/hooks/use-services.js';
import { createRecord } from '#src/store/saves.js';

/** A period of `holdPeriods`, which covers the medication named `covers`. */
export function HoldCard({ hold, covers }) {
  const { t } = useTranslation();
  const { isSupervisor } = useAccount();
  const { clock } = useServices();
  const confirm = useConfirm();
  const dispatch = useDispatch();
  const format = useFormat();
  const { id, clientId, orderId, kind, startAt, until } = hold;
  const title = t(`orders:hold.end.${kind}`);
  const from = format.dateTime(startAt);
  const end = useAction(async () => {
    if (
      await confirm({ title: t('orders:hold.endQuestion'), message: t('orders:hold.endWarning'), confirmLabel: title })
    )
      await dispatch(createRecord('holds', { kind: 'end', clientId, orderId, endsHoldId: id, startAt: clock.now() }));
  });

  return (
    <Card>
      <Text variant="heading">{holdLabel(t, hold)}</Text>
      <Text>{covers}</Text>
      <Text variant="detail">
        {until === Infinity
          ? t('orders:hold.since', { from })
          : t('orders:hold.between', { from, until: format.dateTime(until) })}
      </Text>
      <Byline record={hold} />
      {isSupervisor || !needsSupervisor(hold) ? (
        <Button compact busy={end.busy} title={title} variant="outline" onPress={end.run} />
      ) : null}
    </Card>
  );
}
