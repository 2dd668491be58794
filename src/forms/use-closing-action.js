import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAction } from '#src/hooks/use-action.js';

export const FormContext = createContext(null);

/**
 * An action inside a FormScreen that closes it without saving, such as Archive. It first asks `question`, adding a
 * warning if the form has unsaved changes. With `onlyIfUnsaved`, it asks only in that case.
 */
export function useClosingAction({ onlyIfUnsaved, ...question }, work) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const form = useContext(FormContext);
  const unsaved = form.formState.isDirty || form.restored;

  return useAction(async () => {
    const message = [question.message, unsaved && t('roster:archive.dropsChanges')].filter(Boolean).join(' ');

    if ((unsaved || !onlyIfUnsaved) && !(await confirm({ ...question, message, danger: true }))) return;

    await work();
    await form.leave();
  });
}
