import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'react-redux';

import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAction } from '#src/hooks/use-action.js';
import { selectDraft } from '#src/store/drafts.js';

import { defaultMessage } from './schema.js';
import { useDraft } from './use-draft.js';
import { useFieldFrames } from './use-field-frames.js';

/**
 * A react-hook-form for FormScreen. `onSave` gets the schema's output, and returns false to stay with nothing saved.
 * `after` says what follows a save: 'back', 'reset' for the next entry, or 'stay'. `restore` gives what still holds of a
 * kept draft.
 */
export function useAppForm({ draftKey, schema, defaultValues, alwaysKept = [], restore, after = 'back', onSave }) {
  const navigation = useNavigation();
  const store = useStore();
  const confirm = useConfirm();
  const { t } = useTranslation();
  const frames = useFieldFrames();
  const [blank, setBlank] = useState(defaultValues);
  const [draft, setDraft] = useState(() => {
    const kept = draftKey && selectDraft(store.getState(), draftKey);

    return kept && restore ? restore(kept) : kept;
  });
  const [failure, setFailure] = useState(null);
  const mayLeave = useRef(false);
  const form = useForm({
    defaultValues: { ...blank, ...draft },
    mode: 'onTouched',
    resolver: zodResolver(schema, { error: defaultMessage }),
    shouldFocusError: false,
  });
  const dropDraft = useDraft(form, draftKey, blank, alwaysKept);

  function startFrom(values) {
    form.reset(values);
    setBlank(values);
    setDraft(null);
    setFailure(null);

    return dropDraft();
  }

  async function save(values) {
    let saved = false;

    // onSave may navigate by itself, which is no reason to ask about discarding.
    mayLeave.current = true;
    try {
      saved = (await onSave(values, form)) !== false;
    } finally {
      mayLeave.current = saved && after === 'back';
    }

    if (!saved) return;
    if (after !== 'back') return startFrom(after === 'reset' ? defaultValues : form.getValues());
    await dropDraft();
    if (navigation.isFocused()) navigation.goBack();
  }

  function showErrors(errors) {
    const names = frames.withErrors(errors);

    if (names.length) frames.reveal(names);
    else setFailure(Object.values(errors)[0]?.message ?? 'validation:invalid');
  }

  const { run: submit, busy: saving } = useAction(
    async () => {
      // A saved form can still be tapped while it slides away.
      if (mayLeave.current) return;
      Keyboard.dismiss();
      setFailure(null);
      await form.handleSubmit(save, showErrors)();
    },
    { failure: t('common:form.saveFailed'), onFailure: setFailure },
  );

  const agreesToDiscard = () =>
    confirm({
      title: t('common:form.discardTitle'),
      message: t('common:form.discardMessage'),
      confirmLabel: t('common:form.discard'),
      cancelLabel: t('common:form.keepEditing'),
      danger: true,
    });

  usePreventRemove(form.formState.isDirty || Boolean(draft), async ({ data }) => {
    if (!mayLeave.current) {
      if (!(await agreesToDiscard())) return;
      await dropDraft();
    }

    navigation.dispatch(data.action);
  });

  async function startOver() {
    if (await agreesToDiscard()) await startFrom(defaultValues);
  }

  // Closes the form without a question, as when its record has just been removed.
  async function leave() {
    mayLeave.current = true;
    await dropDraft();
    navigation.goBack();
  }

  return { ...form, leave, submit, saving, failure, frames, restored: Boolean(draft), startOver };
}
