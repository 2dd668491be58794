import { useTranslation } from 'react-i18next';

import { usePlanWords } from './use-plan-words.js';

/**
 * Puts the audit entry of a shift plan into a `verb` and the `lines` that replace its fields, and gives null for any other entry.
 * A change to a shift is stored as a new plan, and would otherwise read as an added shift.
 */
export function usePlanAuditWords() {
  const { t } = useTranslation();
  const planWords = usePlanWords();

  return ({ entity, action, after }) => {
    if (entity !== 'shiftPlans') return null;
    if (action === 'edit') return { verb: t('shifts:undo.done'), lines: [] };
    if (action !== 'create') return null;

    const { title, lines } = planWords(after);
    const isCancelled = after.cancelled && !after.movedTo;
    const verb = isCancelled ? t('shifts:cancelled') : t(`review:action.${after.patternId ? 'edit' : 'create'}`);

    return { verb, lines: [title, ...lines] };
  };
}
