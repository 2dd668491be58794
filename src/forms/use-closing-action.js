import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAction } from '#src/hooks/use-action.js';

export const FormContext = createContext(null);

/**
 * An action inside a FormScreen that closes the form without saving, such as Archive. The user confirms `question`
 * first. The question also warns of unsaved changes, unless `warnsOfUnsaved` is false, as when the record itself is
 * being removed. With `onlyIfUnsaved`, the user is asked only if there are such changes.
 */
export function useClosingAction({ onlyIfUnsaved, warnsOfUnsaved = true, ...question }, work) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const form = useContext(FormContext);
  const unsaved = form.formState.isDirty || form.restored;

  return useAction(async () => {
    const message = [question.message, unsaved && warnsOfUnsaved && t('roster:archive.dropsChanges')]
      .filter(Boolean)
      .join(' ');

    if ((unsaved || !onlyIfUnsaved) && !(await confirm({ ...question, message, danger: true }))) return;

    await work();
    await form.leave();
  });
}
