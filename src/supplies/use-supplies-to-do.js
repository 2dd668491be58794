import { useTranslation } from 'react-i18next';

import { countDue } from '#domain/supplies/count-results.js';
import { useNow } from '#src/hooks/use-now.js';
import { routes } from '#src/navigation/routes.js';

import { lowLabel, SUPPLY_ICONS } from './supply-words.js';
import { useSupplies } from './use-supplies.js';

const WHEN = { confirm: 'now', arrival: 'duringVisit', leaving: 'beforeLeaving' };

// What is left of a stopped order is still counted, until it has been wasted or sent away.
const needsCounting = ({ order, running, balance }) => !order.countingStopped && (running || balance > 0);

/**
 * The `counts` that are due during a visit, and the supplies that are `low`.
 *
 * @returns {Record<'counts' | 'low', import('#src/home/to-do.js').ToDo[]>}
 */
export function useSuppliesToDo(visit) {
  const { t } = useTranslation();
  const now = useNow();
  const { clientId } = visit;
  const supplies = useSupplies(clientId).supplies.filter(needsCounting);

  function countRow({ order, name, counts }) {
    const due = countDue(counts, visit, now);
    const row = {
      id: `count/${order.id}`,
      when: WHEN[due],
      icon: SUPPLY_ICONS.count,
      title: t('supplies:toDo.count', { name }),
      detail: due === 'confirm' ? t('supplies:toDo.confirm', { name: counts.at(-1).record.authorName }) : null,
      route: routes.supplyEditor,
      params: { clientId, orderId: order.id, entryType: 'count' },
    };

    return due ? [row] : [];
  }

  const lowRow = ({ order, name, daysLeft }) => ({
    id: `supply/${order.id}`,
    when: 'beforeLeaving',
    icon: 'package-variant',
    title: t('supplies:toDo.refill', { name }),
    detail: lowLabel(t, daysLeft),
    route: routes.supply,
    params: { clientId, orderId: order.id },
  });

  return { counts: supplies.flatMap(countRow), low: supplies.filter(({ daysLeft }) => daysLeft != null).map(lowRow) };
}
