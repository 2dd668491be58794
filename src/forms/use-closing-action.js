import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAction } from '#src/hooks/use-action.js';

export const FormContext = createContext(null);

/**
 * An action inside a FormScreen that closes it without saving, such as Archive. The person confirms `question` first, and
 * is told there if she would lose unsaved changes. With `onlyIfUnsaved`, she is asked only in that case.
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
