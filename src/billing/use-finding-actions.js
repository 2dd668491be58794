import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { mayBeBilled, outcomesFor } from '#domain/billing/settlements.js';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAction } from '#src/hooks/use-action.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useOnline } from '#src/hooks/use-sync-status.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { useToast } from '#src/toast/use-toast.js';

import { settleFinding, undoSettlement } from './billing-thunks.js';
import { problemsLabel } from './billing-words.js';
import { fixScreens } from './fix-screens.js';

/**
 * What a supervisor does in the daily audit: `fix(finding, problem)` opens the screen for it, and `settle(finding)` and
 * `undo(settlement)` ask their questions. `reload` is called after each request, since one that failed may have been carried out.
 */
export function useFindingActions(reload) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const format = useFormat();
  const toast = useToast();
  const online = useOnline();
  // Offline she is told before she types a reason.
  const ifOnline = (action) => (online ? action : () => toast(t('billing:offline'), { tone: 'danger' }));

  async function settle(finding) {
    const { clientName, day, problems, units, supportedUnits } = finding;
    const outcomes = outcomesFor(finding);
    // Beside a part, "anyway" would hide that it also bills the units that an earlier settlement left out.
    const labelOf = (outcome) =>
      outcome === 'billAll' && outcomes.includes('billPart')
        ? t('billing:settle.outcome.billEveryUnit', { units })
        : t(`billing:settle.outcome.${outcome}`, { count: supportedUnits });
    const outcome = await confirm({
      title: joinWithDots([clientName, format.day(day)]),
      message: mayBeBilled(problems) ? problemsLabel(t, problems) : t('billing:settle.fixFirst'),
      choices: outcomes.map((value) => ({ value, label: labelOf(value), variant: 'outline' })),
    });
    const reason =
      outcome &&
      (await confirm({
        title: labelOf(outcome),
        message: [outcome === 'writeOff' && t('billing:settle.staysOut'), t('billing:settle.effect')]
          .filter(Boolean)
          .join(' '),
        confirmLabel: t('billing:settle.confirm'),
        reason: true,
      }));

    if (!reason) return;
    await dispatch(settleFinding(finding, outcome, reason)).finally(reload);
    toast(t('billing:settle.done'));
  }

  async function undo(settlement) {
    const reason = await confirm({
      title: t('billing:undo.question'),
      message: t('billing:undo.effect'),
      confirmLabel: t('billing:undo.confirm'),
      reason: true,
    });

    if (!reason) return;
    await dispatch(undoSettlement(settlement, reason)).finally(reload);
    toast(t('billing:undo.done'));
  }

  return {
    fix: (finding, problem) => navigation.navigate(...fixScreens[problem](finding)),
    settle: useAction(ifOnline(settle)).run,
    undo: useAction(ifOnline(undo)).run,
  };
}
