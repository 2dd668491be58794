import sumBy from 'lodash/sumBy.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { addDays } from '#domain/calendar/days.js';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAction } from '#src/hooks/use-action.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useServices } from '#src/hooks/use-services.js';
import { useToday } from '#src/hooks/use-today.js';

import { listHeldLines, makeBillingFile, remakeBillingFile } from './billing-thunks.js';
import { linesLabel } from './billing-words.js';

/**
 * The billing files of a `useDailyAudit` result. `ready` counts the new lines up to the day `to`, which `setTo` changes and
 * which `isOver` once it is past. `exportNew`, `exportRebilling`, `shareHeld` and `shareAgain` are from `useAction`, and
 * `failure` says why the last one failed.
 */
export function useBillingFiles({ view, reload }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const format = useFormat();
  const { files } = useServices();
  const today = useToday();
  const [to, setTo] = useState(addDays(today, -1));
  const [failure, setFailure] = useState(null);
  const isOver = /^\d{4}-\d\d-\d\d$/.test(to) && to < today;
  const days = isOver ? view.ready.filter(({ day }) => day <= to) : [];
  const ready = { lineCount: sumBy(days, 'lineCount'), units: sumBy(days, 'units'), from: days[0]?.day };

  // Even a request that failed may have made a file, which the list then shows.
  async function share(request) {
    setFailure(null);
    await files.share(await dispatch(request).finally(reload));
  }

  async function exportLines(kind, count) {
    const agreed = await confirm({
      title: t('billing:export.question', { lines: linesLabel(t, format, count) }),
      message: t(`billing:export.effect.${kind}`),
      confirmLabel: t('billing:export.confirm'),
    });

    if (agreed) await share(makeBillingFile(kind, kind === 'billing' ? to : null, view));
  }

  async function shareAgain(file) {
    const agreed = await confirm({
      title: t('billing:again.question', { number: file.fileNo }),
      message: t('billing:again.warning', { name: file.authorName, time: format.dateTime(file.createdAt) }),
      confirmLabel: t('billing:again.confirm'),
    });

    if (agreed) await share(remakeBillingFile(file));
  }

  const options = { onFailure: setFailure, failure: t('reports:shareFailed') };
  const exporting = { ...options, onFailure: (message) => setFailure(`${message}\n${t('billing:export.lookBelow')}`) };

  return {
    ...{ to, setTo, isOver, ready, failure },
    exportNew: useAction(() => exportLines('billing', ready.lineCount), exporting),
    exportRebilling: useAction(() => exportLines('rebilling', view.totals.cleanRebilling), exporting),
    shareHeld: useAction(() => share(listHeldLines()), options),
    shareAgain: useAction(shareAgain, options),
  };
}
