import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ordersOfDrug } from '#domain/drugs/same-drug.js';
import { Notice } from '#src/components/notice.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';
import { siteLabel, whenLabel } from '#src/medications/dose-words.js';
import { entryParams } from '#src/medications/use-open-slot.js';
import { usePatchesOn } from '#src/medications/use-patches.js';
import { routes } from '#src/navigation/routes.js';

/** Warns, on the dose form, of earlier patches of the drug that are not recorded as removed. */
export function PatchesStillOn({ context: { order, orders }, entryId }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();
  const patches = usePatchesOn(orders, order.clientId);

  return patches
    .filter(({ id, orderId }) => id !== entryId && ordersOfDrug(order, orders).some((one) => one.id === orderId))
    .map((patch) => (
      <Notice
        key={patch.id}
        action={{
          title: t('dosing:patch.record'),
          onPress: () => navigation.navigate(routes.patchRemoval, entryParams(patch)),
        }}
        message={[
          siteLabel(t, patch),
          t('dosing:patch.putOn', { when: whenLabel(format, patch.givenAt, today), name: patch.authorName }),
        ]
          .filter(Boolean)
          .join('. ')}
        title={t('dosing:patch.stillOn')}
        tone="warning"
      />
    ));
}
