import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { changeTo, isSingle, workerTerms } from '#domain/shifts/shift-changes.js';
import { asUndone } from '#domain/shifts/visits-left-behind.js';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAction } from '#src/hooks/use-action.js';
import { useServices } from '#src/hooks/use-services.js';
import { routes } from '#src/navigation/routes.js';
import { createRecord } from '#src/store/record-thunks.js';
import { useToast } from '#src/toast/use-toast.js';

import { undoPlan } from './plan-thunks.js';
import { useClockInWarnings } from './use-clock-in-warnings.js';
import { useWarningWords } from './use-warning-words.js';

/** What a supervisor can do to a shift, each as `useAction` gives it. It takes what `useShift` gave. */
export function useShiftActions({ shift, allPlans: plans }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const { sentence } = useWarningWords();
  const { clock } = useServices();
  const clockIns = useClockInWarnings();
  const clockInWarnings = (terms, andLater) =>
    clockIns.warningsFor([{ ...changeTo(shift, terms, { plans, andLater }), id: 'proposed', createdAt: clock.now() }]);
  const voidPlan = (plan) => dispatch(undoPlan(plan));
  const undoAtOnce = useAction(voidPlan);

  async function save(terms, { andLater, message }) {
    const change = await dispatch(createRecord('shiftPlans', changeTo(shift, terms, { plans, andLater })));

    toast(message, { onUndo: () => undoAtOnce.run(change) });
  }

  const askWhich = (title) =>
    confirm({
      title,
      cancelLabel: t('common:back'),
      choices: ['one', 'later'].map((value) => ({ value, label: t(`shifts:which.${value}`) })),
    });

  const change = useAction(async () => {
    const which = isSingle(plans) ? 'one' : await askWhich(t('shifts:which.change'));

    if (which) navigation.navigate(routes.shiftEditor, { shiftId: shift.id, andLater: which === 'later' });
  });

  const cancel = useAction(async () => {
    const which = isSingle(plans) ? 'one' : await askWhich(t('shifts:which.cancel'));

    if (!which) return;

    const andLater = which === 'later';
    const question = {
      title: t('shifts:cancelQuestion'),
      message: clockInWarnings({ cancelled: true }, andLater).join('\n\n'),
      confirmLabel: t('shifts:cancel'),
      cancelLabel: t('common:back'),
    };

    if (question.message && !(await confirm({ ...question, danger: true }))) return;
    await save({ cancelled: true }, { andLater, message: t('shifts:wasCancelled') });
  });

  const assign = useAction(async ({ worker, warnings }) => {
    const name = worker.displayName;
    const question = {
      title: t('shifts:cover.question', { name }),
      message: [...clockInWarnings(workerTerms(worker)), ...warnings.map(sentence)].join('\n\n'),
      confirmLabel: t('shifts:cover.give'),
    };

    if (!(await confirm(question))) return;
    await save(workerTerms(worker), { message: t('shifts:cover.given', { name }) });
    navigation.goBack();
  });

  const undo = useAction(async (plan) => {
    const kind = (plan.movedTo && 'move') || (plan.patternId ? 'change' : 'pattern');
    const question = {
      title: t(`shifts:undo.${kind}`),
      message: [...clockIns.warningsFor(asUndone(plan, clockIns.plans, clock.now())), t('shifts:undo.past')].join(
        '\n\n',
      ),
      confirmLabel: t('common:undo'),
    };

    if (await confirm({ ...question, danger: true })) await voidPlan(plan);
  });

  return { change, cancel, assign, undo };
}
