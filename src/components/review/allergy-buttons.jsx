import { useTranslation } from 'react-i18next';

import { openAllergies } from '#domain/drugs/order-warnings.js';
import { Button } from '#src/components/button.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useNow } from '#src/hooks/use-now.js';
import { useOpenRecord } from '#src/records/use-open-record.js';
import { useItemRecord } from '#src/review/use-item-record.js';

/**
 * The buttons for an alert that an order matches an allergy. Acknowledging the alert leaves the order unchanged, so
 * opening the order is the main action while the match is unexplained. `acknowledge` is the Acknowledge button's props.
 */
export function AllergyButtons({ item, acknowledge }) {
  const { t } = useTranslation();
  const open = useOpenRecord();
  const confirm = useConfirm();
  const now = useNow();
  const { timezone } = useAccount().agency;
  const { record } = useItemRecord(item);

  async function acknowledgeAnyway() {
    const agrees = await confirm({
      title: t('drugs:review.question'),
      message: t('drugs:review.consequence'),
      confirmLabel: t('drugs:review.confirm'),
    });

    if (agrees) acknowledge.onPress();
  }

  if (openAllergies(record, now, timezone).length === 0) return <Button {...acknowledge} />;

  return (
    <>
      <Button title={t('drugs:review.open')} onPress={() => open('medOrders', record)} />
      <Button compact {...acknowledge} variant="clear" onPress={acknowledgeAnyway} />
    </>
  );
}
