import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { fileCautions, hoursBelowZero, lacksAdpCode, LAYOUTS } from '#domain/payroll/payroll-files.js';
import { linesOf, paidHours, sumFigures } from '#domain/payroll/statements.js';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useAction } from '#src/hooks/use-action.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useServices } from '#src/hooks/use-services.js';
import { routes } from '#src/navigation/routes.js';
import { useToast } from '#src/toast/use-toast.js';

import { closePayPeriod, exportPayroll, reopenPayPeriod } from './payroll-thunks.js';
import { belowZeroCaution, hoursLabel, namesLabel, periodDates } from './payroll-words.js';

const paragraphs = (texts) => texts.filter(Boolean).join('\n\n');

/**
 * What a supervisor can do with the result of `usePayPeriod`: `close`, `reopen` and `share`, each from `useAction` and
 * with its question. `failure` says why the last one was refused.
 */
export function usePeriodActions({ view, reload }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const format = useFormat();
  const toast = useToast();
  const { files } = useServices();
  const { payroll } = useAccount().agency;
  const [failure, setFailure] = useState(null);
  const { period, workers, unresolved } = view ?? {};

  // Even a request that failed may have been carried out, so the period is read again.
  function onFailure(message) {
    setFailure(message);
    reload();
  }

  function send(request) {
    setFailure(null);

    return dispatch(request);
  }

  async function close() {
    const hours = hoursLabel(format, paidHours(sumFigures(workers.flatMap(linesOf))));
    const agreed = await confirm({
      title: t('payroll:close.question', { dates: periodDates(format, period) }),
      message: paragraphs([
        t('payroll:close.message', { hours, count: workers.length }),
        unresolved.length > 0 && t('payroll:close.unresolved', { count: unresolved.length }),
        unresolved.some(({ trips }) => trips) && t('payroll:close.trips'),
      ]),
      confirmLabel: t('payroll:close.confirm'),
    });

    if (!agreed) return;
    await send(closePayPeriod(view));
    toast(t('payroll:close.done'));
  }

  async function reopen() {
    const { exportedAt, exportedBy: name } = period;
    const reason = await confirm({
      title: t('payroll:reopen.question'),
      message: paragraphs([
        exportedAt && t('payroll:exported', { name, time: format.dateTime(exportedAt) }),
        t('payroll:reopen.message'),
      ]),
      confirmLabel: t('payroll:reopen.confirm'),
      danger: true,
      reason: true,
    });

    if (!reason) return;
    await send(reopenPayPeriod(period, reason));
    toast(t('payroll:reopen.done'));
  }

  async function askForAdpCodes() {
    const question = { title: t('payroll:refusal.noAdpCode'), confirmLabel: t('payroll:settings.title') };

    if (await confirm(question)) navigation.navigate(routes.payrollSettings, { forAdp: true });
  }

  function acceptsCautions(layout) {
    const cautions = [
      belowZeroCaution(t, format, hoursBelowZero(layout, workers)),
      ...fileCautions(layout, workers).map(({ cause, names }) =>
        t(`payroll:caution.${cause}`, { names: namesLabel(t, names) }),
      ),
    ].filter(Boolean);

    return (
      cautions.length === 0 ||
      confirm({ title: t('payroll:file.check'), message: paragraphs(cautions), confirmLabel: t('reports:share') })
    );
  }

  async function share() {
    const layout = await confirm({
      title: t('payroll:file.question'),
      message: t('payroll:file.untried'),
      choices: LAYOUTS.map((value) => ({ value, label: t(`payroll:file.layout.${value}`), variant: 'outline' })),
    });

    if (layout === 'adp' && lacksAdpCode(payroll, workers)) return askForAdpCodes();
    if (!layout || !(await acceptsCautions(layout))) return;

    const file = await send(exportPayroll(period, layout));

    reload();
    await files.share(file);
  }

  return {
    failure,
    close: useAction(close, { onFailure }),
    reopen: useAction(reopen, { onFailure }),
    share: useAction(share, { onFailure, failure: t('reports:shareFailed') }),
  };
}
