import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { versionAt } from '#domain/order-versions.js';
import { otherLiveOrders } from '#domain/same-drug.js';
import { Notice } from '#src/components/notice.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';

import { versionWords } from './schedule-words.js';

/** An import often brings a drug that was already entered by hand, and both orders would then come due. */
export function SameDrugNotice({ control, clientId, orderId, others }) {
  const { t } = useTranslation();
  const { timezone } = useAccount().agency;
  const format = useFormat();
  const now = useNow();
  const [drugName, rxcui, linkedOrderIds] = useWatch({ control, name: ['drugName', 'rxcui', 'linkedOrderIds'] });
  const typed = { id: orderId, clientId, linkedOrderIds, versions: [{ drugName, rxcui }] };
  const lines = otherLiveOrders(typed, others, now, timezone).map(
    (order) => `• ${versionWords(t, format, versionAt(order, now))}`,
  );

  return lines.length > 0 ? (
    <Notice message={[t('orders:editor.alsoOrdered'), ...lines].join('\n')} tone="warning" />
  ) : null;
}
